import { getMonthRange, shiftDate, toMonth, type DateRange } from "@tsuzuri/shared";
import { and, eq, isNull, lt, ne, or, sql } from "drizzle-orm";
import { definePreparedQuery, UNNAMED_STATEMENT, type Queryable } from "../../common/database";
import { updateTransactions } from "../bulk-writes";
import { transactions } from "../tables";
import { CATEGORY_COLUMNS, isCountedByUser } from "./candidates";
import { assignBillsToCards, BILL_LOOKBACK_DAYS, getBillingMonth } from "./card-bills";
import { IS_IN_DATE_RANGE } from "./date-ranges";
import type { LinkedSubAccount } from "./linked-sub-accounts";

const getBillsQuery = definePreparedQuery((db) =>
  db
    .select({
      ...CATEGORY_COLUMNS,
      id: transactions.id,
      date: transactions.originalDate,
      amount: transactions.originalAmount,
      description: transactions.originalDescription,
      forceCounted: transactions.forceCounted,
      counterpartId: transactions.counterpartId,
      counterpartSubAccountId: transactions.counterpartSubAccountId,
    })
    .from(transactions)
    .where(
      and(
        eq(transactions.userId, sql.placeholder("userId")),
        eq(transactions.autoCategoryId, "card_payment"),
        IS_IN_DATE_RANGE,
        lt(transactions.originalAmount, 0),
        isNull(transactions.hiddenAt),
      ),
    )
    .orderBy(transactions.originalDate, transactions.originalAmount, transactions.externalId)
    .prepare(UNNAMED_STATEMENT),
);

/** Loads all the bills of each billing month that `range` touches. */
async function loadBills(tx: Queryable, userId: string, range: DateRange) {
  const firstMonth = getBillingMonth(range.from);
  const lastMonth = toMonth(range.to);
  const bills = await getBillsQuery(tx).execute({
    userId,
    from: getMonthRange(firstMonth).from,
    to: shiftDate(getMonthRange(lastMonth).to, 1),
  });
  return bills
    .filter(({ date }) => getBillingMonth(date) >= firstMonth && getBillingMonth(date) <= lastMonth)
    .map((bill) => ({
      ...bill,
      repaidSubAccountId: bill.counterpartId === null ? null : bill.counterpartSubAccountId,
    }));
}

const getCardDaysQuery = definePreparedQuery((db) => {
  const isPurchase = lt(transactions.originalAmount, 0);
  return db
    .select({
      subAccountId: transactions.subAccountId,
      date: transactions.originalDate,
      netAmount: sql`sum(${transactions.originalAmount})`.mapWith(Number),
      hasPurchase: sql<boolean>`bool_or(${isPurchase})`,
    })
    .from(transactions)
    .where(
      and(
        sql`${transactions.accountId} = any(${sql.placeholder("accountIds")}::uuid[])`,
        IS_IN_DATE_RANGE,
        or(isPurchase, ne(transactions.autoCategoryId, "own_transfer")),
        isNull(transactions.hiddenAt),
      ),
    )
    .groupBy(transactions.subAccountId, transactions.originalDate)
    .prepare(UNNAMED_STATEMENT);
});

/** Decides again every bill that a row dated within `changedRange` can affect. */
export async function updateBillVerdicts(
  tx: Queryable,
  { userId, linkedSubAccounts }: { userId: string; linkedSubAccounts: LinkedSubAccount[] },
  changedRange: DateRange,
): Promise<void> {
  const cards = linkedSubAccounts.filter((account) => account.type === "credit_card");
  if (cards.length === 0) return;
  const bills = await loadBills(tx, userId, {
    from: changedRange.from,
    to: shiftDate(changedRange.to, BILL_LOOKBACK_DAYS),
  });
  const [firstBill, lastBill] = [bills[0], bills.at(-1)];
  if (!firstBill || !lastBill) return;
  const cardDays = await getCardDaysQuery(tx).execute({
    accountIds: cards.map((card) => card.accountId),
    from: shiftDate(firstBill.date, -BILL_LOOKBACK_DAYS),
    to: lastBill.date,
  });

  const cardsByBill = assignBillsToCards(bills, cards, cardDays);
  const updates = bills.flatMap((bill) => {
    const cardId = cardsByBill.get(bill)?.subAccountId ?? null;
    // A bill that the user counts still takes the card's month, so no other bill is covered instead.
    const counterpartSubAccountId = isCountedByUser(bill) ? null : cardId;
    const isUnchanged = counterpartSubAccountId === bill.counterpartSubAccountId;
    if (isUnchanged || bill.counterpartId !== null) return [];
    const verdict = counterpartSubAccountId === null ? null : ("card_bill" as const);
    return [{ id: bill.id, verdict, counterpartSubAccountId }];
  });
  await updateTransactions(tx, updates);
}
