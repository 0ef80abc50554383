import { z } from "zod";
import { ledgerDateSchema, monthSchema } from "../dates";
import { institutionTypeSchema } from "../institution-types";
import { createListSchema, defineRoute } from "./definition";
import { hiddenBeforeSchema, ledgerScopeSchema } from "./transactions";

const MAX_MONTH_COUNT = 120;

const monthCountSchema = z.coerce.number<number>().int().min(1).max(MAX_MONTH_COUNT);
const spendingQuerySchema = ledgerScopeSchema.extend({ month: monthSchema.optional() });

const spendingSchema = z.object({
  month: monthSchema,
  /** Outflows less refunds, so spending is positive. */
  total: z.int(),
  income: z.int(),
  /** Top-level expense categories, largest first. */
  categories: z.array(z.object({ categoryId: z.string(), total: z.int() })),
  /** Cash taken out of accounts. It is a transfer, so it is not part of `total`. */
  cashWithdrawn: z.int(),
  /** The part of `total` that comes from manual and receipt entries. */
  cashRecorded: z.int(),
  hiddenBefore: hiddenBeforeSchema,
});
export type Spending = z.infer<typeof spendingSchema>;

const monthTotalSchema = spendingSchema.pick({ month: true, total: true, income: true });
export type MonthTotal = z.infer<typeof monthTotalSchema>;

const assetPointSchema = z.object({
  date: ledgerDateSchema,
  /** The sum of the positive balances. */
  assets: z.int(),
  /** The sum of the negative balances. */
  debt: z.int(),
  /** Null on the free plan. A type without assets is absent. */
  assetsByType: z.partialRecord(institutionTypeSchema, z.int()).nullable(),
});
export type AssetPoint = z.infer<typeof assetPointSchema>;

const assetHistorySchema = z.object({
  /** Oldest first, ending today. Empty if no account has a balance. */
  points: z.array(assetPointSchema),
  unknownBalanceCount: z.int(),
  hiddenBefore: hiddenBeforeSchema,
});
export type AssetHistory = z.infer<typeof assetHistorySchema>;

const assetHistoryQuerySchema = ledgerScopeSchema.pick({ groupId: true }).extend({
  /** All of the history if absent. */
  monthCount: monthCountSchema.optional(),
});
export type AssetHistoryQuery = z.infer<typeof assetHistoryQuerySchema>;

export const insightRoutes = {
  getSpending: defineRoute({
    method: "get",
    path: "/insights/spending",
    summary: "Get a month's spending by category, and its income. The default is this month",
    access: "user",
    query: spendingQuerySchema,
    responses: { 200: spendingSchema },
  }),
  listMonthTotals: defineRoute({
    method: "get",
    path: "/insights/months",
    summary: "List the totals of `monthCount` months ending in `month`, without hidden months",
    access: "user",
    query: spendingQuerySchema.extend({ monthCount: monthCountSchema.default(12) }),
    responses: {
      200: createListSchema(monthTotalSchema).extend({ hiddenBefore: hiddenBeforeSchema }),
    },
  }),
  getAssetHistory: defineRoute({
    method: "get",
    path: "/insights/assets",
    summary: "Get assets and debt over time. Premium adds the assets of each institution type",
    access: "user",
    query: assetHistoryQuerySchema,
    responses: { 200: assetHistorySchema },
  }),
};
