import {
  groupDigits,
  manualEntrySchema,
  parseTypedYen,
  receiptLineSchema,
  type ParsedReceipt,
} from "@tsuzuri/shared";
import { z } from "zod";
import { amountTextSchema } from "./entry-form";

const { date, categoryId, description } = manualEntrySchema.shape;

const lineTextSchema = z.object({ name: z.string().trim(), amount: z.string().trim() });
const completeLineSchema = receiptLineSchema.extend({
  amount: z.string().transform(parseTypedYen).pipe(receiptLineSchema.shape.amount),
});
/** A blank line becomes null, which keeps the indexes of the other lines' errors. */
const lineSchema = lineTextSchema
  .transform((line) => (line.name === "" && line.amount === "" ? null : line))
  .pipe(completeLineSchema.nullable());

export const receiptFormSchema = z.object({
  total: amountTextSchema,
  isRefund: z.boolean(),
  storeName: description.unwrap().trim(),
  date,
  /** Null until the user chooses one, which leaves the suggestion in effect. */
  categoryId: categoryId.nullable(),
  lines: z.array(lineSchema).transform((lines) => lines.filter((line) => line !== null)),
});

export type ReceiptFormValues = z.input<typeof receiptFormSchema>;
export type ReceiptFields = z.output<typeof receiptFormSchema>;

export function toReceiptFormValues(receipt: ParsedReceipt, today: string): ReceiptFormValues {
  return {
    total: receipt.total === null ? "" : groupDigits(receipt.total),
    isRefund: receipt.isRefund,
    storeName: receipt.storeName ?? "",
    date: receipt.date ?? today,
    categoryId: null,
    lines: receipt.lines.map(({ name, amount }) => ({ name, amount: groupDigits(amount) })),
  };
}
