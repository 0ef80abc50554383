/**
 * Generates a household's movements. Each day depends only on the household's seed and the date, so
 * a later start can continue the history without changing what was already shown.
 */
import {
  getMonthRange,
  shiftDate,
  shiftMonth,
  sumAmounts,
  toEpochDay,
  toMonth,
  type DateRange,
} from "@tsuzuri/shared";
import { DEMO_ACCOUNTS, type DemoAccount } from "./household";
import { MOVEMENT_PATTERNS, type MovementPattern } from "./patterns";
import { createRandom } from "./random";

export interface History {
  seed: string;
  startDate: string;
}

interface Movement {
  accountName: DemoAccount["name"];
  date: string;
  amount: number;
  description: string;
}

const MONTHLY_INVESTMENT = 50_000;

/** Each bill pays for the previous calendar month. */
const CARD_BILLS = [
  { accountName: "rakuten-card", dayOfMonth: 27, description: "ラクテンカ－ト゛サ－ヒ゛ス" },
  { accountName: "smbc-card", dayOfMonth: 26, description: "ミツイスミトモカ－ド　（カ" },
] as const;

const getDayOfMonth = (date: string) => Number(date.slice(8));

function listDates({ from, to }: DateRange): string[] {
  const dayCount = toEpochDay(to) - toEpochDay(from) + 1;
  return Array.from({ length: dayCount }, (_, index) => shiftDate(from, index));
}

function sumMovements(movements: Movement[], accountName: DemoAccount["name"]): number {
  const ownMovements = movements.filter((movement) => movement.accountName === accountName);
  return sumAmounts(ownMovements.map(({ amount }) => amount));
}

function isPatternDue(pattern: MovementPattern, date: string, randomFraction: number): boolean {
  if ("timesPerMonth" in pattern) return randomFraction < pattern.timesPerMonth / 30;
  const isDueMonth = pattern.months?.includes(Number(date.slice(5, 7))) ?? true;
  return isDueMonth && pattern.dayOfMonth === getDayOfMonth(date);
}

function generatePatternMovements({ seed }: History, date: string): Movement[] {
  const random = createRandom(`${seed}:${date}`);
  return DEMO_ACCOUNTS.flatMap(({ name: accountName }) =>
    MOVEMENT_PATTERNS[accountName]
      .filter((pattern) => isPatternDue(pattern, date, random.drawFraction()))
      .map(({ amount, step = 1, descriptions }) => ({
        accountName,
        date,
        amount: Array.isArray(amount)
          ? Math.round(random.drawInteger(...amount) / step) * step
          : amount,
        description: random.drawItem(descriptions),
      })),
  );
}

/** Every second week, a card tops up about what the wallet will spend until the next top-up. */
function generateTopUp(history: History, date: string): Movement[] {
  if (toEpochDay(date) % 14 !== 0) return [];
  const upcomingMovements = listDates({ from: date, to: shiftDate(date, 13) }).flatMap((day) =>
    generatePatternMovements(history, day),
  );
  const amount = Math.max(1, Math.round(-sumMovements(upcomingMovements, "suica") / 1000)) * 1000;
  return [
    {
      accountName: "smbc-card",
      date,
      amount: -amount,
      description: "モバイルＳｕｉｃａ　チャージ",
    },
    { accountName: "suica", date, amount, description: "チャージ　モバイル" },
  ];
}

function generatePurchases(history: History, date: string): Movement[] {
  return [...generateTopUp(history, date), ...generatePatternMovements(history, date)];
}

function generateCardBills(history: History, date: string): Movement[] {
  const bill = CARD_BILLS.find(({ dayOfMonth }) => dayOfMonth === getDayOfMonth(date));
  const billedPeriod = getMonthRange(shiftMonth(toMonth(date), -1));
  if (!bill || billedPeriod.from < history.startDate) return [];
  const purchases = listDates(billedPeriod).flatMap((day) => generatePurchases(history, day));
  const amount = sumMovements(purchases, bill.accountName);
  return [
    { accountName: "bank", date, amount, description: bill.description },
    { accountName: bill.accountName, date, amount: -amount, description: "前回分口座振替金額" },
  ];
}

function generateInvestment(date: string): Movement[] {
  if (getDayOfMonth(date) !== 26) return [];
  return [
    { accountName: "bank", date, amount: -MONTHLY_INVESTMENT, description: "ＳＢＩシヨウケン" },
    { accountName: "securities", date, amount: MONTHLY_INVESTMENT, description: "銀行引落入金" },
  ];
}

export function generateMovements(history: History, period: DateRange): Movement[] {
  return listDates(period).flatMap((date) => [
    ...generatePurchases(history, date),
    ...generateCardBills(history, date),
    ...generateInvestment(date),
  ]);
}
