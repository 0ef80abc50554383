import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, findRow, getSpending, listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";
import { createPostedRow } from "./fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

let account;
beforeEach(async () => {
  account = await createFileAccount(user);
});

/** Each call needs its own amount, by which the row is found. */
async function uploadRow(description, amount) {
  await uploadStatement(user, account, [createPostedRow("2027-01-05", amount, description)]);
  return findRow(user, { amount });
}

const createCategory = (body) => user.api.createCategory({ body });
const deleteCategory = ({ id }) => user.api.deleteCategory({ params: { id } });

describe("a category edit", () => {
  test("wins over a keyword for the same description", async () => {
    await editRow(user, await uploadRow("ローソン 渋谷店", -100), { categoryId: "daily_goods" });

    expect(await uploadRow("ローソン 渋谷店", -200)).toMatchObject({ categoryId: "daily_goods" });
  });

  test("leaves the merchant's other branches alone", async () => {
    await editRow(user, await uploadRow("ローソン 渋谷店", -100), { categoryId: "daily_goods" });

    expect(await uploadRow("ローソン 新宿店", -200)).toMatchObject({ categoryId: "food" });
  });

  test("teaches no other user", async () => {
    await editRow(user, await uploadRow("ローソン", -100), { categoryId: "daily_goods" });
    user = await signUpUser(backend);
    account = await createFileAccount(user);

    expect(await uploadRow("ローソン", -200)).toMatchObject({ categoryId: "food" });
  });

  test("also files the shop's refunds", async () => {
    await editRow(user, await uploadRow("ホシノヤ", -100), { categoryId: "hobby" });

    expect(await uploadRow("ホシノヤ", 50)).toMatchObject({ categoryId: "hobby", kind: "expense" });
  });

  test("never turns a payment into income", async () => {
    await editRow(user, await uploadRow("振込 スズキ ケン", 100), { categoryId: "other_income" });

    expect(await uploadRow("振込 スズキ ケン", -200)).toMatchObject({ kind: "expense" });
  });
});

describe("apply to similar", () => {
  const EDIT = { categoryId: "social", applyToSimilar: true };

  test.each([
    ["ミナトノ 渋谷店", "ミナトノ 新宿店"],
    ["ミナトノ 102938", "ﾐﾅﾄﾉ 564738"],
    ["ミナトノ 11月分", "ミナトノ 12月分"],
  ])("on %s teaches %s", async (editedText, laterText) => {
    await editRow(user, await uploadRow(editedText, -100), EDIT);

    expect(await uploadRow(laterText, -200)).toMatchObject({ categoryId: "social" });
  });

  test("counts past rows without changing them", async () => {
    await uploadRow("ローソン 新宿店", -100);

    const result = await editRow(user, await uploadRow("ローソン 渋谷店", -200), EDIT);

    expect(result.similarCount).toBe(1);
    expect(await findRow(user, { amount: -100 })).toMatchObject({ categoryId: "food" });
  });

  test("does not count another merchant whose name has the same long prefix", async () => {
    await uploadRow("ミナトノホシゾラカンサツケンキユウカイヌヌヌ", -100);
    const row = await uploadRow("ミナトノホシゾラカンサツケンキユウカイネネネ", -200);

    expect(await editRow(user, row, EDIT)).toMatchObject({ similarCount: 0 });
  });

  test("changes only unedited past rows when asked to", async () => {
    await uploadRow("ローソン 新宿店", -100);
    await editRow(user, await uploadRow("ローソン 池袋店", -200), { categoryId: "hobby" });
    const row = await editRow(user, await uploadRow("ローソン 渋谷店", -300), EDIT);

    await editRow(user, row, { applyToPast: true });

    const categoryIds = (await listRows(user)).map(({ categoryId }) => categoryId);
    expect(categoryIds).toEqual(["social", "hobby", "social"]);
  });
});

