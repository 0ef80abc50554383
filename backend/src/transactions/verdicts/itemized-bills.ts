/** Leaves out a carrier's bill that the carrier's own statement lists as several charges. */
import { sumAmounts, toEpochDay, toMonth, type DateRange } from "@tsuzuri/shared";
import { and, between, eq, inArray, isNull, lt, type SQL } from "drizzle-orm";
import { findBrandsInDescription } from "../../categories/categorizer/payment-brands";
import { groupBy } from "../../common/collections";
import type { Queryable } from "../../common/database";
import { runToCompletion } from "../../common/resumable";
import { updateTransactions } from "../bulk-writes";
import { listDayOffsets, pairRows } from "../pair-rows";
import { transactions } from "../tables";
import { CATEGORY_COLUMNS, isCountedByUser } from "./candidates";
import { widenRange } from "./date-ranges";
import { CARRIER_BILL_WINDOW } from "./duplicate-rules";
import type { LinkedSubAccount } from "./linked-sub-accounts";

/** A charge changes its month's total, which a bill of the month after can match. */
const AFFECTED_RADIUS_DAYS = 100;

/** Loads the rows of `accounts` that pair with no single row, oldest first. */
async function loadUnpairedRows(
  tx: Queryable,
  accounts: LinkedSubAccount[],
  range: DateRange,
  condition?: SQL,
) {
  const accountIds = accounts.map((account) => account.accountId);
  const rows = await tx
    .select({
      ...CATEGORY_COLUMNS,
      id: transactions.id,
      subAccountId: transactions.subAccountId,
      date: transactions.originalDate,
      amount: transactions.originalAmount,
      description: transactions.originalDescription,
      forceCounted: transactions.forceCounted,
      counterpartSubAccountId: transactions.counterpartSubAccountId,
    })
    .from(transactions)
    .where(
      and(
        inArray(transactions.accountId, accountIds),
        between(transactions.originalDate, range.from, range.to),
        isNull(transactions.hiddenAt),
        isNull(transactions.counterpartId),
        condition,
      ),
    )
    .orderBy(transactions.originalDate, transactions.externalId);
  return rows.map((row) => ({ ...row, day: toEpochDay(row.date) }));
}
type UnpairedRow = Awaited<ReturnType<typeof loadUnpairedRows>>[number];

/** Sums the carrier's charges by month. A total is dated at its last charge. */
function listMonthlyTotals(carrier: LinkedSubAccount, charges: UnpairedRow[]) {
  const ownCharges = charges.filter((charge) => charge.subAccountId === carrier.subAccountId);
  const months = [...groupBy(ownCharges, (charge) => toMonth(charge.date)).values()];
  // A single charge pairs with its bill directly.
  return months
    .filter((rows) => rows.length > 1)
    .map((rows) => ({
      carrier,
      day: rows.reduce((lastDay, row) => Math.max(lastDay, row.day), 0),
      amount: sumAmounts(rows.map((row) => row.amount)),
    }));
}

/** Decides again every carrier's bill that a row dated within `changedRange` can affect. */
export async function updateItemizedBillVerdicts(
  tx: Queryable,
  linkedSubAccounts: LinkedSubAccount[],
  changedRange: DateRange,
): Promise<void> {
  const carriers = linkedSubAccounts.filter((account) => account.type === "mobile");
  const payers = linkedSubAccounts.filter((account) =>
    ["bank", "credit_card", "debit_card"].includes(account.type),
  );
  if (carriers.length === 0 || payers.length === 0) return;

  const affectedRange = widenRange(changedRange, AFFECTED_RADIUS_DAYS);
  const contextRange = widenRange(affectedRange, AFFECTED_RADIUS_DAYS);
  const isBill = and(
    eq(transactions.autoCategoryId, "communication"),
    lt(transactions.originalAmount, 0),
  );
  const bills = await loadUnpairedRows(tx, payers, contextRange, isBill);
  const charges = await loadUnpairedRows(tx, carriers, contextRange);
  const totals = carriers.flatMap((carrier) => listMonthlyTotals(carrier, charges));
  const pairing = pairRows(bills, totals, [
    {
      getKey: (row) => row.amount,
      dayOffsets: listDayOffsets(CARRIER_BILL_WINDOW),
      canPair: (bill, { carrier }) =>
        findBrandsInDescription(bill.description).some((brand) => carrier.brands.includes(brand)),
    },
  ]);
  const { pairs } = runToCompletion(pairing);

  const affectedBills = bills.filter(
    ({ date }) => date >= affectedRange.from && date <= affectedRange.to,
  );
  const updates = affectedBills.flatMap((bill) => {
    const carrier = isCountedByUser(bill) ? undefined : pairs.get(bill)?.carrier;
    const counterpartSubAccountId = carrier?.subAccountId ?? null;
    if (counterpartSubAccountId === bill.counterpartSubAccountId) return [];
    return [
      { id: bill.id, verdict: carrier ? ("duplicate" as const) : null, counterpartSubAccountId },
    ];
  });
  await updateTransactions(tx, updates);
}
