/** Finds the sign of a purchase in a card file whose amount column has a neutral name, such as 金額. */
import { type InstitutionType, sumAmounts } from "@tsuzuri/shared";
import { groupBy } from "../../common/collections";
import { describesCardCredit } from "../cells/direction";
import type { DraftRow } from "../draft";
import { StatementError } from "../statement";

/** Negative votes decide alone only if they outnumber positive votes by more than this factor. */
const CLEAR_MAJORITY_FACTOR = 2;

interface CardEvidence {
  accountType: InstitutionType;
  billedAmount: number | undefined;
}

function isCredit({ direction, description, printedAmount }: DraftRow): boolean {
  // Beside a type column, a positive amount may be unsigned.
  const hasCreditType = printedAmount < 0 && (direction === "inflow" || direction === "reversal");
  return hasCreditType || describesCardCredit(description);
}

function isEarlier({ dateCell: first }: DraftRow, { dateCell: second }: DraftRow): boolean {
  return first.kind === "complete" && second.kind === "complete" && first.date < second.date;
}

/** Of two opposite amounts at one merchant, the later one is a refund. */
function findRefunds(rows: DraftRow[]): Set<DraftRow> {
  const refunds = new Set<DraftRow>();
  const groups = groupBy(rows, (row) => `${Math.abs(row.printedAmount)} ${row.description}`);
  for (const [first, second] of groups.values()) {
    if (!first || !second || first.printedAmount === second.printedAmount) continue;
    if (isEarlier(first, second)) refunds.add(second);
    if (isEarlier(second, first)) refunds.add(first);
  }
  return refunds;
}

/** A credit card's debt grows with purchases, and a debit card's balance shrinks. */
function scoreBalances(rows: DraftRow[], accountType: InstitutionType): number {
  let score = 0;
  rows.forEach(({ balance, printedAmount }, index) => {
    const previous = rows[index - 1];
    if (!previous || previous.balance === null || balance === null) return;
    const growth = Math.abs(balance) - Math.abs(previous.balance);
    // The rows are in file order, so either one may be the later.
    if (Math.abs(growth) === Math.abs(printedAmount)) score += Math.sign(growth * printedAmount);
    if (Math.abs(growth) === Math.abs(previous.printedAmount)) {
      score -= Math.sign(growth * previous.printedAmount);
    }
  });
  return accountType === "credit_card" ? score : -score;
}

/** Is positive if the bill or the balances show positive purchases, and 0 if they show nothing. */
function scoreTotals(rows: DraftRow[], { accountType, billedAmount = 0 }: CardEvidence): number {
  const total = sumAmounts(rows.map((row) => row.printedAmount));
  const billScore = Math.abs(total) === Math.abs(billedAmount) ? total * billedAmount : 0;
  return billScore || scoreBalances(rows, accountType);
}

/** Each row votes for its own sign, and a credit for the other. Throws if the result is unclear. */
export function arePurchasesNegative(rows: DraftRow[], evidence: CardEvidence): boolean {
  const listVotes = (refunds: Set<DraftRow>) =>
    rows.map((row) => Math.sign(row.printedAmount) * (refunds.has(row) || isCredit(row) ? -1 : 1));
  // Issuers print purchases positive, so their name for the date column is one vote, and a tie is theirs.
  const headerVoteCount = rows[0]?.signConvention === "usage" ? 1 : 0;
  if (sumAmounts(listVotes(new Set())) + headerVoteCount >= 0) return false;

  const votes = listVotes(findRefunds(rows));
  const positiveCount = votes.filter((vote) => vote > 0).length + headerVoteCount;
  const negativeCount = votes.filter((vote) => vote < 0).length;
  const isClearMajority = negativeCount > positiveCount * CLEAR_MAJORITY_FACTOR;
  const totalsScore = scoreTotals(rows, evidence);
  if (isClearMajority && totalsScore <= 0) return true;
  if (!isClearMajority && totalsScore !== 0) return totalsScore < 0;
  if (positiveCount >= negativeCount) return false;
  throw new StatementError(
    "statement_unknown_direction",
    rows.find((row) => row.printedAmount < 0)?.lineNumber ?? null,
    "It is unclear whether negative amounts are purchases or refunds. Name the amount column " +
      "利用金額 if purchases are positive, or 入出金額 if they are negative.",
  );
}
