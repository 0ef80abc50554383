import {
  entryAmountSchema,
  formatYen,
  manualEntrySchema,
  MAX_ENTRY_YEN,
  parseTypedYen,
} from "@tsuzuri/shared";
import { z } from "zod";
import type { Entry } from "@/store/entry-queue";

/** One digit over the limit can be typed, so that the user is told about the limit. */
const MAX_DIGIT_COUNT = String(MAX_ENTRY_YEN).length + 1;

const { date, categoryId, description } = manualEntrySchema.shape;

export const amountTextSchema = z
  .string()
  .transform(parseTypedYen)
  .pipe(entryAmountSchema.positive());

export const entryFormSchema = z
  .object({
    direction: z.enum(["outflow", "inflow"]),
    amount: amountTextSchema,
    date,
    categoryId,
    description: description.unwrap().trim(),
  })
  .transform(({ direction, amount, ...fields }) => ({
    ...fields,
    amount: direction === "inflow" ? amount : -amount,
  }));

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryFields = z.output<typeof entryFormSchema>;

export function toEntryFormValues({
  amount,
  date,
  categoryId,
  description,
}: Entry): EntryFormValues {
  return {
    direction: amount > 0 ? "inflow" : "outflow",
    amount: formatYen(Math.abs(amount)),
    date,
    categoryId,
    description,
  };
}

/** Formats the amount after each key or paste. Text that is not an amount is left for validation. */
export function formatAmountText(text: string): string {
  if (text === "¥") return "";
  const amount = parseTypedYen(text);
  if (amount === null || amount < 0) return text;
  return formatYen(Number(String(amount).slice(0, MAX_DIGIT_COUNT)));
}
