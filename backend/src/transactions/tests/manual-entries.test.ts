import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, getSpending, listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

function postEntry(id) {
  return fetch(`${backend.apiUrl}/transactions`, {
    method: "POST",
    headers: { Authorization: `Bearer ${user.token}`, "Content-Type": "application/json" },
    body: JSON.stringify({ id, date: "2027-01-05", amount: -1200, categoryId: "food" }),
  });
}

test("an entry keeps its amount in whole yen", async () => {
  await addEntry(user, { amount: -500_000, description: "引っ越し" });

  expect(await listRows(user)).toMatchObject([
    { amount: -500_000, description: "引っ越し", source: "manual", accountId: null },
  ]);
  expect(await getSpending(user)).toMatchObject({ total: 500_000 });
});

test("concurrent retries of an entry give one 201 and one row", async () => {
  const id = randomUUID();

  const responses = await Promise.all([postEntry(id), postEntry(id), postEntry(id.toUpperCase())]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
  expect(await listRows(user)).toHaveLength(1);
});

test("the id of another user's entry is not found", async () => {
  const { id } = await addEntry(await signUpUser(backend));

  expect((await postEntry(id)).status).toBe(404);
});

test.each([
  { amount: 0 },
  { amount: -100_000_000 },
  { amount: -1.5 },
  { date: "2027-01-09" },
  { date: "2026-02-30" },
  { categoryId: "no_such_category" },
  { categoryId: "food.cafe" },
  { categoryId: "car", subcategoryId: "food.cafe" },
  { description: "a\0b" },
])("an entry with %j is refused", async (values) => {
  await expect(addEntry(user, values)).rejects.toMatchObject({ status: 400 });
});

test.each([{ amount: -1 }, { amount: 99_999_999 }, { date: "2027-01-08" }])(
  "an entry with %j is accepted",
  async (values) => {
    expect(await addEntry(user, values)).toMatchObject(values);
  },
);

test("an edit moves an entry to another month", async () => {
  const entry = await addEntry(user);

  await editRow(user, entry, { date: "2026-12-31", amount: -800 });

  expect(await getSpending(user, "2027-01")).toMatchObject({ total: 0 });
  expect(await getSpending(user, "2026-12")).toMatchObject({ total: 800 });
});

test("a new category clears the subcategory", async () => {
  const entry = await addEntry(user, { subcategoryId: "food.cafe" });

  expect(await editRow(user, entry, { categoryId: "social" })).toMatchObject({
    categoryId: "social",
    subcategoryId: null,
  });
});

test("an entry can be deleted", async () => {
  const { id } = await addEntry(user);

  await user.api.deleteTransaction({ params: { id } });

  expect(await listRows(user)).toEqual([]);
});

test.each(["getTransaction", "updateTransaction", "deleteTransaction"])(
  "%s does not find another user's row",
  async (operation) => {
    const { id } = await addEntry(await signUpUser(backend));
    const body = operation === "updateTransaction" ? { memo: "x" } : undefined;

    await expect(user.api[operation]({ params: { id }, body })).rejects.toMatchObject({
      status: 404,
    });
  },
);
