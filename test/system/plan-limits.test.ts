/** Every subscription state, on both stores, against every limit of the free plan. */
import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createGroup } from "@test/groups";
import { addEntry, editRow, findRow, getSpending, listRows } from "@test/ledger";
import { createAlertUser, listAlertMail } from "@test/notifications";
import { getPlan, setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { storeNameSchema, type StoreName } from "@tsuzuri/shared";
import { beforeAll, describe, expect, test } from "vitest";

const backend = await startFileBackend();

/** Free history starts on 2026-01-07. */
const STATEMENT_ROWS = [
  { date: "2025-12-20", amount: -300, description: "ズイウンドウ", balance: 9_700 },
  { date: "2026-01-06", amount: -20, description: "ズイウンドウ", balance: 9_680 },
  { date: "2026-01-07", amount: -1, description: "ローソン", balance: 9_679 },
];

/** A premium user with both alerts on, 11 links, 2 groups and rows older than 12 months. */
async function createHousehold(store: StoreName) {
  const { user, device, syncNewRows } = await createAlertUser(backend, { store });
  const fileAccount = await createFileAccount(user);
  await uploadStatement(user, fileAccount, STATEMENT_ROWS);
  await Promise.all(Array.from({ length: 8 }, () => createFileAccount(user)));
  const extraLink = await linkAccount(backend, user);
  const group = await createGroup(user, { accountIds: [fileAccount.id] });
  const extraGroup = await createGroup(user);
  const oldRow = await findRow(user, { date: "2026-01-06" });
  return {
    user,
    api: user.api,
    device,
    syncNewRows,
    fileAccount,
    extraLink,
    group,
    extraGroup,
    oldRow,
  };
}
type Household = Awaited<ReturnType<typeof createHousehold>>;

/** Resolves to false for a 402, and rejects for any other failure. */
async function isAccepted(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.status === 402) return false;
    throw error;
  }
}

const hasOldDate = (items: { date: string }[]) => items.some(({ date }) => date < "2026-01-07");

/** Each probe resolves to whether the household can use the feature. */
const PROBES: Record<string, (household: Household) => Promise<boolean>> = {
  "be shown as premium": async ({ user }) => (await getPlan(user)) === "premium",
  "add a file account": ({ user }) => isAccepted(createFileAccount(user)),
  "add a login": ({ user }) => isAccepted(linkAccount(backend, user)),
  "sync the 11th link": ({ extraLink }) => isAccepted(extraLink.syncAgain()),
  "upload to the 11th link": ({ user, extraLink }) =>
    isAccepted(
      uploadStatement(user, extraLink, [
        { date: "2027-01-05", amount: -5, description: "ローソン" },
      ]),
    ),
  "re-enter the 11th link's login": ({ api, extraLink: { params, bank } }) =>
    isAccepted(api.setCredentials({ params, body: bank.credentials })),
  "add a group": ({ user }) => isAccepted(createGroup(user)),
  "edit the 2nd group": ({ api, extraGroup: { id } }) =>
    isAccepted(api.updateGroup({ params: { id }, body: { name: "Personal" } })),
  "list old rows": async ({ user }) => hasOldDate(await listRows(user)),
  "list old rows by account": async ({ user, fileAccount }) =>
    hasOldDate(await listRows(user, { accountId: fileAccount.id })),
  "list old rows by group": async ({ user, group }) =>
    hasOldDate(await listRows(user, { groupId: group.id })),
  "list the old days of a month": async ({ user }) =>
    hasOldDate(await listRows(user, { month: "2026-01" })),
  "list an old month": ({ user }) => isAccepted(listRows(user, { month: "2025-12" })),
  "search old rows": async ({ user }) => hasOldDate(await listRows(user, { q: "ズイウンドウ" })),
  "review old rows": async ({ api }) =>
    hasOldDate((await api.listReviewItems()).items.map(({ latest }) => latest)),
  "open an old row": ({ api, oldRow: { id } }) =>
    isAccepted(api.getTransaction({ params: { id } })),
  "edit an old row": ({ user, oldRow }) => isAccepted(editRow(user, oldRow, { memo: "Gift" })),
  "read an old row by posting its id": ({ user, oldRow: { id } }) =>
    isAccepted(addEntry(user, { id })),
  "total an old month": ({ user }) => isAccepted(getSpending(user, "2025-12")),
  "total the old days of a month": async ({ user }) =>
    (await getSpending(user, "2026-01")).total > 1,
  "chart old months": async ({ api }) =>
    (await api.listMonthTotals({ query: { monthCount: 24 } })).items.some(
      ({ month }) => month < "2026-01",
    ),
  "see old balances": async ({ api, fileAccount: { params } }) =>
    hasOldDate((await api.listBalances({ params })).items),
  "see old assets": async ({ api }) =>
    hasOldDate((await api.getAssetHistory({ query: {} })).points),
  "see assets by type": async ({ api }) =>
    (await api.getAssetHistory({ query: {} })).points.some(
      ({ assetsByType }) => assetsByType !== null,
    ),
  "export old rows": async ({ api }) =>
    (await api.exportLedger({ query: {} })).includes("ズイウンドウ"),
  "download the backup": ({ api }) => isAccepted(api.exportBackup({ query: {} })),
  "get priority support": async ({ api }) =>
    (await api.sendFeedback({ body: { kind: "question", text: "Hello" } })).isPriority,
  "change the e-mail threshold": ({ api }) =>
    isAccepted(api.updateAlertSettings({ body: { largeMoveThreshold: 90_000 } })),
  "send a test push": ({ api }) => isAccepted(api.sendTestNotice({ body: { medium: "push" } })),
  async "receive a push"({ device, syncNewRows }) {
    await syncNewRows({});
    return device.listPushes().some(({ data }) => "transactionId" in data);
  },
  async "receive a large-movement e-mail"({ user, syncNewRows }) {
    await syncNewRows({ amount: -150_000 });
    return listAlertMail(backend, user).length > 0;
  },
};

