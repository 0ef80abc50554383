import { linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { editRow, findRow, listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";
import { createPostedRow } from "./fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const linkRows = (transactions) => linkAccount(backend, user, { transactions });
const listAmounts = async () => (await listRows(user)).map((row) => row.amount);

const createStatement = (idPrefix) => [
  createPostedRow("2027-01-04", -500, "ローソン", `${idPrefix}1`),
  createPostedRow("2027-01-05", -3000, "ユニクロ", `${idPrefix}2`),
  createPostedRow("2027-01-06", -800, "ドトール", `${idPrefix}3`),
];

describe("ids", () => {
  test("fresh ids on every sync add no row", async () => {
    const account = await linkRows(createStatement("a"));

    await account.syncAgain({ transactions: createStatement("b") });
    await account.syncAgain({ transactions: createStatement("c") });

    expect((await listRows(user)).map((row) => row.externalId)).toEqual(["c3", "c2", "c1"]);
  });

  test("edits survive a re-link that renumbers the rows and adds one", async () => {
    const account = await linkRows(createStatement("a"));
    await editRow(user, await findRow(user, { amount: -3000 }), { memo: "冬物" });

    const newRow = createPostedRow("2027-01-07", -120, "自販機", "b4");
    account.bank.update({ transactions: [...createStatement("b"), newRow] });
    await user.api.setCredentials({ params: account.params, body: account.bank.credentials });
    await backend.advanceClock(0);

    expect((await listRows(user)).map((row) => row.memo)).toEqual(["", "", "冬物", ""]);
  });

  test("ids that shift to other rows leave each edit on its payment", async () => {
    const account = await linkRows([createPostedRow("2027-01-04", -150, "自販機", "1")]);
    await editRow(user, await findRow(user, {}), { memo: "月曜" });

    await account.syncAgain({
      transactions: [
        createPostedRow("2027-01-04", -150, "自販機", "2"),
        createPostedRow("2027-01-05", -150, "自販機", "1"),
      ],
    });

    expect(await listRows(user)).toMatchObject([
      { date: "2027-01-05", memo: "" },
      { date: "2027-01-04", memo: "月曜" },
    ]);
  });

  test.each([" ", "\u3000", "0"])("two rows that share the id %j stay two rows", async (id) => {
    const account = await linkRows([
      createPostedRow("2027-01-04", -500, "ローソン", id),
      createPostedRow("2027-01-05", -800, "ドトール", id),
    ]);

    await account.syncAgain();

    expect(await listAmounts()).toEqual([-800, -500]);
  });

  test.each([
    ["another shop", createPostedRow("2026-12-06", -4200, "ユニクロ", "7")],
    ["the next month's payment", createPostedRow("2027-01-05", -990, "NETFLIX", "7")],
    ["a refund", createPostedRow("2026-12-05", 990, "NETFLIX", "7")],
  ])("an id that is reused for %s overwrites nothing", async (_name, laterRow) => {
    const account = await linkRows([createPostedRow("2026-12-05", -990, "NETFLIX", "7")]);

    await account.syncAgain({ transactions: [laterRow] });
    await account.syncAgain();

    expect(await listAmounts()).toEqual([laterRow.amount, -990]);
  });

  test("a posted row follows its id to a corrected date", async () => {
    const account = await linkRows([createPostedRow("2027-01-04", -150, "自販機", "a")]);

    await account.syncAgain({ transactions: [createPostedRow("2027-01-05", -150, "自販機", "a")] });

    expect(await listRows(user)).toMatchObject([{ date: "2027-01-05" }]);
  });

  test("line numbers do not merge a daily purchase across statements", async () => {
    const numberLines = (dates) =>
      dates.map((date, index) => createPostedRow(date, -150, "自販機", String(index + 1)));
    const account = await linkRows(numberLines(["2027-01-03", "2027-01-04"]));

    await account.syncAgain({ transactions: numberLines(["2027-01-05", "2027-01-06"]) });

    expect(await listRows(user)).toHaveLength(4);
  });

  test.each(["1", "001", "0"])("the line number %s on a lone row does not move it", async (id) => {
    const account = await linkRows([createPostedRow("2027-01-03", -150, "自販機", id)]);

    await account.syncAgain({ transactions: [createPostedRow("2027-01-05", -160, "自販機", id)] });

    expect(await listAmounts()).toEqual([-160, -150]);
  });

  test("two sub-accounts can use the same id", async () => {
    const transactions = [createPostedRow("2027-01-04", -500, "ローソン", "1")];
    const subAccounts = [{ name: "貯蓄預金", kind: "deposit", transactions }];
    const account = await linkAccount(backend, user, { transactions, subAccounts });

    await account.syncAgain();

    expect(await listAmounts()).toEqual([-500, -500]);
  });
});

describe("equal purchases", () => {
  test("equal rows without ids are counted by occurrence", async () => {
    const fee = createPostedRow("2027-01-05", -1100, "会費");
    const account = await linkRows([fee, fee]);
    await account.syncAgain();
    expect(await listRows(user)).toHaveLength(2);

    await account.syncAgain({ transactions: [fee, fee, fee] });

    expect(await listRows(user)).toHaveLength(3);
  });

  test.each(["2027-01-04", "2027-01-05"])(
    "an equal purchase on %s with its own id is a second row",
    async (date) => {
      const first = createPostedRow("2027-01-04", -150, "自販機", "a");
      const account = await linkRows([first]);

      await account.syncAgain({ transactions: [first, { ...first, id: "b", date }] });

      expect(await listRows(user)).toHaveLength(2);
    },
  );

  test("a row that has left the bank's list does not merge with the next day's", async () => {
    const account = await linkRows([createPostedRow("2027-01-04", -150, "自販機", "a")]);

    await account.syncAgain({ transactions: [createPostedRow("2027-01-05", -150, "自販機", "b")] });

    expect(await listRows(user)).toHaveLength(2);
  });

  test("an empty statement removes no posted row", async () => {
    const account = await linkRows(createStatement("a"));

    await account.syncAgain({ transactions: [] });

    expect(await listRows(user)).toHaveLength(3);
  });

  test("a late row is stored in its own month, and only it is flagged as new", async () => {
    const account = await linkRows(createStatement("a"));

    const lateRow = createPostedRow("2026-12-31", -2400, "すき家", "late");
    await account.syncAgain({ transactions: [lateRow, ...createStatement("a")] });

    expect(await findRow(user, { isNew: true })).toMatchObject({ date: "2026-12-31" });
  });
});

describe("the user's edits", () => {
  test.each([
    ["the same id", "a", "a"],
    ["a new id", "a", "b"],
    ["no id", undefined, undefined],
  ])("memo and category survive revised text under %s", async (_name, firstId, secondId) => {
    const account = await linkRows([createPostedRow("2027-01-05", -2980, "ｱﾏｿﾞﾝ", firstId)]);
    await editRow(user, await findRow(user, {}), { memo: "誕生日", categoryId: "social" });

    const revisedRow = createPostedRow("2027-01-05", -2980, "AMAZON.CO.JP", secondId);
    await account.syncAgain({ transactions: [revisedRow] });

    expect(await listRows(user)).toMatchObject([
      { description: "AMAZON.CO.JP", memo: "誕生日", categoryId: "social" },
    ]);
  });

  test("a corrected amount and date survive a sync, beside the bank's values", async () => {
    const account = await linkRows([createPostedRow("2027-01-05", 2000, "ユニクロ")]);
    await editRow(user, await findRow(user, {}), { amount: -2000, date: "2026-10-01" });

    await account.syncAgain();

    expect(await listRows(user)).toMatchObject([
      { amount: -2000, date: "2026-10-01", original: { amount: 2000, date: "2027-01-05" } },
    ]);
  });

  test("a synced row cannot be deleted", async () => {
    await linkRows([createPostedRow("2027-01-05", -2000, "ユニクロ")]);
    const { id } = await findRow(user, {});

    await expect(user.api.deleteTransaction({ params: { id } })).rejects.toMatchObject({
      code: "synced_row_not_deletable",
    });
  });
});
