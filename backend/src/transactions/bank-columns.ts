import type { InstitutionType, SubAccountKind } from "@tsuzuri/shared";
import { categorizeWithRules, type LearnedRules } from "../categories/learning";
import { memoize } from "../common/collections";
import type { StatementRow } from "../statements/statement";

interface RowOrigin {
  accountType: InstitutionType;
  kind: SubAccountKind;
}

/** Derives a synced row's category and search keys. */
export function categorizeRow(
  rules: LearnedRules,
  row: RowOrigin & { description: string; amount: number },
) {
  const derived = categorizeWithRules(rules, row);
  // A loan's repayments count where they are paid from, and a time deposit earns only interest.
  const isOwnTransfer =
    row.kind === "loan" ||
    (row.kind === "time_deposit" && derived.autoCategoryId === "uncategorised");
  if (!isOwnTransfer) return derived;
  return { ...derived, autoCategoryId: "own_transfer", autoSubcategoryId: null };
}

/** Returns a memoised `categorizeRow` for the rows of one sub-account. */
export function createRowCategorizer(rules: LearnedRules, { accountType, kind }: RowOrigin) {
  const categorize = (description: string, amount: number) =>
    categorizeRow(rules, { description, amount, accountType, kind });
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
