import { MAX_STATEMENT_BYTES } from "@tsuzuri/shared";
import { runToCompletion, type Resumable } from "../common/resumable";
import { assembleStatement } from "./assembly/assemble-statement";
import { decodeText } from "./decode-text";
import { StatementDraft } from "./draft";
import { readCsv } from "./formats/csv";
import { assertNotBinary, identifyFormat } from "./formats/file-format";
import { readHtml } from "./formats/html";
import { readOfx } from "./formats/ofx";
import { type ReadOptions, type Statement, StatementError } from "./statement";

const FORMAT_READERS = { csv: readCsv, html: readHtml, ofx: readOfx };

/** Reads a CSV, HTML or OFX statement. Throws `StatementError` if it cannot be read in full. */
export function readStatement(bytes: Uint8Array, options: ReadOptions): Statement {
  return runToCompletion(readStatementPages([bytes], options));
}

/** Reads the consecutive pages of one statement. Each page must have its own header. */
export function* readStatementPages(
  pages: Uint8Array[],
  options: ReadOptions,
): Resumable<Statement> {
  const byteCount = pages.reduce((sum, page) => sum + page.length, 0);
  if (byteCount > MAX_STATEMENT_BYTES) {
    throw new StatementError(
      "statement_too_large",
      null,
      `The file is larger than ${MAX_STATEMENT_BYTES / 2 ** 20} MB. Export a shorter period.`,
    );
  }

  const draft = new StatementDraft();
  for (const page of pages) {
    assertNotBinary(page);
    const text = decodeText(page).replace(/\r\n?/g, "\n");
    yield* FORMAT_READERS[identifyFormat(text)](text, draft);
  }
  return yield* assembleStatement(draft, options);
}
