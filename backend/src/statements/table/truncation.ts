import type { DraftRow } from "../draft";
import { StatementError } from "../statement";

/** True if the last balance is only the leading digits of the one that the amounts give. */
export function endsInPartialBalance(rows: DraftRow[]): boolean {
  const [previous, last] = rows.slice(-2);
  if (!previous || !last || previous.balance === null || last.balance === null) return false;
  const expectedBalances = [
    previous.balance + last.printedAmount,
    previous.balance - last.printedAmount,
  ];
  return (
    !expectedBalances.includes(last.balance) &&
    expectedBalances.some((balance) => String(balance).startsWith(String(last.balance)))
  );
}

export function createTruncationError(lineNumber: number): StatementError {
  return new StatementError(
    "statement_malformed",
    lineNumber,
    "The last row is incomplete. The file may be truncated.",
  );
}
