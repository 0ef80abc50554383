import { z } from "zod";
import { ledgerDateSchema, monthSchema } from "../dates";
import { createTextSchema } from "../text";
import {
  manualEntrySchema,
  reviewItemSchema,
  suggestedPairSchema,
  transactionEditSchema,
  transactionSchema,
} from "../transaction-schemas";
import { categoryIdSchema } from "./categories";
import { createListSchema, defineRoute, idParamsSchema, noContent } from "./definition";

export const MAX_SEARCH_LENGTH = 200;
const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

/** Selects the accounts whose rows a list or a total covers. */
export const ledgerScopeSchema = z.object({
  accountId: z.guid().optional(),
  groupId: z.guid().optional(),
});
export type LedgerScope = z.infer<typeof ledgerScopeSchema>;

/** The first visible date, if the plan hides part of the requested period. Otherwise null. */
export const hiddenBeforeSchema = ledgerDateSchema.nullable();

const transactionQuerySchema = ledgerScopeSchema.extend({
  month: monthSchema.optional(),
  subAccountId: z.guid().optional(),
  /** A top-level category. */
  categoryId: categoryIdSchema.optional(),
  /** Searches description and memo, in any kana width or letter case, and the exact amount. */
  q: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

const pairSchema = z.object({
  transactionId: z.guid().toLowerCase(),
  counterpartId: z.guid().toLowerCase(),
});

/** A month or a row that the plan hides entirely is answered with 402 `history_locked`. */
export const transactionRoutes = {
  listTransactions: defineRoute({
    method: "get",
    path: "/transactions",
    summary: "List transactions, newest first",
    access: "user",
    query: transactionQuerySchema,
    responses: {
      200: createListSchema(transactionSchema).extend({ hiddenBefore: hiddenBeforeSchema }),
    },
  }),
  createTransaction: defineRoute({
    method: "post",
    path: "/transactions",
    summary: "Add a manual entry. The same id again is 200 and adds nothing",
    access: "user",
    body: manualEntrySchema,
    responses: { 200: transactionSchema, 201: transactionSchema },
  }),
  getTransaction: defineRoute({
    method: "get",
    path: "/transactions/:id",
    summary: "Get one transaction",
    access: "user",
    params: idParamsSchema,
    responses: { 200: transactionSchema },
  }),
  updateTransaction: defineRoute({
    method: "patch",
    path: "/transactions/:id",
    summary: "Edit a transaction. A category edit is learned for later rows",
    access: "user",
    params: idParamsSchema,
    body: transactionEditSchema,
    responses: {
      /** After `applyToSimilar`, `similarCount` is how many rows `applyToPast` would change. */
      200: transactionSchema.extend({ similarCount: z.int().optional() }),
    },
  }),
  deleteTransaction: defineRoute({
    method: "delete",
    path: "/transactions/:id",
    summary: "Delete a manual or receipt entry. A synced row can only be excluded",
    access: "user",
    params: idParamsSchema,
    responses: noContent,
  }),
  listReviewItems: defineRoute({
    method: "get",
    path: "/review/merchants",
    summary: "List the merchants with the most uncategorised rows. `total` counts all of them",
    access: "user",
    responses: { 200: createListSchema(reviewItemSchema).extend({ total: z.int() }) },
  }),
  listSuggestedPairs: defineRoute({
    method: "get",
    path: "/review/pairs",
    summary: "List the newest possible transfers and duplicates. `total` counts all of them",
    access: "user",
    responses: { 200: createListSchema(suggestedPairSchema).extend({ total: z.int() }) },
  }),
  confirmPair: defineRoute({
    method: "post",
    path: "/review/pairs/confirm",
    summary: "Confirm a suggested pair",
    access: "user",
    body: pairSchema,
    responses: noContent,
  }),
  dismissPair: defineRoute({
    method: "post",
    path: "/review/pairs/dismiss",
    summary: "Dismiss a suggested pair, which is then never suggested again",
    access: "user",
    body: pairSchema,
    responses: noContent,
  }),
};
