import { linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { addEntry, getSpending } from "@test/ledger";
import { signUpUser } from "@test/users";
import { createPartnerClient } from "@tsuzuri/dev-backend/demo/offers";
import { expect, test } from "vitest";

const backend = await startFileBackend();
const partnerApi = createPartnerClient(backend);

async function signUpSharingUser() {
  const user = await signUpUser(backend);
  const { sharedProfile } = await user.api.getDataSharing();
  return { ...user, pseudonymousId: sharedProfile.pseudonymousId };
}

async function findPartnerRecord({ pseudonymousId }) {
  const { items } = await partnerApi.listSharedProfiles({ query: {} });
  return items.find((item) => item.pseudonymousId === pseudonymousId);
}

async function listSharedTotals(user) {
  return (await findPartnerRecord(user)).months.flatMap(({ categories }) => categories);
}

test("the bank's record holds the pseudonym, three bands and category totals, and nothing else", async () => {
  const user = await signUpSharingUser();
  await user.api.updateMe({
    body: { householdSize: 3, ageBand: "30s", incomeBand: "5m_7m", region: "tohoku" },
  });
  await linkAccount(backend, user, {
    balance: 987_654,
    transactions: [
      { date: "2026-12-03", amount: -700, description: "セブンイレブン" },
      { date: "2026-12-04", amount: -500, description: "ローソン" },
      { date: "2026-12-25", amount: 312_345, description: "給与" },
    ],
  });

  expect(await findPartnerRecord(user)).toStrictEqual({
    pseudonymousId: expect.not.stringContaining(user.id),
    ageBand: "30s",
    incomeBand: "5m_7m",
    region: "tohoku",
    months: [
      { month: "2026-12", categories: [{ categoryId: "food", total: 1200 }] },
      { month: "2026-11", categories: [] },
      { month: "2026-10", categories: [] },
      { month: "2026-09", categories: [] },
      { month: "2026-08", categories: [] },
      { month: "2026-07", categories: [] },
    ],
  });
});

test("the user sees exactly the bank's record", async () => {
  const user = await signUpSharingUser();
  await addEntry(user, { date: "2026-11-30" });

  const { sharedProfile } = await user.api.getDataSharing();

  expect(sharedProfile).toStrictEqual(await findPartnerRecord(user));
});

test("shared totals equal the user's own spending totals", async () => {
  const user = await signUpSharingUser();
  await addEntry(user, { date: "2026-12-01", amount: -5000 });
  await addEntry(user, { date: "2026-12-31", amount: 800 });
  await addEntry(user, { date: "2026-12-15", amount: -30_000, categoryId: "cash_withdrawal" });

  const { categories } = await getSpending(user, "2026-12");

  expect(categories).toEqual([{ categoryId: "food", total: 4200 }]);
  expect(await listSharedTotals(user)).toEqual(categories);
});

test("a user-defined category is not shared", async () => {
  const user = await signUpSharingUser();
  const category = await user.api.createCategory({ body: { name: "通院", kind: "expense" } });
  await addEntry(user, { date: "2026-12-10", categoryId: category.id });

  expect(await listSharedTotals(user)).toEqual([]);
});

test.each(["2027-01-01", "2026-06-30"])(
  "spending on %s is outside the shared months",
  async (date) => {
    const user = await signUpSharingUser();
    await addEntry(user, { date });

    expect(await listSharedTotals(user)).toEqual([]);
  },
);

test("withdrawing consent removes the record at once", async () => {
  const user = await signUpSharingUser();

  await user.api.updateMe({ body: { bankSharingConsent: false } });

  expect(await findPartnerRecord(user)).toBeUndefined();
  expect(await user.api.getDataSharing()).toEqual({ sharedProfile: null });
});

test("deleting the user removes the record", async () => {
  const user = await signUpSharingUser();

  await user.api.deleteMe({ body: { password: user.password } });

  expect(await findPartnerRecord(user)).toBeUndefined();
});

test("pagination returns each profile once", async () => {
  await Promise.all([signUpUser(backend), signUpUser(backend), signUpUser(backend)]);
  const pagedItems = [];

  let cursor;
  do {
    const page = await partnerApi.listSharedProfiles({ query: { limit: 2, cursor } });
    pagedItems.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect(pagedItems).toEqual((await partnerApi.listSharedProfiles({ query: {} })).items);
});
