/** What a demo household has entered itself: cash spending, a receipt, budgets and a group. */
import type { TsuzuriClient } from "@tsuzuri/api-client";
import { listMonths, shiftMonth, toMonth } from "@tsuzuri/shared";
import { randomUUID } from "node:crypto";
import { createRandom } from "./random";

const MONTH_COUNT = 6;

// prettier-ignore
const CASH_PURCHASES = [
  { day: "01", maxAmount: 1_400, description: "パン屋", categoryId: "food", subcategoryId: "food.bakery" },
  { day: "03", maxAmount: 7_000, description: "飲み会", categoryId: "social", subcategoryId: "social.drinks" },
  { day: "06", maxAmount: 2_200, description: "八百屋", categoryId: "food", subcategoryId: "food.groceries" },
  { day: "13", maxAmount: 2_600, description: "クリーニング", categoryId: "clothing_beauty", subcategoryId: "clothing_beauty.laundry" },
  { day: "19", maxAmount: 2_400, description: "ラーメン", categoryId: "food", subcategoryId: "food.dining" },
  { day: "24", maxAmount: 1_200, description: "コインパーキング", categoryId: "car", subcategoryId: "car.parking" },
];

const BUDGET_AMOUNTS = {
  food: 70_000,
  daily_goods: 10_000,
  shopping: 10_000,
  hobby: 12_000,
  social: 5_000,
  transport: 6_000,
  clothing_beauty: 15_000,
  health: 7_000,
  car: 10_000,
  education: 3_000,
  utilities: 24_000,
  communication: 13_000,
  housing: 98_000,
  insurance: 9_000,
  fees: 500,
};

async function createCashEntries(api: TsuzuriClient, today: string): Promise<void> {
  for (const month of listMonths(toMonth(today), MONTH_COUNT)) {
    for (const { day, maxAmount, ...purchase } of CASH_PURCHASES) {
      const date = `${month}-${day}`;
      if (date > today) return;
      const amount = -createRandom(date).drawInteger(maxAmount / 20, maxAmount / 10) * 10;
      await api.createTransaction({ body: { ...purchase, id: randomUUID(), date, amount } });
    }
  }
}

async function createBakeryReceipt(api: TsuzuriClient, today: string): Promise<void> {
  const lines = [
    { name: "クロワッサン", amount: 280 },
    { name: "食パン", amount: 583 },
  ];
  const entry = { date: today, amount: -863, description: "ベーカリー麦の音", categoryId: "food" };
  await api.createReceipt({
    body: { ...entry, id: randomUUID(), receipt: { lines, ocrConfidence: 1 } },
  });
}

async function createBudgets(api: TsuzuriClient, today: string): Promise<void> {
  const month = shiftMonth(toMonth(today), 1 - MONTH_COUNT);
  const items = Object.entries(BUDGET_AMOUNTS).map(([categoryId, amount]) => ({
    categoryId,
    amount,
  }));
  await api.updateBudgets({ body: { month, items } });
}

async function createHouseholdGroup(api: TsuzuriClient): Promise<void> {
  const { items } = await api.listAccounts();
  const accountIds = items
    .filter(
      (account) => account.institutionType === "bank" || account.institutionId === "rakuten-card",
    )
    .map(({ id }) => id);
  await api.createGroup({ body: { name: "生活費", accountIds, includesCash: true } });
}

export async function seedUserData(api: TsuzuriClient, today: string): Promise<void> {
  await createCashEntries(api, today);
  await createBakeryReceipt(api, today);
  await createBudgets(api, today);
  await createHouseholdGroup(api);
}
