import { z } from "zod";
import { BUILT_IN_CATEGORIES } from "../categories";
import { monthSchema } from "../dates";
import { ageBandSchema, householdSizeSchema, incomeBandSchema, regionSchema } from "../profile";
import { createTextSchema } from "../text";
import { categoryIdSchema, MAX_USER_CATEGORIES } from "./categories";
import { createListSchema, defineRoute } from "./definition";

export const MAX_BUDGET_YEN = 99_999_999;
const MAX_REGION_LENGTH = 100;

export const budgetAmountSchema = z.int().min(0).max(MAX_BUDGET_YEN);

const budgetSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  /** The month for which the amount was set. It applies to later months until it is changed. */
  month: monthSchema,
  categoryId: categoryIdSchema,
  amount: budgetAmountSchema,
});
export type Budget = z.infer<typeof budgetSchema>;

const budgetChangeSchema = z.object({
  /** A top-level expense category. */
  categoryId: categoryIdSchema,
  /** Null removes the category's budget from this month on. */
  amount: budgetAmountSchema.nullable(),
});
export type BudgetChange = z.infer<typeof budgetChangeSchema>;

const budgetChangesSchema = z
  .array(budgetChangeSchema)
  .max(BUILT_IN_CATEGORIES.length + MAX_USER_CATEGORIES)
  .refine(
    (changes) => new Set(changes.map(({ categoryId }) => categoryId)).size === changes.length,
    "Each categoryId may appear once",
  );

/** The households that an average describes. Null means any income band, or any region. */
const peerGroupSchema = z.object({
  householdSize: householdSizeSchema,
  ageBand: ageBandSchema,
  incomeBand: incomeBandSchema.nullable(),
  region: regionSchema.nullable(),
});
export type PeerGroup = z.infer<typeof peerGroupSchema>;

const suggestionQuerySchema = z.object({
  householdSize: z.coerce.number<number>().pipe(householdSizeSchema),
  ageBand: ageBandSchema,
  incomeBand: incomeBandSchema.optional(),
  /** A value outside `regionSchema` has no match, and is dropped like any other without one. */
  region: createTextSchema(MAX_REGION_LENGTH).optional(),
});
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

const budgetSuggestionSchema = createListSchema(
  z.object({ categoryId: categoryIdSchema, amount: budgetAmountSchema }),
).extend({ peerGroup: peerGroupSchema });
export type BudgetSuggestion = z.infer<typeof budgetSuggestionSchema>;

export const budgetRoutes = {
  listBudgets: defineRoute({
    method: "get",
    path: "/budgets",
    summary: "List the budgets that apply in a month. The default is this month",
    access: "user",
    query: z.object({ month: monthSchema.optional() }),
    responses: { 200: createListSchema(budgetSchema) },
  }),
  updateBudgets: defineRoute({
    method: "patch",
    path: "/budgets",
    summary: "Set or remove the listed categories' budgets, from a month until their next change",
    access: "user",
    body: z.object({ month: monthSchema, items: budgetChangesSchema }),
    responses: { 200: createListSchema(budgetSchema) },
  }),
  suggestBudgets: defineRoute({
    method: "get",
    path: "/budgets/suggest",
    summary: "Estimate the monthly spending of similar households, to the nearest 100 yen",
    access: "user",
    query: suggestionQuerySchema,
    responses: { 200: budgetSuggestionSchema },
  }),
};
