import { toLedgerDate } from "@tsuzuri/shared";
import { randomUUID } from "node:crypto";
import { createFileAccount, linkAccount, uploadStatement } from "./accounts";
import type { TestBackend } from "./backend";
import { setBudgets } from "./budgets";
import { createGroup } from "./groups";
import { addEntry, editRow } from "./ledger";
import { createAlertUser } from "./notifications";
import { createApiClient, type TestUser } from "./users";

export const RECEIPT_CONTENT = { lines: [{ name: "牛乳", amount: 248 }], ocrConfidence: 0.9 };

/** Uploads the other leg of the linked account's transfer, in two overlapping files. */
async function createUploads(user: TestUser, date: string) {
  const account = await createFileAccount(user, "bank-0001");
  const rows = [{ date, amount: 150_000, description: "振込", balance: 400_000 }];
  await uploadStatement(user, account, rows);
  const { id: uploadId, subAccountId } = await uploadStatement(user, account, rows);
  return { fileAccountId: account.id, subAccountId, uploadId };
}

async function createEntries(user: TestUser, date: string) {
  const { api } = user;
  const { id: categoryId } = await api.createCategory({ body: { name: "ペット" } });
  const subcategory = await api.createCategory({ body: { name: "えさ", parentId: categoryId } });
  const entry = await addEntry(user, { date, description: "こむぎ商店" });
  await editRow(user, entry, { categoryId, subcategoryId: subcategory.id, applyToSimilar: true });
  const { receiptId } = await api.createReceipt({
    body: { id: randomUUID(), date, amount: -248, categoryId: "food", receipt: RECEIPT_CONTENT },
  });
  await setBudgets(user, { food: 60_000, [categoryId]: 5000 });
  return { categoryId, subcategoryId: subcategory.id, entryId: entry.id, receiptId };
}

/** Creates a premium user who has one of everything. `ids` holds one id of each kind. */
export async function createFullHousehold(backend: TestBackend) {
  const date = toLedgerDate(backend.clock.now());
  const transactions = [{ id: "t1", date, amount: -150_000, description: "振込" }];
  const { user, link } = await createAlertUser(backend, { transactions });
  const { api } = user;
  const createdIds = { ...(await createUploads(user, date)), ...(await createEntries(user, date)) };
  const group = await createGroup(user, { accountIds: [link.id] });
  await api.sendFeedback({ body: { kind: "question", text: "予算の立て方は？" } });
  await backend.advanceClock(0);

  const [pair] = (await api.listSuggestedPairs()).items;
  const ids = {
    ...createdIds,
    userId: user.id,
    linkId: link.id,
    groupId: group.id,
    transactionId: pair?.transaction.id,
    counterpartId: pair?.counterpart.id,
    noticeId: (await api.listNotices({ query: {} })).items[0]?.id,
    sessionId: (await api.listSessions()).items[0]?.id,
    purchaseId: (await api.getSubscription()).subscription?.originalTransactionId ?? "",
  };
  return { user, link, ids };
}
export type Household = Awaited<ReturnType<typeof createFullHousehold>>;

/** Adds the short-lived rows: a rejected bank password, an unsent alert and an unused code. */
export async function addTransientData(backend: TestBackend, user: TestUser): Promise<void> {
  const { email, password } = user;
  await linkAccount(backend, user, { typedPassword: "wrong" });
  backend.standIns.smtp.setFailure({ responseCode: 451 });
  await user.api.changePassword({ body: { currentPassword: password, newPassword: password } });
  await createApiClient(backend).signIn({ body: { email, password } });
  await backend.advanceClock(0);
  backend.standIns.smtp.setFailure({ responseCode: null });
}

/** Reads each kind of stored data through the API. */
export async function readHouseholdData(api: TestUser["api"]) {
  const { items: accounts } = await api.listAccounts();
  const { items: transactions } = await api.listTransactions({ query: {} });
  const [link, fileAccount] = accounts.map(({ id }) => ({ params: { id }, query: {} }));
  const receiptId = transactions.find((row) => row.receiptId)?.receiptId;
  if (!link || !fileAccount || !receiptId) throw new Error("Expected two accounts and a receipt.");
  return {
    accounts,
    transactions,
    user: await api.getMe(),
    loginUses: await api.listLoginUses(link),
    uploads: await api.listUploads(fileAccount),
    balances: await api.listBalances(fileAccount),
    receipt: await api.getReceipt({ params: { id: receiptId } }),
    categories: (await api.listCategories()).items.filter((category) => category.isUserDefined),
    spending: await api.getSpending({ query: {} }),
    budgets: await api.listBudgets({ query: {} }),
    groups: await api.listGroups(),
    alertSettings: await api.getAlertSettings(),
    notices: await api.listNotices({ query: {} }),
    subscription: await api.getSubscription(),
  };
}
