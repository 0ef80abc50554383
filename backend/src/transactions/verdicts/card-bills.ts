/** Decides which card bills are covered by the card's own purchases. */
import { shiftDate, shiftDateByMonths, sumAmounts, toMonth, type DateRange } from "@tsuzuri/shared";
import { findBrandsInDescription } from "../../categories/categorizer/payment-brands";
import { groupBy, memoize } from "../../common/collections";
import type { LinkedSubAccount } from "./linked-sub-accounts";

/** A bill pays for purchases dated this many days before it. */
const PURCHASE_AGE_DAYS = { min: 25, max: 60 };
/** Issuers close a month's billing cycle this many days before they collect it. */
const CLOSING_AGE_DAYS = { min: 21, max: 33 };
const LONGEST_MONTH_DAYS = 31;
/** The oldest card row that can affect a bill. */
export const BILL_LOOKBACK_DAYS = CLOSING_AGE_DAYS.max + LONGEST_MONTH_DAYS;

export interface Bill {
  date: string;
  amount: number;
  description: string;
  /** The card that shows the matching credit. */
  repaidSubAccountId: string | null;
}

export interface CardDay {
  subAccountId: string | null;
  date: string;
  netAmount: number;
  hasPurchase: boolean;
}

/** A bill due on 27 February is collected on 1 March if that is the next working day. */
export function getBillingMonth(date: string): string {
  return toMonth(date.endsWith("-03-01") ? shiftDate(date, -1) : date);
}

function selectDays(days: CardDay[], { from, to }: DateRange): CardDay[] {
  return days.filter(({ date }) => date >= from && date <= to);
}

const sumDays = (days: CardDay[]) => sumAmounts(days.map((day) => day.netAmount));

/** Returns null if the card has no purchases that a bill of `billDate` could pay for. */
function estimateBill(days: CardDay[], billDate: string) {
  const billedDays = selectDays(days, {
    from: shiftDate(billDate, -PURCHASE_AGE_DAYS.max),
    to: shiftDate(billDate, -PURCHASE_AGE_DAYS.min),
  });
  if (!billedDays.some((day) => day.hasPurchase)) return null;

  const cycleTotals: number[] = [];
  for (let age = CLOSING_AGE_DAYS.min; age <= CLOSING_AGE_DAYS.max; age++) {
    const to = shiftDate(billDate, -age);
    const from = shiftDate(shiftDateByMonths(to, -1), 1);
    cycleTotals.push(sumDays(selectDays(days, { from, to })));
  }
  return { amount: sumDays(billedDays), cycleTotals };
}

/** Lists the bills that `card` could cover, each with its distance from the card's purchases. */
function listOptions<Row extends Bill>(bills: Row[], card: LinkedSubAccount, days: CardDay[]) {
  const getEstimate = memoize((billDate: string) => estimateBill(days, billDate));
  return bills.flatMap((bill) => {
    const estimate = getEstimate(bill.date);
    if (!estimate) return [];
    const isCycleTotal = estimate.cycleTotals.includes(bill.amount);
    return [{ bill, card, isCycleTotal, distance: Math.abs(bill.amount - estimate.amount) }];
  });
}

/** Gives each card one bill a month: of those that name its issuer, the nearest in amount. */
export function assignBillsToCards<Row extends Bill>(
  bills: Row[],
  cards: LinkedSubAccount[],
  cardDays: CardDay[],
): Map<Row, LinkedSubAccount> {
  const daysByCard = groupBy(cardDays, (day) => day.subAccountId);
  const getBrands = memoize(findBrandsInDescription);
  const options = cards
    .flatMap((card) => {
      const issuerBills = bills.filter(
        (bill) =>
          bill.repaidSubAccountId === null &&
          getBrands(bill.description).some((brand) => card.brands.includes(brand)),
      );
      return listOptions(issuerBills, card, daysByCard.get(card.subAccountId) ?? []);
    })
    .sort((a, b) => Number(b.isCycleTotal) - Number(a.isCycleTotal) || a.distance - b.distance);

  const toCardMonth = (cardId: string | null, bill: Bill) =>
    `${cardId} ${getBillingMonth(bill.date)}`;
  const usedCardMonths = new Set(bills.map((bill) => toCardMonth(bill.repaidSubAccountId, bill)));
  const cardsByBill = new Map<Row, LinkedSubAccount>();
  for (const { bill, card } of options) {
    const cardMonth = toCardMonth(card.subAccountId, bill);
    if (cardsByBill.has(bill) || usedCardMonths.has(cardMonth)) continue;
    usedCardMonths.add(cardMonth);
    cardsByBill.set(bill, card);
  }
  return cardsByBill;
}
