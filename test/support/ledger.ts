import type { ManualEntry, Transaction, TransactionEdit } from "@tsuzuri/shared";
import { randomUUID } from "node:crypto";
import type { TestUser } from "./users";

type ListQuery = Parameters<TestUser["api"]["listTransactions"]>[0]["query"];

/** Returns every page of the list, newest first. */
export async function listRows(user: TestUser, query: ListQuery = {}): Promise<Transaction[]> {
  const { items, nextCursor } = await user.api.listTransactions({ query });
  if (nextCursor === null) return items;
  return [...items, ...(await listRows(user, { ...query, cursor: nextCursor }))];
}

/** Returns the one row that has all the given values. */
export async function findRow(user: TestUser, values: Partial<Transaction>): Promise<Transaction> {
  const fields = Object.keys(values) as (keyof Transaction)[];
  const rows = await listRows(user);
  const matches = rows.filter((row) => fields.every((field) => row[field] === values[field]));
  if (!matches[0] || matches.length > 1) {
    throw new Error(`Expected 1 row with ${JSON.stringify(values)}, found ${matches.length}.`);
  }
  return matches[0];
}

export function editRow(user: TestUser, { id }: { id: string }, body: TransactionEdit) {
  return user.api.updateTransaction({ params: { id }, body });
}

export function addEntry(user: TestUser, values: Partial<ManualEntry> = {}) {
  return user.api.createTransaction({
    body: { id: randomUUID(), date: "2027-01-05", amount: -1200, categoryId: "food", ...values },
  });
}

export function getSpending(user: TestUser, month = "2027-01") {
  return user.api.getSpending({ query: { month } });
}
