import { MAX_STATEMENT_ROWS } from "@tsuzuri/shared";
import { createRowLimitError } from "../draft";
import { StatementError } from "../statement";
import { assertColumnCount, type TableRecord } from "./record";

/** Leaves room for a continuation row and an empty row after each transaction. */
const MAX_RECORD_COUNT = MAX_STATEMENT_ROWS * 3;
/** Any undated record with several cells may be a header, which is the slowest thing to test. */
const MAX_HEADER_CANDIDATE_CELL_COUNT = 40_000;

/** Bounds the work that one file can cause. */
export class RecordLimits {
  private recordCount = 0;
  private headerCandidateCellCount = 0;

  countRecord(record: TableRecord): void {
    assertColumnCount(record);
    this.recordCount += 1;
    if (this.recordCount > MAX_RECORD_COUNT) throw createRowLimitError(record.lineNumber);
  }

  countHeaderCandidate({ cells, lineNumber }: TableRecord): void {
    this.headerCandidateCellCount += cells.filter(Boolean).length;
    if (this.headerCandidateCellCount <= MAX_HEADER_CANDIDATE_CELL_COUNT) return;
    throw new StatementError(
      "statement_malformed",
      lineNumber,
      "The file has too many headers, totals and remarks.",
    );
  }
}
