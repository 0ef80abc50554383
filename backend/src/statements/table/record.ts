import { StatementError } from "../statement";

const MAX_COLUMN_COUNT = 256;

/** One line of a CSV file or one row of an HTML table, with trimmed cells. */
export interface TableRecord {
  cells: string[];
  lineNumber: number;
}

/** Returns an empty string for a column that the layout or the record lacks. */
export function getCell({ cells }: TableRecord, columnIndex: number | undefined): string {
  return columnIndex === undefined ? "" : (cells[columnIndex] ?? "");
}

export function assertColumnCount({ cells, lineNumber }: TableRecord): void {
  if (cells.length <= MAX_COLUMN_COUNT) return;
  throw new StatementError(
    "statement_malformed",
    lineNumber,
    `The row has more than ${MAX_COLUMN_COUNT} cells.`,
  );
}