describe("the review list", () => {
  beforeEach(async () => {
    await uploadRow("ミナトノ 渋谷店", -100);
    await uploadRow("ミナトノ 新宿店", -200);
    await uploadRow("ヌヌヌ", -5000);
    await uploadRow("ローソン", -400);
  });

  test("groups uncategorised rows by merchant, most rows first", async () => {
    expect((await user.api.listReviewItems()).items).toMatchObject([
      { count: 2, total: -300 },
      { count: 1, total: -5000 },
    ]);
  });

  test("loses a merchant after one edit", async () => {
    const { items } = await user.api.listReviewItems();

    await editRow(user, items[0].latest, { categoryId: "food", applyToPast: true });

    expect(await user.api.listReviewItems()).toMatchObject({ items: [{ total: -5000 }], total: 1 });
  });
});

describe("a user-defined category", () => {
  test("is listed under its new name", async () => {
    const { id } = await createCategory({ name: "ペット" });

    await user.api.renameCategory({ params: { id }, body: { name: "猫" } });

    expect((await user.api.listCategories()).items.at(-1)).toMatchObject({ id, name: "猫" });
  });

  test("is totalled by its kind", async () => {
    const pets = await createCategory({ name: "ペット" });
    const sideJob = await createCategory({ name: "副業", kind: "income" });
    await addEntry(user, { categoryId: pets.id, amount: -700 });
    await addEntry(user, { categoryId: sideJob.id, amount: 9000 });

    expect(await getSpending(user)).toMatchObject({ total: 700, income: 9000 });
  });

  test("cannot take a sibling's name", async () => {
    await createCategory({ name: "Pets" });

    await expect(createCategory({ name: " ｐｅｔｓ " })).rejects.toMatchObject({ status: 409 });
  });

  test("cannot be used or deleted by another user", async () => {
    const category = await createCategory({ name: "ペット" });
    user = await signUpUser(backend);

    await expect(addEntry(user, { categoryId: category.id })).rejects.toMatchObject({
      status: 404,
    });
    await expect(deleteCategory(category)).rejects.toMatchObject({ status: 404 });
  });

  test("returns its rows to the keywords when it is deleted", async () => {
    const category = await createCategory({ name: "おやつ" });
    await editRow(user, await uploadRow("ローソン", -100), { categoryId: category.id });
    await uploadRow("ローソン", -200);

    await deleteCategory(category);
    await uploadRow("ローソン", -300);

    expect((await getSpending(user)).categories).toEqual([{ categoryId: "food", total: 600 }]);
  });

  test("returns a time deposit's rows to own transfer when it is deleted", async () => {
    const category = await createCategory({ name: "おやつ" });
    await editRow(user, await uploadRow("新規", 100), { categoryId: category.id });
    const transactions = [createPostedRow("2027-01-05", 100_000, "新規")];
    await linkAccount(backend, user, {
      subAccounts: [{ name: "定期預金", kind: "time_deposit", transactions }],
    });

    await deleteCategory(category);

    expect(await findRow(user, { amount: 100_000 })).toMatchObject({ categoryId: "own_transfer" });
  });

  test("leaves rows that learned it in the parent when it is a deleted subcategory", async () => {
    const subcategory = await createCategory({ name: "おやつ", parentId: "food" });
    await editRow(user, await uploadRow("ローソン", -100), { subcategoryId: subcategory.id });
    const { id } = await uploadRow("ローソン", -200);

    await deleteCategory(subcategory);

    expect(await findRow(user, { id })).toMatchObject({ categoryId: "food", subcategoryId: null });
  });

  test("leaves its rows in the parent when it is a deleted subcategory", async () => {
    const subcategory = await createCategory({ name: "おやつ", parentId: "food" });
    await addEntry(user, { subcategoryId: subcategory.id });

    await deleteCategory(subcategory);

    expect(await listRows(user)).toMatchObject([{ categoryId: "food", subcategoryId: null }]);
  });
});
