/** The data that the fake server holds. */

export const TODAY = "2027-01-07";
export const TIMESTAMP = "2027-01-07T00:00:00.000Z";

let idCount = 0;

export function createId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`;
}

export const user = {
  id: createId(),
  email: "hana@example.com",
  emailConfirmed: false,
  createdAt: TIMESTAMP,
  consentsAcceptedAt: TIMESTAMP,
  plan: "free",
  premiumUntil: null,
  language: "en",
  householdSize: 3,
  ageBand: "30s",
  incomeBand: "5m_7m",
  region: "kanto",
  bankSharingConsent: true,
};

export const institution = {
  id: "sakura-bank",
  name: "さくら銀行",
  type: "bank",
  loginFields: ["loginId", "password"],
  linkMethods: ["login", "file"],
  loginIdField: { label: { ja: "契約番号", en: "Contract number" } },
  isPartner: true,
};

function createAccount(displayName, syncState) {
  return {
    id: createId(),
    userId: user.id,
    institutionId: institution.id,
    institutionName: institution.name,
    institutionType: institution.type,
    displayName,
    linkMethod: "login",
    balance: 300_000,
    subAccounts: [
      { id: createId(), name: "普通預金", kind: "deposit", balance: 300_000, balanceDate: TODAY },
    ],
    syncState,
    needsActionReason: null,
    rejectionCount: 0,
    lastSyncedAt: TIMESTAMP,
    nextSyncAllowedAt: null,
    nextSyncAt: null,
    omissions: [],
    readOnly: false,
    createdAt: TIMESTAMP,
  };
}

export const account = createAccount("Salary account", "ok");
export const authFailedAccount = createAccount("Savings account", "auth_failed");
export const institutionDownAccount = createAccount("Rent account", "institution_down");

export const transaction = {
  id: createId(),
  userId: user.id,
  accountId: account.id,
  subAccountId: account.subAccounts[0].id,
  accountName: account.displayName,
  externalId: "row-1",
  date: TODAY,
  amount: -4280,
  description: "駅前スーパー",
  categoryId: "food",
  subcategoryId: null,
  kind: "expense",
  source: "synced",
  memo: "",
  excluded: false,
  forceCounted: false,
  receiptId: null,
  pending: false,
  isNew: true,
  original: { date: TODAY, amount: -4280, description: "駅前スーパー" },
  notCounted: null,
  updatedAt: TIMESTAMP,
};

export const group = {
  id: createId(),
  userId: user.id,
  name: "Family money",
  accountIds: [account.id],
  includesCash: true,
  readOnly: false,
};

export const offer = {
  id: "home-loan",
  title: "住宅ローン",
  body: "借り換えのご相談",
  english: null,
  imageUrl: "https://bank.example/home-loan.png",
  linkUrl: null,
  startsAt: TIMESTAMP,
  endsAt: "2027-03-01T00:00:00.000Z",
  targetTags: [],
};

export const upload = {
  id: createId(),
  subAccountId: account.subAccounts[0].id,
  fromDate: "2026-12-01",
  toDate: "2026-12-31",
  added: 12,
  updated: 0,
  unchanged: 0,
  createdAt: TIMESTAMP,
};

export const subscription = {
  userId: user.id,
  store: "app_store",
  originalTransactionId: "2000000001",
  productId: "jp.tsuzuri.premium.monthly",
  status: "active",
  expiresAt: "2027-02-07T00:00:00.000Z",
  autoRenew: true,
};
