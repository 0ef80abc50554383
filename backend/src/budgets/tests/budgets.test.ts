import { getBudgets, setBudgets, toAmountsByCategoryId } from "@test/budgets";
import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const createCategory = (owner) =>
  owner.api.createCategory({ body: { name: "Pets", kind: "expense" } });

describe("carry-over", () => {
  beforeEach(async () => {
    await setBudgets(user, { food: 50_000 }, "2026-10");
  });

  test("a budget applies to later months", async () => {
    expect(await getBudgets(user, "2027-06")).toEqual({ food: 50_000 });
  });

  test("a budget does not apply to earlier months", async () => {
    expect(await getBudgets(user, "2026-09")).toEqual({});
  });

  test("a change applies from its month on", async () => {
    await setBudgets(user, { food: 60_000 }, "2026-12");

    expect(await getBudgets(user, "2026-11")).toEqual({ food: 50_000 });
    expect(await getBudgets(user, "2027-01")).toEqual({ food: 60_000 });
  });

  test("a removal applies from its month on", async () => {
    await setBudgets(user, { food: null }, "2026-12");

    expect(await getBudgets(user, "2026-11")).toEqual({ food: 50_000 });
    expect(await getBudgets(user, "2027-01")).toEqual({});
  });

  test("editing an earlier month does not override a later change", async () => {
    await setBudgets(user, { food: 60_000 }, "2026-12");
    await setBudgets(user, { food: 40_000 }, "2026-10");

    expect(await getBudgets(user, "2026-12")).toEqual({ food: 60_000 });
  });

  test("an amount that was saved unchanged still follows the earlier month", async () => {
    await setBudgets(user, { food: 50_000 }, "2026-12");
    await setBudgets(user, { food: 40_000 }, "2026-10");

    expect(await getBudgets(user, "2026-12")).toEqual({ food: 40_000 });
  });

  test("setting one category keeps the others", async () => {
    await setBudgets(user, { hobby: 10_000 });

    expect(await getBudgets(user)).toEqual({ food: 50_000, hobby: 10_000 });
  });

  test("the default month is the current one", async () => {
    await setBudgets(user, { food: 60_000 }, "2027-02");

    const list = await user.api.listBudgets({ query: {} });

    expect(toAmountsByCategoryId(list)).toEqual({ food: 50_000 });
  });
});

test("0 is a budget", async () => {
  await setBudgets(user, { hobby: 0 });

  expect(await getBudgets(user)).toEqual({ hobby: 0 });
});

test("another user's budgets are not listed", async () => {
  await setBudgets(await signUpUser(backend), { food: 50_000 });

  expect(await getBudgets(user)).toEqual({});
});

test("deleting a user-defined category deletes its budget", async () => {
  const { id } = await createCategory(user);
  await setBudgets(user, { [id]: 5000, food: 50_000 });

  await user.api.deleteCategory({ params: { id } });

  expect(await getBudgets(user)).toEqual({ food: 50_000 });
});

test("another user's category is 404", async () => {
  const { id } = await createCategory(await signUpUser(backend));

  await expect(setBudgets(user, { [id]: 5000 })).rejects.toMatchObject({ status: 404 });
});

test.each([
  { hobby: -1 },
  { hobby: 0.5 },
  { hobby: 100_000_000 },
  { salary: 1000 },
  { own_transfer: 1000 },
  { "food.cafe": 1000 },
  { unknown: 1000 },
])("%j is 400, and the rest of the request is not stored", async (invalidAmounts) => {
  const request = setBudgets(user, { food: 50_000, ...invalidAmounts });

  await expect(request).rejects.toMatchObject({ status: 400 });
  expect(await getBudgets(user)).toEqual({});
});

test("a repeated category is 400", async () => {
  const items = [1000, 2000].map((amount) => ({ categoryId: "food", amount }));

  const request = user.api.updateBudgets({ body: { month: "2027-01", items } });

  await expect(request).rejects.toMatchObject({ status: 400 });
});

test("a suggestion requires only the household size and the age band", async () => {
  const { items } = await user.api.suggestBudgets({ query: { householdSize: 2, ageBand: "30s" } });

  expect(items).toContainEqual({ categoryId: "food", amount: 75_200 });
});

test.each([
  { ageBand: "30s" },
  { householdSize: 2 },
  { householdSize: 0, ageBand: "30s" },
  { householdSize: 2.5, ageBand: "30s" },
  { householdSize: 2, ageBand: "35" },
  { householdSize: 2, ageBand: "30s", incomeBand: "high" },
])("a suggestion for %j is 400", async (query) => {
  await expect(user.api.suggestBudgets({ query })).rejects.toMatchObject({ status: 400 });
});
