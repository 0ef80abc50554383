import { Parser } from "htmlparser2";
import type { Resumable } from "../../common/resumable";
import { StatementError } from "../statement";
import { LineCounter } from "./line-counter";

const MAX_NESTING_DEPTH = 200;
const CHUNK_LENGTH = 65_536;
/** The parser keeps these on a second stack until their own end tag, so they stay counted. */
const FOREIGN_CONTENT_ELEMENT =
  /^(svg|math|m[inos]|mtext|annotation-xml|foreignobject|desc|title)$/;

export interface MarkupHandler {
  /** `name` is in lower case. */
  openElement(name: string, lineNumber: number, attributes: Record<string, string>): void;
  addText(text: string): void;
  /** `isTruncated` is true if the element was still open at the end of the text. */
  closeElement(name: string, isTruncated: boolean): void;
}

/** Streams HTML, SGML or XML to `handler` without building a tree or expanding custom entities. */
export function* parseMarkup(
  text: string,
  handler: MarkupHandler,
  options: { xmlMode: boolean },
): Resumable {
  const lineCounter = new LineCounter(text);
  let depth = 0;
  let isAtEnd = false;
  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        const lineNumber = lineCounter.getLineNumber(parser.startIndex);
        depth += 1;
        if (depth > MAX_NESTING_DEPTH) {
          throw new StatementError(
            "statement_malformed",
            lineNumber,
            `Elements are nested more than ${MAX_NESTING_DEPTH} levels deep.`,
          );
        }
        handler.openElement(name, lineNumber, attributes);
      },
      ontext: (content) => handler.addText(content),
      onclosetag(name, isImplied) {
        if (options.xmlMode || !isImplied || !FOREIGN_CONTENT_ELEMENT.test(name)) depth -= 1;
        handler.closeElement(name, isAtEnd);
      },
    },
    { ...options, lowerCaseTags: true },
  );
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    yield;
  }
  isAtEnd = true;
  parser.end();
}
