import { BUILT_IN_CATEGORIES, listMonths } from "@tsuzuri/shared";
import {
  account,
  authFailedAccount,
  createId,
  group,
  institution,
  institutionDownAccount,
  offer,
  TIMESTAMP,
  TODAY,
  transaction,
  upload,
  user,
} from "./household";

const MONTH = "2027-01";
const BALANCE_DATES = ["2026-12-01", TODAY];

const accounts = [account, authFailedAccount, institutionDownAccount];
const categoryTotals = [{ categoryId: "food", total: 4280 }];
const { householdSize, ageBand, incomeBand, region } = user;

const categories = BUILT_IN_CATEGORIES.flatMap(({ subcategories, ...category }) => [
  { ...category, parentId: null },
  ...subcategories.map((subcategory) => ({ ...category, ...subcategory, parentId: category.id })),
]).map((category) => ({ ...category, name: category.names.en, isUserDefined: false }));

const createList = (items, fields = {}) => ({ items, nextCursor: null, ...fields });

/** Response bodies by operation name. A function receives the validated request. */
export const DEFAULT_RESPONSES = {
  countUnreadNotices: { unreadCount: 1 },
  createReceipt: transaction,
  createTransaction: transaction,
  getAccount: ({ params }) => accounts.find(({ id }) => id === params.id),
  getAlertSettings: {
    newTxPush: false,
    showDetails: false,
    mutedAccountIds: [],
    quietHours: null,
    largeMoveThreshold: null,
    reminderTime: "21:00",
  },
  getAssetHistory: {
    points: BALANCE_DATES.map((date) => ({ date, assets: 900_000, debt: 0, assetsByType: null })),
    unknownBalanceCount: 0,
    hiddenBefore: null,
  },
  getDataSharing: {
    sharedProfile: {
      pseudonymousId: createId(),
      ageBand,
      incomeBand,
      region,
      months: [{ month: "2026-12", categories: categoryTotals }],
    },
  },
  getInstitution: institution,
  getMe: user,
  getServiceInfo: { operatorName: "Tsuzuri Inc.", partnerBankName: institution.name },
  getSpending: ({ query }) => ({
    month: query.month,
    total: 4280,
    income: 250_000,
    categories: categoryTotals,
    cashWithdrawn: 10_000,
    cashRecorded: 0,
    hiddenBefore: null,
  }),
  getSubscription: { subscription: null },
  getTransaction: transaction,
  listAccounts: createList(accounts, {
    totals: { assets: 900_000, debt: 0, net: 900_000, unknownBalanceCount: 0 },
    linkLimit: 10,
  }),
  listBalances: createList(
    BALANCE_DATES.map((date) => ({ date, balance: 300_000 })),
    { hasHiddenHistory: false },
  ),
  listBudgets: createList([
    { id: createId(), userId: user.id, month: MONTH, categoryId: "food", amount: 50_000 },
  ]),
  listCategories: createList(categories),
  listGroups: createList([group], { groupLimit: 1 }),
  listInstitutions: createList([institution], { total: 1 }),
  listLoginUses: createList([
    { id: createId(), usedAt: TIMESTAMP, trigger: "link", outcome: "ok", needsActionReason: null },
  ]),
  listMonthTotals: createList(
    listMonths(MONTH, 12).map((month) => ({ month, total: 4280, income: 250_000 })),
    { hiddenBefore: null },
  ),
  listNotices: createList([
    { id: createId(), createdAt: TIMESTAMP, isRead: false, kind: "transaction", transaction },
  ]),
  listOffers: createList([offer]),
  listReviewItems: createList([{ latest: transaction, count: 2, total: -8560 }], { total: 1 }),
  listSessions: createList([
    {
      id: createId(),
      deviceName: "Pixel 9",
      createdAt: TIMESTAMP,
      lastUsedAt: TIMESTAMP,
      isCurrent: true,
    },
  ]),
  listSuggestedPairs: createList([], { total: 0 }),
  listTransactions: createList([transaction], { hiddenBefore: null }),
  listUploads: createList([upload]),
  markNoticesRead: { unreadCount: 0 },
  registerDevice: undefined,
  requestEmailChange: undefined,
  requestPasswordReset: { challengeId: createId() },
  signIn: { challengeId: createId() },
  suggestBudgets: createList([{ categoryId: "food", amount: 78_000 }], {
    peerGroup: { householdSize, ageBand, incomeBand, region },
  }),
  suggestReceiptCategory: { categoryId: "food" },
  updateMe: ({ body }) => ({ ...user, ...body }),
  uploadStatement: { ...upload, balance: 300_000, needsBalance: false, omissions: [] },
};
