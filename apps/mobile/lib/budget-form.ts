import { budgetAmountSchema, groupDigits, parseTypedYen } from "@tsuzuri/shared";
import { z } from "zod";

/** A blank field means no budget. */
export const typedBudgetSchema = z.union([
  z
    .string()
    .trim()
    .length(0)
    .transform(() => null),
  z.string().transform(parseTypedYen).pipe(budgetAmountSchema),
]);

export function formatBudgetInput(amount: number | undefined): string {
  return amount === undefined ? "" : groupDigits(amount);
}
