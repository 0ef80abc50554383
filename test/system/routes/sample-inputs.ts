import type { Routes } from "@tsuzuri/shared";
import { randomUUID } from "node:crypto";
import { TEST_INSTITUTION_ID } from "../../support/accounts";
import type { TestBackend } from "../../support/backend";
import { RECEIPT_CONTENT, type Household } from "../../support/household";
import { createDeviceToken } from "../../support/notifications";
import { ALL_CONSENTS, createTestEmail } from "../../support/users";
import type { RawRequest } from "./send-request";

const month = "2027-01";
const language = "en";

function createAuthInputs({ user: { email, password }, ids }: Household) {
  const code = "000000";
  const deviceName = "Pixel";
  const newPassword = "camellia-river-stone-7";
  const answer = { challengeId: randomUUID(), code, deviceName };
  const profile = { householdSize: 2, ageBand: "30s", incomeBand: null, region: "kanto" };
  return {
    signUp: {
      body: { email: createTestEmail(), password, consents: ALL_CONSENTS, language, deviceName },
    },
    signIn: { body: { email, password, deviceName } },
    completeSignIn: { body: answer },
    confirmEmail: { body: { code } },
    requestPasswordReset: { body: { email } },
    completePasswordReset: { body: { ...answer, newPassword } },
    updateMe: { body: { ...profile, language, bankSharingConsent: true } },
    deleteMe: { body: { password } },
    changePassword: { body: { currentPassword: password, newPassword } },
    requestEmailChange: { body: { email: createTestEmail(), password } },
    completeEmailChange: { body: { code } },
    endSession: { params: { id: ids.sessionId } },
  };
}

function createAccountInputs({
  ids: { linkId, fileAccountId, subAccountId, uploadId, groupId },
}: Household) {
  const link = { params: { id: linkId } };
  const fileAccount = { params: { id: fileAccountId } };
  const login = { loginId: `user-${randomUUID()}`, password: "bank-password" };
  const statement = Buffer.from("日付,摘要,入出金額\n2027-01-05,ドトール,-450");
  const group = { name: "Personal", accountIds: [linkId], includesCash: true };
  return {
    listInstitutions: { query: { q: "みずほ", type: "bank", cursor: "0" } },
    getInstitution: { params: { id: TEST_INSTITUTION_ID } },
    createAccount: { body: { institutionId: TEST_INSTITUTION_ID, ...login } },
    chooseActiveAccounts: { body: { accountIds: [linkId] } },
    getAccount: link,
    renameAccount: { ...link, body: { displayName: "Salary" } },
    deleteAccount: link,
    syncAccount: link,
    retryAccount: link,
    setCredentials: { ...link, body: login },
    removeCredentials: link,
    listLoginUses: { ...link, query: { cursor: "0" } },
    listBalances: fileAccount,
    setBalance: { ...fileAccount, body: { balance: 1000, subAccountId } },
    uploadStatement: { ...fileAccount, query: { subAccountId }, body: statement },
    listUploads: { ...fileAccount, query: { cursor: "0" } },
    undoUpload: { params: { id: fileAccountId, uploadId } },
    createGroup: { body: group },
    chooseActiveGroups: { body: { groupIds: [groupId] } },
    updateGroup: { params: { id: groupId }, body: group },
    deleteGroup: { params: { id: groupId } },
  };
}

function createLedgerInputs({ ids }: Household) {
  const { categoryId, subcategoryId, subAccountId, groupId, transactionId, counterpartId } = ids;
  const scope = { month, accountId: ids.linkId, groupId };
  const texts = { description: "Bakery", memo: "Lunch" };
  const entry = {
    ...texts,
    date: "2027-01-06",
    amount: -900,
    categoryId,
    subcategoryId,
    excluded: false,
  };
  const editFlags = { forceCounted: false, applyToSimilar: true, applyToPast: true };
  return {
    createCategory: { body: { name: "Vet", parentId: categoryId, kind: "expense" } },
    renameCategory: { params: { id: categoryId }, body: { name: "Pets" } },
    deleteCategory: { params: { id: categoryId } },
    listTransactions: {
      query: { ...scope, subAccountId, categoryId, q: "振込", cursor: "", limit: 50 },
    },
    createTransaction: { body: { ...entry, id: randomUUID() } },
    getTransaction: { params: { id: transactionId } },
    updateTransaction: { params: { id: ids.entryId }, body: { ...entry, ...editFlags } },
    deleteTransaction: { params: { id: ids.entryId } },
    confirmPair: { body: { transactionId, counterpartId } },
    dismissPair: { body: { transactionId, counterpartId } },
    createReceipt: { body: { ...entry, id: randomUUID(), receipt: RECEIPT_CONTENT } },
    suggestReceiptCategory: { body: { storeName: "ローソン", lines: RECEIPT_CONTENT.lines } },
    getReceipt: { params: { id: ids.receiptId } },
    getSpending: { query: scope },
    listMonthTotals: { query: { ...scope, monthCount: 6 } },
    getAssetHistory: { query: { groupId, monthCount: 6 } },
    listBudgets: { query: { month } },
    updateBudgets: { body: { month, items: [{ categoryId, amount: 8000 }] } },
    suggestBudgets: {
      query: { householdSize: 2, ageBand: "30s", incomeBand: "", region: "kanto" },
    },
    exportLedger: { query: { language, month } },
    exportBackup: { query: { language } },
  };
}

function createPremiumInputs({ ids }: Household) {
  const tokens = { token: createDeviceToken(), previousToken: createDeviceToken() };
  return {
    registerPurchase: { body: { store: "app_store", originalTransactionId: ids.purchaseId } },
    receiveAppStoreNotification: { body: { signedPayload: "unsigned" } },
    receivePlayNotification: { body: { message: { data: "unsigned" } } },
    updateAlertSettings: {
      body: {
        newTxPush: true,
        showDetails: true,
        mutedAccountIds: [ids.linkId],
        quietHours: { start: "22:00", end: "07:00" },
        largeMoveThreshold: 50_000,
        reminderTime: "21:00",
      },
    },
    registerDevice: { body: { ...tokens, platform: "ios", environment: "production" } },
    listNotices: { query: { cursor: "" } },
    markNoticesRead: { body: { newestId: ids.noticeId } },
    sendTestNotice: { body: { medium: "push" } },
  };
}

function createContentInputs({ endpoints: { offerImageOrigin } }: TestBackend) {
  const offerText = { title: "Savings", body: "A better rate" };
  return {
    publishOffer: {
      params: { id: "savings" },
      body: {
        ...offerText,
        english: offerText,
        imageUrl: `${offerImageOrigin}/savings.svg`,
        linkUrl: "https://bank.example/savings",
        startsAt: "2027-01-01T00:00:00+09:00",
        endsAt: "2027-02-01T00:00:00+09:00",
        targetTags: ["age:30s"],
      },
    },
    deleteOffer: { params: { id: "savings" } },
    listSharedProfiles: { query: { cursor: "", limit: 10 } },
    sendFeedback: { body: { kind: "bug", text: "The total is wrong." } },
    getPage: { params: { name: "faq" }, query: { language } },
  };
}

/** Returns a valid input for each route that takes one, with every field set, by route name. */
export function createSampleInputs(
  backend: TestBackend,
  household: Household,
): Partial<Record<keyof Routes, RawRequest>> {
  return {
    ...createAuthInputs(household),
    ...createAccountInputs(household),
    ...createLedgerInputs(household),
    ...createPremiumInputs(household),
    ...createContentInputs(backend),
  };
}
