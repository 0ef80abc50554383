import { getMonthRange, shiftDate, toMonth, type DateRange } from "@tsuzuri/shared";
import { and, between, eq, inArray, isNull, lt, ne, or, sql } from "drizzle-orm";
import type { Queryable } from "../../common/database";
import { updateTransactions } from "../bulk-writes";
import { transactions } from "../tables";
import { CATEGORY_COLUMNS, isCountedByUser } from "./candidates";
import {
  assignBillsToCards,
  BILL_LOOKBACK_DAYS,
  getBillingMonth,
  type CardDay,
} from "./card-bills";
import type { LinkedSubAccount } from "./linked-sub-accounts";

/** Loads all the bills of each billing month that `range` touches. */
async function loadBills(tx: Queryable, userId: string, range: DateRange) {
  const firstMonth = getBillingMonth(range.from);
  const lastMonth = toMonth(range.to);
  const bills = await tx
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
        eq(transactions.userId, userId),
        eq(transactions.autoCategoryId, "card_payment"),
        between(
          transactions.originalDate,
          getMonthRange(firstMonth).from,
          shiftDate(getMonthRange(lastMonth).to, 1),
        ),
        lt(transactions.originalAmount, 0),
        isNull(transactions.hiddenAt),
      ),
    )
    .orderBy(transactions.originalDate, transactions.originalAmount, transactions.externalId);
  return bills
    .filter(({ date }) => getBillingMonth(date) >= firstMonth && getBillingMonth(date) <= lastMonth)
    .map((bill) => ({
      ...bill,
      repaidSubAccountId: bill.counterpartId === null ? null : bill.counterpartSubAccountId,
    }));
}

function loadCardDays(
  tx: Queryable,
  cards: LinkedSubAccount[],
  range: DateRange,
): Promise<CardDay[]> {
  const accountIds = cards.map((card) => card.accountId);
  const isPurchase = lt(transactions.originalAmount, 0);
  return tx
    .select({
      subAccountId: transactions.subAccountId,
      date: transactions.originalDate,
      netAmount: sql`sum(${transactions.originalAmount})`.mapWith(Number),
      hasPurchase: sql<boolean>`bool_or(${isPurchase})`,
    })
    .from(transactions)
    .where(
      and(
        inArray(transactions.accountId, accountIds),
        between(transactions.originalDate, range.from, range.to),
        or(isPurchase, ne(transactions.autoCategoryId, "own_transfer")),
        isNull(transactions.hiddenAt),
      ),
    )
    .groupBy(transactions.subAccountId, transactions.originalDate);
}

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
  const cardDays = await loadCardDays(tx, cards, {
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
