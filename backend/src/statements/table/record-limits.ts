import { MAX_STATEMENT_ROWS } from "@tsuzuri/shared";
import { createRowLimitError } from "../draft";
import { StatementError } from "../statement";
import { assertColumnCount, type TableRecord } from "./record";

/** Leaves room for a continuation row and an empty row after each transaction. */
const MAX_RECORD_COUNT = MAX_STATEMENT_ROWS * 3;
/** Cells that may belong to a header or a title are the slowest to classify. */
const MAX_LABEL_COUNT = 40_000;

/** Bounds the work that one file can cause. */
export class RecordLimits {
  private recordCount = 0;
  private labelCount = 0;

  countRecord(record: TableRecord): void {
    assertColumnCount(record);
    this.recordCount += 1;
    if (this.recordCount > MAX_RECORD_COUNT) throw createRowLimitError(record.lineNumber);
  }

  countLabels({ cells, lineNumber }: TableRecord): void {
    this.labelCount += cells.filter(Boolean).length;
    if (this.labelCount <= MAX_LABEL_COUNT) return;
    throw new StatementError(
      "statement_malformed",
      lineNumber,
      "The file has too many headers, totals and remarks.",
    );
  }
}
