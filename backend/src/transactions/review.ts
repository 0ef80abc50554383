/** What the ledger asks the user: uncategorised merchants and doubtful pairs. */
import type { ReviewItem, SuggestedPair } from "@tsuzuri/shared";
import { and, count, desc, eq, isNotNull, isNull, sql } from "drizzle-orm";
import type { Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import { copyUserEdits } from "./copy-edits";
import { resolveLedgerFilter } from "./ledger-filter";
import { loadOwnRow, loadTransactionsById, loadVisibleRow, type LedgerCaller } from "./queries";
import { ledger, transactions } from "./tables";
import { updateVerdicts } from "./verdicts/update-verdicts";

/** Answered items leave a list, so the next request gives the next ones. */
const MAX_ITEMS = 50;
/** Only the newest rows are grouped, so that the list does not slow as the ledger grows. */
const MAX_GROUPED_ROWS = 2000;

const totalCount = sql`count(*) over ()`.mapWith(Number);

export async function listReviewItems(db: Queryable, caller: LedgerCaller) {
  const filter = await resolveLedgerFilter(db, caller);
  const rows = db
    .select({
      id: ledger.id,
      date: ledger.date,
      amount: ledger.amount,
      merchantKey: ledger.merchantKey,
    })
    .from(ledger)
    .where(and(filter.condition, ledger.needsReview))
    .orderBy(desc(ledger.date))
    .limit(MAX_GROUPED_ROWS)
    .as("uncategorised");
  const groups = await db
    .select({
      latestId: sql<string>`(array_agg(${rows.id} order by ${rows.date} desc, ${rows.id}))[1]`,
      count: count(),
      total: sql`sum(${rows.amount})`.mapWith(Number),
      totalCount,
    })
    .from(rows)
    .groupBy(rows.merchantKey, sql`${rows.amount} > 0`)
    .orderBy(desc(count()), sql`abs(sum(${rows.amount})) desc`, rows.merchantKey)
    .limit(MAX_ITEMS);

  const latestIds = groups.map((group) => group.latestId);
  const transactionsById = await loadTransactionsById(db, filter.condition, latestIds, caller.now);
  const items = groups.flatMap((group): ReviewItem[] => {
    const latest = transactionsById.get(group.latestId);
    return latest ? [{ latest, count: group.count, total: group.total }] : [];
  });
  return { items, nextCursor: null, total: groups[0]?.totalCount ?? 0 };
}

export async function listSuggestedPairs(db: Queryable, caller: LedgerCaller) {
  const filter = await resolveLedgerFilter(db, caller);
  const pairs = await db
    .select({
      transactionId: ledger.id,
      counterpartId: sql<string>`${ledger.suggestedCounterpartId}`,
      totalCount,
    })
    .from(ledger)
    .where(and(filter.condition, isNotNull(ledger.suggestedCounterpartId), isNull(ledger.verdict)))
    .orderBy(desc(ledger.date), desc(ledger.sequence))
    .limit(MAX_ITEMS);

  const ids = pairs.flatMap((pair) => [pair.transactionId, pair.counterpartId]);
  const transactionsById = await loadTransactionsById(db, filter.condition, ids, caller.now);
  const items = pairs.flatMap((pair): SuggestedPair[] => {
    const transaction = transactionsById.get(pair.transactionId);
    const counterpart = transactionsById.get(pair.counterpartId);
    if (!transaction || !counterpart) return [];
    const [first, second] = [transaction, counterpart].map((row) => (row.original ?? row).amount);
    return [{ kind: first === second ? "duplicate" : "transfer", transaction, counterpart }];
  });
  const hiddenCount = pairs.length - items.length;
  return { items, nextCursor: null, total: (pairs[0]?.totalCount ?? 0) - hiddenCount };
}

/** Records the user's answer to a suggested pair. The caller holds the user's lock. */
export async function answerSuggestion(
  tx: Queryable,
  caller: LedgerCaller,
  answer: { transactionId: string; counterpartId: string; isConfirmed: boolean },
): Promise<void> {
  const row = await loadVisibleRow(tx, caller, answer.transactionId);
  const counterpart = await loadOwnRow(tx, caller.userId, answer.counterpartId);
  if (row.suggestedCounterpartId !== counterpart.id) {
    throw new HttpError(409, "pair_not_suggested", "These rows are not a suggested pair.");
  }
  const dismissedIds = sql`array_append(${transactions.dismissedCounterpartIds}, ${counterpart.id})`;
  await tx
    .update(transactions)
    .set(
      answer.isConfirmed
        ? { confirmedCounterpartId: counterpart.id }
        : { dismissedCounterpartIds: dismissedIds },
    )
    .where(eq(transactions.id, row.id));

  // The synced row now counts in place of the entry, so it takes the entry's category and memo.
  if (answer.isConfirmed && row.source !== "synced") {
    await copyUserEdits(tx, new Map([[row, counterpart]]));
  }
  await updateVerdicts(tx, caller.userId, [{ date: row.originalDate, amount: row.originalAmount }]);
}
