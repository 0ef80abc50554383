import { categoryIdSchema, ledgerScopeSchema, monthSchema } from "@tsuzuri/shared";
import { z } from "zod";

/** The route parameters of the Transactions tab. A malformed value from a link is ignored. */
export const ledgerFiltersSchema = z.object({
  month: monthSchema.optional().catch(undefined),
  accountId: ledgerScopeSchema.shape.accountId.catch(undefined),
  categoryId: categoryIdSchema.optional().catch(undefined),
  groupId: ledgerScopeSchema.shape.groupId.catch(undefined),
});
export type LedgerFilters = z.infer<typeof ledgerFiltersSchema>;

/** Removes every filter but the month. */
export const CLEARED_FILTERS: LedgerFilters = {
  accountId: undefined,
  categoryId: undefined,
  groupId: undefined,
};

export function hasActiveFilter({ accountId, categoryId, groupId }: LedgerFilters): boolean {
  return [accountId, categoryId, groupId].some((id) => id !== undefined);
}
