export const SALARY = { id: "t1", date: "2026-12-25", amount: 280_000, description: "給与" };
export const GROCERIES = { id: "t2", date: "2027-01-05", amount: -3_480, description: "イオン" };
export const COFFEE = { id: "t3", date: "2027-01-06", amount: -450, description: "ドトール" };

/** Returns the amounts of the user's transactions, newest first. */
export async function listAmounts(user) {
  const { items } = await user.api.listTransactions({ query: {} });
  return items.map((item) => item.amount);
}
