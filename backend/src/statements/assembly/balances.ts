import type { InstitutionType } from "@tsuzuri/shared";
import { negateYen } from "../cells/amount-cell";
import { type DatedBalance, StatementError } from "../statement";
import { countBalanceLinks, type Entry, getBalanceChange } from "./entry";

/**
 * A card's balance column may be the amount owed, which rises with purchases and is negated here,
 * or the unpaid part of each purchase, which is no running balance and is discarded.
 */
export function interpretCardBalances(entries: Entry[], accountType: InstitutionType): void {
  const signConvention = entries[0]?.row.signConvention;
  const isCardLayout = signConvention === "charge";
  const isCardAccount = accountType === "credit_card";
  if (signConvention === "signed" || !(isCardLayout || isCardAccount)) return;

  const { pairCount, matchingCount, oppositeCount } = countBalanceLinks(entries);
  const isUnrelated =
    isCardLayout && isCardAccount && (matchingCount + oppositeCount) * 2 < pairCount;
  const isDebt =
    oppositeCount === matchingCount ? isCardLayout && isCardAccount : oppositeCount > matchingCount;
  for (const entry of entries) {
    if (isUnrelated) entry.balance = null;
    else if (isDebt && entry.balance !== null) entry.balance = negateYen(entry.balance);
  }
}

/** A card statement that prints purchases as positive amounts prints its debt so too. */
export function interpretDeclaredBalance(
  balance: number,
  entries: Entry[],
  accountType: InstitutionType,
): number {
  const hasPositivePurchase = entries.some(
    ({ amount, row }) => amount < 0 && row.printedAmount > 0,
  );
  const isDebt = accountType === "credit_card" && hasPositivePurchase && balance > 0;
  return isDebt ? negateYen(balance) : balance;
}

/** Refuses a row without an amount unless the running balance shows that no money moved. */
export function assertNoMissingAmounts(entries: Entry[]): void {
  entries.forEach((entry, index) => {
    const { kind, signConvention, lineNumber } = entry.row;
    if (entry.amount !== 0 || kind === "carried_balance") return;
    const change = getBalanceChange(entries[index - 1], entry);
    if (change === null && kind === "blank_amount") {
      throw new StatementError("statement_invalid_amount", lineNumber, "The row has no amount.");
    }
    // In any other layout, a zero may be the unused side of a column that was not recognised.
    const isStatedZero = kind === "transaction" && signConvention === "signed";
    if (change === null || change === 0 || isStatedZero) return;
    throw new StatementError(
      "statement_balance_mismatch",
      lineNumber,
      "The balance changes, but the row has no amount.",
    );
  });
}

/** `entries` are oldest first. Posted rows without a balance advance the last printed one. */
export function listDailyBalances(entries: Entry[]): DatedBalance[] {
  const balancesByDate = new Map<string, number>();
  let runningBalance: number | null = null;
  for (const { date, amount, balance, row } of entries) {
    if (balance !== null) runningBalance = balance;
    else if (runningBalance === null || row.pending) continue;
    else runningBalance += amount;
    balancesByDate.set(date, runningBalance);
  }
  return Array.from(balancesByDate, ([date, amount]) => ({ date, amount }));
}
