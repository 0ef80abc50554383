import { z } from "zod";
import { monthSchema } from "../dates";
import { defineRoute } from "./definition";
import { hiddenBeforeSchema, ledgerScopeSchema } from "./transactions";

const spendingSchema = z.object({
  month: monthSchema,
  /** Outflows less refunds, so spending is positive. */
  total: z.int(),
  income: z.int(),
  /** Top-level expense categories, largest first. */
  categories: z.array(z.object({ categoryId: z.string(), total: z.int() })),
  hiddenBefore: hiddenBeforeSchema,
});
export type Spending = z.infer<typeof spendingSchema>;

export const insightRoutes = {
  getSpending: defineRoute({
    method: "get",
    path: "/insights/spending",
    summary: "Get a month's spending by category, and its income. The default is this month",
    access: "user",
    query: ledgerScopeSchema.extend({ month: monthSchema.optional() }),
    responses: { 200: spendingSchema },
  }),
};
