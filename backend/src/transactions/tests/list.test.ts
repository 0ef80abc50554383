import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, getSpending, listRows } from "@test/ledger";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";
import { createPostedRow } from "./fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const listDescriptions = async (query) =>
  (await listRows(user, query)).map((row) => row.description);

describe("the list", () => {
  let account;
  beforeEach(async () => {
    account = await createFileAccount(user);
    await uploadStatement(user, account, [
      createPostedRow("2026-12-31", -500, "ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ"),
      createPostedRow("2027-01-04", -2980, "ＡＭＡＺＯＮ"),
      createPostedRow("2027-01-04", -3000, "ユニクロ"),
    ]);
    await addEntry(user, { description: "朝市", memo: "トマト 10%引き" });
  });

  test("is newest first across pages", async () => {
    expect(await listDescriptions({ limit: 1 })).toEqual([
      "朝市",
      "ユニクロ",
      "ＡＭＡＺＯＮ",
      "ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ",
    ]);
  });

  test("repeats no row when one is added between pages", async () => {
    const { nextCursor } = await user.api.listTransactions({ query: { limit: 2 } });

    await addEntry(user);

    expect(await listDescriptions({ cursor: nextCursor })).toEqual(["ＡＭＡＺＯＮ", "ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ"]);
  });

  test("ignores empty filters", async () => {
    expect(await listRows(user, { month: "", accountId: "", q: "" })).toHaveLength(4);
  });

  test("filters by month", async () => {
    expect(await listDescriptions({ month: "2026-12" })).toEqual(["ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ"]);
  });

  test("filters by account and category together", async () => {
    const query = { accountId: account.id, categoryId: "food" };

    expect(await listDescriptions(query)).toEqual(["ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ"]);
  });

  test.each([
    ["せぶんいれぶん", ["ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ"]],
    ["ﾕﾆｸﾛ", ["ユニクロ"]],
    ["amazon", ["ＡＭＡＺＯＮ"]],
    ["とまと\u3000朝市", ["朝市"]],
    ["２，９８０円", ["ＡＭＡＺＯＮ"]],
    ["%", ["朝市"]],
    ["_", []],
    ["'", []],
  ])("searches for %s", async (q, expected) => {
    expect(await listDescriptions({ q })).toEqual(expected);
  });

  test.each(["x", "2027-02-30_1", "2027-01-01_99999999999999999999", "\0"])(
    "refuses the cursor %j",
    async (cursor) => {
      await expect(listRows(user, { cursor })).rejects.toMatchObject({ code: "invalid_cursor" });
    },
  );

  test("does not find another user's account", async () => {
    const otherUser = await signUpUser(backend);

    await expect(listRows(otherUser, { accountId: account.id })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe("the free plan's history", () => {
  let hiddenEntry;
  beforeEach(async () => {
    hiddenEntry = await addEntry(user, { date: "2026-01-06", amount: -100, description: "hidden" });
    await addEntry(user, { date: "2026-01-07", amount: -20, description: "visible" });
  });

  test("starts on today's date 12 months ago", async () => {
    expect(await listDescriptions()).toEqual(["visible"]);
  });

  test("limits a search", async () => {
    expect(await listDescriptions({ q: "hidden" })).toEqual([]);
  });

  test("limits a partly hidden month's total, and says so", async () => {
    expect(await getSpending(user, "2026-01")).toMatchObject({
      total: 20,
      hiddenBefore: "2026-01-07",
    });
  });

  test.each([
    ["an earlier month's list", () => listRows(user, { month: "2025-12" })],
    ["an earlier month's total", () => getSpending(user, "2025-12")],
    ["a hidden row", () => user.api.getTransaction({ params: { id: hiddenEntry.id } })],
    ["an edit of a hidden row", () => editRow(user, hiddenEntry, { date: "2027-01-01" })],
  ])("answers 402 to %s", async (_name, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ status: 402, code: "history_locked" });
  });

  test("does not limit a premium user", async () => {
    await setSubscription(backend, user);

    expect(await listDescriptions()).toEqual(["visible", "hidden"]);
  });
});
