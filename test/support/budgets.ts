import type { TestUser } from "./users";

export function setBudgets(
  user: TestUser,
  amountsByCategoryId: Record<string, number | null>,
  month = "2027-01",
) {
  const entries = Object.entries(amountsByCategoryId);
  const items = entries.map(([categoryId, amount]) => ({ categoryId, amount }));
  return user.api.updateBudgets({ body: { month, items } });
}

export function toAmountsByCategoryId(list: { items: { categoryId: string; amount: number }[] }) {
  return Object.fromEntries(list.items.map(({ categoryId, amount }) => [categoryId, amount]));
}

export async function getBudgets(user: TestUser, month = "2027-01") {
  return toAmountsByCategoryId(await user.api.listBudgets({ query: { month } }));
}
