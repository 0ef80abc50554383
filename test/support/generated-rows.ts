import { listRows } from "./ledger";
import type { TestUser } from "./users";

/** Each row has an amount of its own, in ascending order, so a lost or repeated row is visible. */
export const DISTINCT_ROWS = Array.from({ length: 150 }, (_, index) => ({
  date: "2027-01-05",
  amount: index - 1000,
  description: `SHOP ${index}`,
}));
export const DISTINCT_AMOUNTS = DISTINCT_ROWS.map(({ amount }) => amount);

export async function listSortedAmounts(user: TestUser): Promise<number[]> {
  const rows = await listRows(user);
  return rows.map(({ amount }) => amount).sort((left, right) => left - right);
}
