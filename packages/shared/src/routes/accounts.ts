import { z } from "zod";
import {
  accountNameSchema,
  accountTotalsSchema,
  balancePointSchema,
  linkedAccountSchema,
  loginUseSchema,
  typedBalanceSchema,
  uploadResultSchema,
  uploadSchema,
} from "../account-schemas";
import { bankLoginSchema } from "../bank-login";
import { FREE_LINK_LIMIT } from "../plan";
import { MAX_STATEMENT_BYTES } from "../statement-codes";
import {
  createListSchema,
  defineRoute,
  idParamsSchema,
  noContent,
  offsetCursorQuerySchema,
  uploadBodySchema,
} from "./definition";
import { institutionIdSchema } from "./institutions";

const newAccountSchema = bankLoginSchema
  .partial()
  .extend({ institutionId: institutionIdSchema })
  .refine(
    ({ loginId, password }) => (loginId === undefined) === (password === undefined),
    "Expected both loginId and password, or neither",
  );

export const accountRoutes = {
  listAccounts: defineRoute({
    method: "get",
    path: "/accounts",
    summary: "List every linked account, oldest first, with the totals and the plan's link limit",
    access: "user",
    responses: {
      200: createListSchema(linkedAccountSchema).extend({
        totals: accountTotalsSchema,
        linkLimit: z.int().nullable(),
      }),
    },
  }),
  createAccount: defineRoute({
    method: "post",
    path: "/accounts",
    summary:
      "Link a login and queue its first sync, or add a file account. " +
      "409 login_already_linked names the existing link in details.accountId",
    access: "user",
    body: newAccountSchema,
    responses: { 201: linkedAccountSchema },
  }),
  chooseActiveAccounts: defineRoute({
    method: "put",
    path: "/accounts/active",
    summary: "Choose the links that stay active on the free plan",
    access: "user",
    body: z.object({ accountIds: z.array(z.guid()).max(FREE_LINK_LIMIT) }),
    responses: noContent,
  }),
  getAccount: defineRoute({
    method: "get",
    path: "/accounts/:id",
    summary: "Get one linked account",
    access: "user",
    params: idParamsSchema,
    responses: { 200: linkedAccountSchema },
  }),
  renameAccount: defineRoute({
    method: "patch",
    path: "/accounts/:id",
    summary: "Rename an account",
    access: "user",
    params: idParamsSchema,
    body: z.object({ displayName: accountNameSchema }),
    responses: { 200: linkedAccountSchema },
  }),
  deleteAccount: defineRoute({
    method: "delete",
    path: "/accounts/:id",
    summary: "Delete a link with its stored login, balances and transactions",
    access: "user",
    params: idParamsSchema,
    responses: noContent,
  }),
  syncAccount: defineRoute({
    method: "post",
    path: "/accounts/:id/sync",
    summary:
      "Queue a sync, at most once in five minutes. " +
      "A password that was rejected, or may have been, is not sent again",
    access: "user",
    params: idParamsSchema,
    responses: { 202: linkedAccountSchema },
  }),
  retryAccount: defineRoute({
    method: "post",
    path: "/accounts/:id/retry",
    summary: "Confirm that the cause of needs_action is resolved, and queue a sync",
    access: "user",
    params: idParamsSchema,
    responses: { 202: linkedAccountSchema },
  }),
  setCredentials: defineRoute({
    method: "put",
    path: "/accounts/:id/credentials",
    summary: "Replace the stored login, or give a file account one, and queue a sync",
    access: "user",
    params: idParamsSchema,
    body: bankLoginSchema,
    responses: { 200: linkedAccountSchema },
  }),
  removeCredentials: defineRoute({
    method: "delete",
    path: "/accounts/:id/credentials",
    summary: "Destroy the stored login and keep the history as a file account",
    access: "user",
    params: idParamsSchema,
    responses: { 200: linkedAccountSchema },
  }),
  listLoginUses: defineRoute({
    method: "get",
    path: "/accounts/:id/login-uses",
    summary: "List when the stored login was used, why and with what outcome, newest first",
    access: "user",
    params: idParamsSchema,
    query: offsetCursorQuerySchema,
    responses: { 200: createListSchema(loginUseSchema) },
  }),
  listBalances: defineRoute({
    method: "get",
    path: "/accounts/:id/balances",
    summary: "List the account's end-of-day balances within the plan's history, oldest first",
    access: "user",
    params: idParamsSchema,
    responses: {
      200: createListSchema(balancePointSchema).extend({ hasHiddenHistory: z.boolean() }),
    },
  }),
  setBalance: defineRoute({
    method: "put",
    path: "/accounts/:id/balance",
    summary: "Store a typed balance for today, by default for the first sub-account",
    access: "user",
    params: idParamsSchema,
    body: z.object({ balance: typedBalanceSchema, subAccountId: z.guid().optional() }),
    responses: { 200: linkedAccountSchema },
  }),
  uploadStatement: defineRoute({
    method: "post",
    path: "/accounts/:id/statements",
    summary: "Read a statement file and store its rows and balances",
    access: "user",
    params: idParamsSchema,
    query: z.object({ subAccountId: z.guid().optional() }),
    body: uploadBodySchema,
    maxUploadBytes: MAX_STATEMENT_BYTES,
    responses: { 200: uploadResultSchema },
  }),
  listUploads: defineRoute({
    method: "get",
    path: "/accounts/:id/statements",
    summary: "List the account's uploads, newest first",
    access: "user",
    params: idParamsSchema,
    query: offsetCursorQuerySchema,
    responses: { 200: createListSchema(uploadSchema) },
  }),
  undoUpload: defineRoute({
    method: "delete",
    path: "/accounts/:id/statements/:uploadId",
    summary: "Undo an upload, removing the rows and balances that it added",
    access: "user",
    params: idParamsSchema.extend({ uploadId: z.guid() }),
    responses: noContent,
  }),
};
