import { linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { editRow, findRow, getSpending, listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import { secondsInDay } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { createPendingRow, createPostedRow, formatFileWithIds } from "./fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const HOLD = createPendingRow("2026-12-31", -5000, "ENEOS", "hold");

const linkCard = (transactions) =>
  linkAccount(backend, user, { institutionId: "rakuten-card", transactions });

async function linkCardWithEditedHold() {
  const card = await linkCard([HOLD]);
  await editRow(user, await findRow(user, {}), { memo: "帰省" });
  return card;
}

describe("settling", () => {
  test.each([
    { id: "hold" },
    { id: "posted" },
    { id: undefined },
    { id: "posted", date: "2027-01-07" },
    { id: "posted", date: "2026-12-30" },
    { id: "posted", amount: -6000 },
    { id: "posted", amount: -4000 },
    { id: "posted", date: "2027-01-02", amount: -5012, description: "ｶ)ﾏﾙﾔﾏｼﾖｳｼﾞ" },
    { id: "hold", amount: -9000 },
  ])("a pending row settles in place as %j", async (changes) => {
    const card = await linkCardWithEditedHold();
    const { id, ...values } = { ...HOLD, ...changes, pending: false };

    await card.syncAgain({ transactions: [{ id, ...values }] });

    expect(await listRows(user)).toMatchObject([{ ...values, memo: "帰省" }]);
  });

  test.each([
    { amount: -6001 },
    { amount: 5000 },
    { date: "2026-12-23" },
    { amount: -4900, description: "ユニクロ" },
  ])("a posted row with %j is another payment", async (changes) => {
    const card = await linkCardWithEditedHold();

    await card.syncAgain({ transactions: [{ ...HOLD, ...changes, id: "other", pending: false }] });

    expect(await listRows(user)).toMatchObject([{ ...changes, memo: "" }]);
  });

  test("a row that settles across a month's end counts in one month", async () => {
    const card = await linkCard([HOLD]);

    await card.syncAgain({ transactions: [createPostedRow("2027-01-01", -5000, "ENEOS", "q")] });

    expect(await getSpending(user, "2026-12")).toMatchObject({ total: 0 });
    expect(await getSpending(user, "2027-01")).toMatchObject({ total: 5000 });
  });

  test("a pending row settles weeks later under its own id", async () => {
    const card = await linkCard([{ ...HOLD, date: "2026-12-05" }]);
    const { id } = await findRow(user, {});

    await card.syncAgain({ transactions: [{ ...HOLD, pending: false }] });

    expect(await listRows(user)).toMatchObject([{ id, pending: false }]);
  });

  test("a pending row settles as the nearest amount", async () => {
    const card = await linkCardWithEditedHold();

    await card.syncAgain({
      transactions: [
        createPostedRow("2026-12-31", -5800, "ENEOS", "far"),
        createPostedRow("2027-01-01", -5050, "ENEOS", "near"),
      ],
    });

    expect(await findRow(user, { memo: "帰省" })).toMatchObject({ externalId: "near" });
  });

  test("one posted row settles only one of two equal pending rows", async () => {
    const secondHold = { ...HOLD, id: "second" };
    const card = await linkCard([HOLD, secondHold]);

    await card.syncAgain({ transactions: [{ ...HOLD, id: "posted", pending: false }, secondHold] });

    expect(await listRows(user)).toMatchObject([{ pending: true }, { pending: false }]);
  });
});

describe("a pending row that arrives after a posted row", () => {
  const POSTED = createPostedRow("2027-01-02", -5012, "ｴﾈｵｽ ｼﾌﾞﾔSS", "posted");

  test.each([
    ["beside it", [HOLD, POSTED]],
    ["alone", [HOLD]],
    ["under the same id", [{ ...HOLD, id: "posted" }]],
    ["beside it under the same id", [{ ...HOLD, id: "posted" }, POSTED]],
  ])("is dropped when it is listed %s", async (_name, transactions) => {
    const card = await linkCard([POSTED]);

    await card.syncAgain({ transactions });

    expect(await listRows(user)).toMatchObject([{ amount: -5012, pending: false }]);
  });

  test("is dropped when it has already settled under other text", async () => {
    const card = await linkCard([HOLD]);
    const postedRow = { ...POSTED, description: "ｶ)ﾏﾙﾔﾏｼﾖｳｼﾞ" };
    await card.syncAgain({ transactions: [postedRow] });

    await card.syncAgain({ transactions: [HOLD, postedRow] });

    expect(await listRows(user)).toHaveLength(1);
  });

  test("is kept when it is a later purchase at the same shop", async () => {
    const card = await linkCard([POSTED]);

    const laterHold = { ...POSTED, id: "later", date: "2027-01-03", pending: true };
    await card.syncAgain({ transactions: [POSTED, laterHold] });

    expect(await listRows(user)).toHaveLength(2);
  });
});

describe("a pending row that is listed beside a posted row of another id", () => {
  const POSTED = createPostedRow("2027-01-01", -5000, "ENEOS", "posted");

  test("is dropped when both are new and agree in merchant and amount", async () => {
    await linkCard([HOLD, POSTED]);

    expect(await listRows(user)).toMatchObject([{ externalId: "posted" }]);
  });

  test("stays a separate payment when it was stored first", async () => {
    const card = await linkCard([HOLD]);

    await card.syncAgain({ transactions: [HOLD, POSTED] });

    expect(await listRows(user)).toMatchObject([{ externalId: "posted" }, { externalId: "hold" }]);
  });
});

describe("a pending row that a sync no longer lists", () => {
  test("leaves the list and the total", async () => {
    const card = await linkCard([HOLD]);

    await card.syncAgain({ transactions: [] });

    expect(await listRows(user)).toEqual([]);
    expect(await getSpending(user, "2026-12")).toMatchObject({ total: 0 });
  });

  test("returns with its edits when it is listed again", async () => {
    const card = await linkCardWithEditedHold();
    await card.syncAgain({ transactions: [] });

    await card.syncAgain({ transactions: [HOLD] });

    expect(await listRows(user)).toMatchObject([{ pending: true, memo: "帰省" }]);
  });

  test("hands its edits to the posted row that was listed beside it", async () => {
    const card = await linkCardWithEditedHold();
    const postedRow = createPostedRow("2027-01-02", -5012, "ENEOS", "posted");
    await card.syncAgain({ transactions: [HOLD, postedRow] });

    await card.syncAgain({ transactions: [postedRow] });

    expect(await listRows(user)).toMatchObject([{ amount: -5012, memo: "帰省" }]);
  });

  test.each([
    [59, "帰省"],
    [61, ""],
  ])("and posts after %i days has the memo %j", async (dayCount, memo) => {
    const card = await linkCardWithEditedHold();
    await card.syncAgain({ transactions: [] });
    await backend.advanceClock(dayCount * secondsInDay);

    await uploadStatement(user, card, formatFileWithIds([{ ...HOLD, id: "q", pending: false }]));

    expect(await listRows(user)).toMatchObject([{ pending: false, memo }]);
  });
});
