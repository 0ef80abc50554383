import {
  HOSHIZORA_CARD,
  KOMOREBI_BANK,
  SESERAGI_SHINKIN,
} from "@tsuzuri/dev-backend/stand-ins/bank/institutions";
import { shiftDate } from "@tsuzuri/shared";
import { describe, expect, test } from "vitest";
import { startStandInBank, TODAY } from "./stand-in-connector";

const { createLogin } = await startStandInBank(KOMOREBI_BANK);

const TRANSACTIONS = [
  { date: "2026-03-02", amount: -86_000, description: "ｶ)ｱｵｿﾞﾗﾌﾄﾞｳｻﾝ" },
  { date: "2026-11-20", amount: -2990, description: '髙島屋 "本館", A&B <1F>' },
  { date: "2026-12-03", amount: -1320, description: "ＥＴＣ" },
  { date: "2026-12-03", amount: -1320, description: "ＥＴＣ" },
  { date: "2026-12-09", amount: 2990, description: "ユニクロ" },
  { date: TODAY, amount: -648, description: "照会可能な明細はありません" },
];

const LOGIN_ID_FORMATTERS = {
  [KOMOREBI_BANK.id]: (serial) => String(serial).padStart(10, "0"),
  [SESERAGI_SHINKIN.id]: (serial) => String(serial).padStart(13, "0"),
  [HOSHIZORA_CARD.id]: (serial) => `member+${serial}@example.com`,
};
let loginCount = 0;

function createSiteLogin(institution, options = {}) {
  loginCount += 1;
  const loginId = LOGIN_ID_FORMATTERS[institution.id](loginCount);
  return createLogin({ loginId, password: "p&ss 表ｱ+", ...options }, institution);
}

describe.each([
  { institution: KOMOREBI_BANK, balance: 412_650, extraKind: "time_deposit" },
  { institution: SESERAGI_SHINKIN, balance: 412_650, extraKind: "time_deposit" },
  { institution: HOSHIZORA_CARD, balance: -48_215, extraKind: "card" },
])("$institution.id", ({ institution, balance, extraKind }) => {
  const ledger = { balance, transactions: TRANSACTIONS };

  test("gives the rows", async () => {
    const { rows } = await createSiteLogin(institution, ledger).fetchStatement();
    expect(rows).toMatchObject(TRANSACTIONS);
  });

  test("gives today's balance when it says that there are no rows", async () => {
    const statement = await createSiteLogin(institution, { balance }).fetchStatement();
    expect(statement).toMatchObject({ rows: [], balances: [{ date: TODAY, amount: balance }] });
  });

  test("leaves a balance that it does not show unknown", async () => {
    const login = createSiteLogin(institution, { transactions: TRANSACTIONS });
    expect((await login.fetchStatement()).balances).toEqual([]);
  });

  test("gives each sub-account its own rows, under a name without its number", async () => {
    const subAccounts = [
      { name: "家族用", kind: extraKind, ...ledger },
      { name: "家族用", kind: extraKind, transactions: [TRANSACTIONS[0]] },
    ];
    expect(await createSiteLogin(institution, { subAccounts }).fetchSubAccounts()).toMatchObject([
      { statement: { rows: [] } },
      { name: "家族用", kind: extraKind, statement: { rows: TRANSACTIONS } },
      { name: "家族用", kind: extraKind, statement: { rows: [TRANSACTIONS[0]] } },
    ]);
  });

  test.each([null, "unrecognized_page"])(
    "logs out when the statement's failure is %s",
    async (failure) => {
      const login = createSiteLogin(institution, { ...ledger, failure, failureStage: "statement" });
      expect((await login.fetchResult()).outcome).toBe(failure ? "institution_down" : "ok");
      expect(login.countOpenSessions()).toBe(0);
    },
  );

  test("receives a wrong password once", async () => {
    const login = createSiteLogin(institution);
    login.update({ password: "changed" });
    expect(await login.fetchResult()).toEqual({ outcome: "auth_failed" });
    expect(login.getAttempts()).toEqual({ attempts: 1, rejected: 1 });
  });

  test("receives no password with an ID in another format", async () => {
    const login = createSiteLogin(institution, { loginId: "12345" });
    expect(await login.fetchResult()).toEqual({ outcome: "auth_failed" });
    expect(login.getAttempts().attempts).toBe(0);
  });

  test.each([
    ["maintenance", { outcome: "institution_down", cause: "maintenance" }],
    ["session_in_use", { outcome: "institution_down", cause: "session_in_use" }],
    ["needs_otp", { reason: "one_time_code" }],
    ["password_expired", { reason: "password_expired" }],
    ["secret_question", { reason: "extra_verification" }],
    ["notice", { reason: "notice_to_read" }],
    ["locked", { reason: "login_locked" }],
  ])("is recognised in the state %s", async (state, expectedResult) => {
    expect(await createSiteLogin(institution, { state }).fetchResult()).toMatchObject(
      expectedResult,
    );
  });
});

test("a download starts at the requested date", async () => {
  const login = createSiteLogin(KOMOREBI_BANK, { transactions: TRANSACTIONS });
  const { rows } = await login.fetchStatement({ since: "2026-12-09" });
  expect(rows).toMatchObject(TRANSACTIONS.slice(4));
});

test("a period starts no earlier than the site's history", async () => {
  const { period } = await createSiteLogin(KOMOREBI_BANK).fetchStatement({ since: "2020-01-01" });
  expect(period).toEqual({ from: "2025-01-07", to: TODAY });
});

test("monthly bills are read only as far back as the requested date", async () => {
  const login = createSiteLogin(HOSHIZORA_CARD, { transactions: TRANSACTIONS });
  const { rows } = await login.fetchStatement({ since: "2026-11-01" });
  expect(rows).toMatchObject(TRANSACTIONS.slice(1));
});

test.each([20, 21, 95])("a statement of %i rows is read across pages of 20", async (rowCount) => {
  const transactions = Array.from({ length: rowCount }, (_, index) => ({
    date: shiftDate("2026-11-01", Math.floor(index / 3)),
    amount: -100 - index,
    description: "ｺﾝﾋﾞﾆ",
  }));
  const login = createSiteLogin(SESERAGI_SHINKIN, { balance: 5000, transactions });
  expect((await login.fetchStatement()).rows).toMatchObject(transactions);
});
