import { readStatement } from "../read-statement";

export const DEFAULT_OPTIONS = { today: "2027-01-07", accountType: "bank" } as const;
export const BANK_HEADER = "日付,摘要,出金額,入金額,残高";

export function readLines(lines: string[], options = {}) {
  return readStatement(Buffer.from(lines.join("\r\n")), { ...DEFAULT_OPTIONS, ...options });
}

/** Returns each row as `[date, amount, description]`. */
export function readRows(lines: string[], options = {}) {
  return readLines(lines, options).rows.map((row) => [row.date, row.amount, row.description]);
}

export function readAmounts(lines: string[], options = {}) {
  return readLines(lines, options).rows.map((row) => row.amount);
}

export function readDates(lines: string[], options = {}) {
  return readLines(lines, options).rows.map((row) => row.date);
}

export function captureError(lines: string[], options = {}) {
  try {
    return { statement: readLines(lines, options) };
  } catch (error) {
    return error;
  }
}