describe.each(storeNameSchema.options)("%s", (store) => {
  describe.each([
    { state: "active", status: "active", isPastExpiry: false, isAllowed: true },
    { state: "grace", status: "grace", isPastExpiry: false, isAllowed: true },
    { state: "active until a past time", status: "active", isPastExpiry: true, isAllowed: false },
    { state: "grace until a past time", status: "grace", isPastExpiry: true, isAllowed: false },
    { state: "expired", status: "expired", isPastExpiry: true, isAllowed: false },
    { state: "revoked", status: "revoked", isPastExpiry: false, isAllowed: false },
  ] as const)("$state", ({ status, isPastExpiry, isAllowed }) => {
    let household: Household;
    beforeAll(async () => {
      household = await createHousehold(store);
      const expiresAt = backend.clock.now().getTime() + (isPastExpiry ? 60_000 : 86_400_000);
      await setSubscription(backend, household.user, { store, status, expiresAt });
      await backend.advanceClock(60);
    });

    test.each(Object.entries(PROBES))(
      `${isAllowed ? "can" : "cannot"} %s`,
      async (_name, probe) => {
        expect(await probe(household)).toBe(isAllowed);
      },
    );

    test("can see the first day of the free history", async () => {
      expect(await findRow(household.user, { date: "2026-01-07" })).toMatchObject({ amount: -1 });
    });

    test("can change the reminder", async () => {
      const body = { reminderTime: "21:00" };
      expect(await household.api.updateAlertSettings({ body })).toMatchObject(body);
    });
  });

  test("everything returns on subscribing again", async () => {
    const household = await createHousehold(store);
    await setSubscription(backend, household.user, { store, status: "expired" });
    await setSubscription(backend, household.user, { store });
    for (const [name, probe] of Object.entries(PROBES))
      expect(await probe(household), name).toBe(true);
  });
});

test.each([
  { resource: "links", createResource: createFileAccount, limit: 10 },
  { resource: "groups", createResource: createGroup, limit: 1 },
])(
  "20 concurrent requests create only $limit $resource on the free plan",
  async ({ createResource, limit }) => {
    const user = await signUpUser(backend);
    const results = await Promise.all(
      Array.from({ length: 20 }, () => isAccepted(createResource(user))),
    );
    expect(results.filter(Boolean)).toHaveLength(limit);
  },
);
