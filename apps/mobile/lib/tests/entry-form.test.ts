import { expect, test } from "vitest";
import {
  amountTextSchema,
  entryFormSchema,
  formatAmountText,
  toEntryFormValues,
} from "../entry-form";

test.each([
  ["1", "¥1"],
  ["00", "¥0"],
  ["¥05", "¥5"],
  ["¥1,2000", "¥12,000"],
  ["１，２００円", "¥1,200"],
  ["¥999,999,9991", "¥999,999,999"],
  ["¥", ""],
  ["12.5", "12.5"],
])("formats the typed amount %j as %j", (text, expectedText) => {
  expect(formatAmountText(text)).toBe(expectedText);
});

test.each(["", "¥0", "-5", "12.5", "¥100,000,000"])("rejects the amount %j", (text) => {
  expect(amountTextSchema.safeParse(text).success).toBe(false);
});

test.each([-99_999_999, -1, 1200])("an entry of %i yen round-trips through the form", (amount) => {
  const fields = { amount, date: "2027-01-07", categoryId: "food", description: "パン" };

  expect(entryFormSchema.parse(toEntryFormValues({ id: "entry-id", ...fields }))).toEqual(fields);
});
