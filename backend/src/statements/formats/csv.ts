import Papa from "papaparse";
import { ROWS_PER_STEP, type Resumable } from "../../common/resumable";
import type { StatementDraft } from "../draft";
import { detectLayout } from "../layouts/detect-layout";
import { StatementError } from "../statement";
import { TableReader } from "../table/table-reader";
import { LineCounter } from "./line-counter";

const DELIMITERS = [",", "\t", ";", "|", "，", "、"];
const MAX_RECORD_LENGTH = 20_000;
/** The number of leading records in which a header can decide the delimiter. */
const PREVIEW_RECORD_COUNT = 50;

/** Title rows defeat guessing by column count, so the delimiter is the one that yields a header. */
function findDelimiter(text: string): string {
  const sample = text.slice(0, MAX_RECORD_LENGTH);
  const yieldsHeader = (delimiter: string) =>
    Papa.parse<string[]>(sample, {
      delimiter,
      newline: "\n",
      preview: PREVIEW_RECORD_COUNT,
    }).data.some((cells) => detectLayout(cells.map((cell) => cell.trim())));
  return DELIMITERS.find(yieldsHeader) ?? ",";
}

/** The parser searches for the next separator after each quoted cell: quadratic if unbounded. */
function assertSeparatorRecurs(text: string, separator: string): void {
  let offset = 0;
  while (text.length - offset > MAX_RECORD_LENGTH) {
    const separatorOffset = text.lastIndexOf(separator, offset + MAX_RECORD_LENGTH);
    if (separatorOffset < offset) {
      throw new StatementError(
        "statement_malformed",
        new LineCounter(text).getLineNumber(offset),
        `A row is longer than ${MAX_RECORD_LENGTH} characters.`,
      );
    }
    offset = separatorOffset + 1;
  }
}

export function* readCsv(source: string, draft: StatementDraft): Resumable {
  // The parser's offsets exclude a byte order mark, and older systems append a DOS end-of-file mark.
  const text = source.replaceAll("\uFEFF", "").replace("\x1a", "");
  const delimiter = findDelimiter(text);
  assertSeparatorRecurs(text, "\n");
  assertSeparatorRecurs(text, delimiter);

  const tableReader = new TableReader(draft);
  const lineCounter = new LineCounter(text);

  /** Reads up to ROWS_PER_STEP records, and returns the offset of the next. */
  function readRecords(startOffset: number): number {
    let recordOffset = startOffset;
    Papa.parse<string[]>(text.slice(startOffset), {
      delimiter,
      newline: "\n",
      preview: ROWS_PER_STEP,
      // Fast mode splits the whole text into lines before `preview` can apply.
      fastMode: false,
      step: ({ data: cells, errors, meta }) => {
        const lineNumber = lineCounter.getLineNumber(recordOffset);
        if (errors.length > 0) {
          throw new StatementError(
            "statement_malformed",
            lineNumber,
            "A quoted cell is not closed properly. The file may be truncated.",
          );
        }
        recordOffset = startOffset + meta.cursor;
        tableReader.addRecord(cells, lineNumber, text[recordOffset - 1] !== "\n");
      },
    });
    return recordOffset;
  }

  let offset = 0;
  while (offset < text.length) {
    offset = readRecords(offset);
    yield;
  }
  tableReader.assertHeaderFound();
}
