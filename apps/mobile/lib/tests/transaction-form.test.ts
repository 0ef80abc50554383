import { expect, test } from "vitest";
import { createTransactionFormSchema, toFormValues, toTransactionEdit } from "../transaction-form";

const TRANSACTION = {
  date: "2027-01-05",
  amount: -2000,
  description: "ﾛ-ｿﾝ",
  categoryId: "food",
  subcategoryId: "food.convenience",
  memo: "",
  excluded: false,
};

const buildEdit = (changes) =>
  toTransactionEdit(TRANSACTION, { ...toFormValues(TRANSACTION), ...changes });

function isValidForm(transaction, changes) {
  return createTransactionFormSchema(transaction).safeParse({
    ...toFormValues(transaction),
    ...changes,
  }).success;
}

test("an edit holds only the changed field", () => {
  expect(buildEdit({ memo: "Stamps" })).toEqual({ memo: "Stamps" });
});

test("the same amount in another spelling is not a change", () => {
  expect(buildEdit({ amountText: "２０００円" })).toEqual({});
});

test("the direction gives the amount its sign", () => {
  expect(buildEdit({ direction: "inflow" })).toEqual({ amount: 2000 });
});

test("a subcategory change is sent with its category", () => {
  expect(buildEdit({ subcategoryId: null })).toEqual({ categoryId: "food", subcategoryId: null });
});

test.each(["", "0", "-5", "1.5", "100,000,000", "abc"])(
  "the amount %j is refused",
  (amountText) => {
    expect(isValidForm(TRANSACTION, { amountText })).toBe(false);
  },
);

test.each([
  ["an amount of 0", { amount: 0 }],
  ["an amount over the entry limit", { amount: -120_000_000 }],
  ["a description over the entry limit", { description: "ア".repeat(300) }],
])("a statement row with %s can take a memo", (_name, values) => {
  expect(isValidForm({ ...TRANSACTION, ...values }, { memo: "House" })).toBe(true);
});
