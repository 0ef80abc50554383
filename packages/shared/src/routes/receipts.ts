import { z } from "zod";
import { ledgerDateSchema } from "../dates";
import { createTextSchema } from "../text";
import {
  manualEntrySchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_ENTRY_YEN,
  transactionSchema,
} from "../transaction-schemas";
import { defineRoute, idParamsSchema } from "./definition";

export const MAX_RECEIPT_LINE_COUNT = 200;
export const MAX_RECEIPT_LINE_NAME_LENGTH = 60;

export const receiptLineSchema = z.object({
  name: createTextSchema(MAX_RECEIPT_LINE_NAME_LENGTH).trim().min(1),
  /** The price as printed. Negative for a discount. */
  amount: z.int().min(-MAX_ENTRY_YEN).max(MAX_ENTRY_YEN),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

const receiptContentSchema = z.object({
  lines: z.array(receiptLineSchema).max(MAX_RECEIPT_LINE_COUNT),
  ocrConfidence: z.number().min(0).max(1),
});

const receiptSchema = receiptContentSchema.extend({
  id: z.string(),
  userId: z.uuid(),
  /** Relative to the app's documents on the phone that took the photo. It is never uploaded. */
  imageUri: z.string(),
  storeName: z.string(),
  total: z.int(),
  date: ledgerDateSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export function getReceiptImageDirectory(userId: string): string {
  return `receipts/${userId}`;
}

export function getReceiptImageUri(userId: string, receiptId: string): string {
  return `${getReceiptImageDirectory(userId)}/${receiptId}.jpg`;
}

export const receiptRoutes = {
  createReceipt: defineRoute({
    method: "post",
    path: "/receipts",
    summary: "Add an entry with its receipt. The same id again is 200 and adds nothing",
    access: "user",
    body: manualEntrySchema.extend({ receipt: receiptContentSchema }),
    responses: { 200: transactionSchema, 201: transactionSchema },
  }),
  suggestReceiptCategory: defineRoute({
    method: "post",
    path: "/receipts/category-suggestion",
    summary: "Suggest a category for a receipt, or null if nothing is recognised. Stores nothing",
    access: "user",
    body: receiptContentSchema
      .pick({ lines: true })
      .extend({ storeName: createTextSchema(MAX_DESCRIPTION_LENGTH) }),
    responses: { 200: z.object({ categoryId: z.string().nullable() }) },
  }),
  getReceipt: defineRoute({
    method: "get",
    path: "/receipts/:id",
    summary: "Get a receipt as it was confirmed",
    access: "user",
    params: idParamsSchema,
    responses: { 200: receiptSchema },
  }),
};
