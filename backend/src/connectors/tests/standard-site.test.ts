import { institutionTypeSchema, shiftDate } from "@tsuzuri/shared";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { startStandInBank, TODAY } from "./stand-in-connector";

const { createLogin } = await startStandInBank({ id: "minamo-bank", type: "bank" });

const RENT = { id: "t1", date: "2026-12-27", amount: -86_000, description: "ﾔﾁﾝ" };
const SALARY = { id: "t2", date: "2027-01-05", amount: 284_300, description: "給与" };
const TIME_DEPOSIT = { name: "定期預金", kind: "time_deposit", balance: 1_000_000 };

describe("rows", () => {
  test.each(institutionTypeSchema.options)("keep their signs at type %s", async (type) => {
    const login = createLogin({ balance: -86_000, transactions: [RENT, SALARY] });
    const statement = await login.fetchStatement({ institution: { id: "minamo-bank", type } });
    expect(statement.rows.map((row) => row.amount)).toEqual([-86_000, 284_300]);
    expect(statement.balances.at(-1).amount).toBe(-86_000);
  });

  test("keep a lone refund positive on a card without a balance", async () => {
    const login = createLogin({ transactions: [{ ...RENT, amount: 500 }] });
    const institution = { id: "rakuten-card", type: "credit_card" };
    expect((await login.fetchStatement({ institution })).rows[0].amount).toBe(500);
  });

  test("carry missing, blank and repeated ids as the bank gives them", async () => {
    const transactions = [undefined, "", "007", "007"].map((id) => ({ ...RENT, id }));
    const statement = await createLogin({ transactions }).fetchStatement();
    expect(statement.rows.map((row) => row.rawId)).toEqual([null, null, "007", "007"]);
    expect(statement.hasStableIds).toBe(true);
  });

  test.each([
    'ｶ)"ｱｵｿﾞﾗ", 本店',
    "9〜17時 ～ ① 髙﨑 ¥ \\ 🍣",
    "ただいまシステムメンテナンスのため、サービスを休止しております。",
    "合計",
    "繰越",
    "現在残高",
    "前回分口座振替金額",
    "<table><tr><td>&amp;</td></tr></table>",
    "<OFX>",
    "=1+1",
    "-",
    "a\tb;c  d　e",
    "",
  ])("keep the description %j", async (description) => {
    const login = createLogin({ balance: 1000, transactions: [{ ...RENT, description }, SALARY] });
    const { rows } = await login.fetchStatement();
    expect(rows.map((row) => row.description)).toEqual([description, "給与"]);
  });

  test("may be absent altogether", async () => {
    expect(await createLogin({ balance: 0 }).fetchStatement()).toMatchObject({
      rows: [],
      balances: [{ date: TODAY, amount: 0 }],
    });
  });

  test("may number 100,000", async () => {
    const transactions = Array.from({ length: 100_000 }, (_, id) => ({ ...RENT, id }));
    const { rows } = await createLogin({ balance: 1, transactions }).fetchStatement();
    expect(rows).toHaveLength(100_000);
  });
});

test("any ledger at the bank arrives unchanged", async () => {
  const dateArbitrary = fc.integer({ min: -4, max: 1 }).map((offset) => shiftDate(TODAY, offset));
  const amountArbitrary = fc.oneof(fc.constantFrom(-100, 0, 100), fc.integer());
  const transactionArbitrary = fc.record({
    date: dateArbitrary,
    amount: amountArbitrary,
    description: fc.constantFrom(
      "返品",
      "取消",
      "チャージ",
      "ポイント獲得",
      "小計",
      "USD",
      "日付",
      "※",
      "〃",
      "a",
    ),
    pending: fc.boolean(),
  });
  const caseArbitrary = fc.record({
    transactions: fc.array(transactionArbitrary, { maxLength: 5 }),
    balance: fc.option(amountArbitrary, { nil: undefined }),
    type: fc.constantFrom(...institutionTypeSchema.options),
    since: fc.constantFrom("2027-01-01", "2027-01-05"),
  });
  const serializeRows = (rows) =>
    rows.map((row) => [row.date, row.amount, row.description, row.pending].join()).sort();

  await fc.assert(
    fc.asyncProperty(caseArbitrary, async ({ transactions, balance, type, since }) => {
      const institution = { id: "minamo-bank", type };
      const statement = await createLogin({ transactions, balance }).fetchStatement({
        institution,
        since,
      });
      const expectedRows = transactions.filter(({ date, pending }) => pending || date >= since);
      expect(serializeRows(statement.rows)).toEqual(serializeRows(expectedRows));
      expect(statement.balances.at(-1)?.amount).toBe(balance);
    }),
    { seed: 1, numRuns: 60 },
  );
});

describe("balances", () => {
  test("follow the rows up to today's balance", async () => {
    const login = createLogin({ balance: 300_000, transactions: [SALARY, RENT] });
    expect((await login.fetchStatement()).balances).toEqual([
      { date: RENT.date, amount: 15_700 },
      { date: SALARY.date, amount: 300_000 },
      { date: TODAY, amount: 300_000 },
    ]);
  });

  test("are unknown if the bank shows none", async () => {
    expect((await createLogin({ transactions: [RENT] }).fetchStatement()).balances).toEqual([]);
  });
});

describe("the period", () => {
  test("runs from the oldest row to today at a first sync", async () => {
    const login = createLogin({ transactions: [{ ...RENT, date: "2011-04-01" }] });
    expect((await login.fetchStatement()).period).toEqual({ from: "2011-04-01", to: TODAY });
  });

  test("runs from the requested date to today even without rows", async () => {
    const statement = await createLogin({ transactions: [RENT] }).fetchStatement({
      since: "2027-01-01",
    });
    expect(statement).toMatchObject({ rows: [], period: { from: "2027-01-01", to: TODAY } });
  });

  test("is not widened by an older pending row, which is still listed", async () => {
    const login = createLogin({ balance: 5, transactions: [{ ...RENT, pending: true }, SALARY] });
    const statement = await login.fetchStatement({ since: "2027-01-01" });
    expect(statement.rows.map((row) => row.pending)).toEqual([true, false]);
    expect(statement.period.from).toBe("2027-01-01");
  });
});

describe("sub-accounts", () => {
  test("each have their own name, kind and statement", async () => {
    const login = createLogin({ transactions: [RENT], subAccounts: [TIME_DEPOSIT] });
    expect(await login.fetchSubAccounts()).toMatchObject([
      { name: "普通預金", kind: "deposit", statement: { rows: [{ rawId: "t1" }] } },
      { name: "定期預金", kind: "time_deposit", statement: { balances: [{ amount: 1_000_000 }] } },
    ]);
  });

  test("keep their keys when another one is closed", async () => {
    const login = createLogin({ subAccounts: [{ ...TIME_DEPOSIT, name: "積立" }, TIME_DEPOSIT] });
    const [main, , timeDeposit] = await login.fetchSubAccounts();
    login.update({ subAccounts: [TIME_DEPOSIT] });
    const keys = (await login.fetchSubAccounts()).map(({ key }) => key);
    expect(keys).toEqual([main.key, timeDeposit.key]);
  });

  test.each([
    "家族カード 4980-1234-5678-9012",
    "家族カード（****-****-****-9012）",
    "家族カード １２３４５６７",
  ])("lose the number in the name %s", async (name) => {
    const [, card] = await createLogin({
      subAccounts: [{ name, kind: "card" }],
    }).fetchSubAccounts();
    expect(card).toMatchObject({ name: "家族カード", key: expect.stringMatching(/^card-\w{4}$/) });
  });
});
