import {
  categoryIdSchema,
  groupDigits,
  manualEntrySchema,
  parseTypedYen,
  formatDescription,
  type Transaction,
  type TransactionEdit,
} from "@tsuzuri/shared";
import { z } from "zod";
import { amountTextSchema } from "./entry-form";

const { date, description, memo } = manualEntrySchema.shape;

type StatementValues = NonNullable<Transaction["original"]>;

/** The form's fields for the values that a statement also has. */
export function toStatementFields(values: StatementValues) {
  return {
    direction: values.amount > 0 ? ("inflow" as const) : ("outflow" as const),
    amountText: groupDigits(Math.abs(values.amount)),
    date: values.date,
    description: formatDescription(values.description),
  };
}

/** An institution's value can be outside the limits for typed input, and is valid until changed. */
export function createTransactionFormSchema(transaction: Transaction) {
  const stored = toStatementFields(transaction);
  const isValidAmount = (text: string) =>
    text === stored.amountText || amountTextSchema.safeParse(text).success;
  return z.object({
    direction: z.enum(["outflow", "inflow"]),
    amountText: z.string().refine(isValidAmount),
    date,
    description: description.unwrap().or(z.literal(stored.description)),
    categoryId: categoryIdSchema,
    subcategoryId: categoryIdSchema.nullable(),
    memo: memo.unwrap(),
    excluded: z.boolean(),
    applyToSimilar: z.boolean(),
  });
}
export type TransactionFormValues = z.infer<ReturnType<typeof createTransactionFormSchema>>;

export function toFormValues(transaction: Transaction): TransactionFormValues {
  const { categoryId, subcategoryId, memo, excluded } = transaction;
  return {
    ...toStatementFields(transaction),
    categoryId,
    subcategoryId,
    memo,
    excluded,
    applyToSimilar: false,
  };
}

/** Returns only what differs from `transaction`, because the server pins every field it receives. */
export function toTransactionEdit(
  transaction: Transaction,
  values: TransactionFormValues,
): TransactionEdit {
  const stored = toFormValues(transaction);
  const sign = values.direction === "inflow" ? 1 : -1;
  const amount = sign * Number(parseTypedYen(values.amountText));
  const { categoryId, subcategoryId } = values;
  const isCategoryChanged =
    categoryId !== stored.categoryId || subcategoryId !== stored.subcategoryId;
  return {
    ...(amount !== transaction.amount && { amount }),
    ...(values.date !== stored.date && { date: values.date }),
    ...(values.description !== stored.description && { description: values.description.trim() }),
    ...(isCategoryChanged && { categoryId, subcategoryId }),
    ...(values.memo !== stored.memo && { memo: values.memo.trim() }),
    ...(values.excluded !== stored.excluded && { excluded: values.excluded }),
    ...(values.applyToSimilar && { applyToSimilar: true }),
  };
}
