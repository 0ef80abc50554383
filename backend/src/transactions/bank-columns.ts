import type { InstitutionType, SubAccountKind } from "@tsuzuri/shared";
import { categorizeWithRules, type LearnedRules } from "../categories/learning";
import { memoize } from "../common/collections";
import type { StatementRow } from "../statements/statement";

/** Creates the function that derives the category and the search keys of one sub-account's rows. */
export function createRowCategorizer(
  rules: LearnedRules,
  { accountType, kind }: { accountType: InstitutionType; kind: SubAccountKind },
) {
  function categorize(description: string, amount: number) {
    const derived = categorizeWithRules(rules, { description, amount, accountType });
    // A loan's repayments count where they are paid from, and a time deposit earns only interest.
    const isOwnTransfer =
      kind === "loan" || (kind === "time_deposit" && derived.autoCategoryId === "uncategorised");
    if (!isOwnTransfer) return derived;
    return { ...derived, autoCategoryId: "own_transfer", autoSubcategoryId: null };
  }
  const categorizeInflow = memoize((description: string) => categorize(description, 1));
  const categorizeOutflow = memoize((description: string) => categorize(description, -1));
  return ({ description, amount }: { description: string; amount: number }) =>
    amount > 0 ? categorizeInflow(description) : categorizeOutflow(description);
}

export function toBankColumns(row: StatementRow) {
  return {
    rawId: row.rawId,
    originalDate: row.date,
    originalAmount: row.amount,
    originalDescription: row.description,
    pending: row.pending,
  };
}
