import { findBuiltInCategory, foldText, type InstitutionType } from "@tsuzuri/shared";
import { eq, sql } from "drizzle-orm";
import { groupBy } from "../common/collections";
import { definePreparedQuery, type Queryable } from "../common/database";
import { categorizeTransaction } from "./categorizer/categorize";
import { getMerchantKey } from "./categorizer/merchant-key";
import type { CategoryChoice } from "./category-choice";
import { learnedRules, type LearnedRule } from "./tables";

/** Keeps a key within the size of an index entry. */
const MAX_KEY_LENGTH = 300;

/** Matches folded text. */
export const REMITTANCE_WORD = /振込|フリコミ|送金|ソウキン/;

export type LearnedRules = Map<string, LearnedRule[]>;

interface DescribedAmount {
  description: string;
  amount: number;
}

function toRuleKey(scope: "description" | "merchant", text: string): string {
  return `${scope}:${text.slice(0, MAX_KEY_LENGTH)}`;
}

/** Teaches `choice` for the row's exact description, and optionally for its whole merchant. */
export async function learnCategory(
  tx: Queryable,
  userId: string,
  edit: DescribedAmount & { choice: CategoryChoice; includesMerchant: boolean },
): Promise<void> {
  const { description, amount, choice, includesMerchant } = edit;
  const foldedDescription = foldText(description);
  if (foldedDescription === "") return;
  const keys = [toRuleKey("description", foldedDescription)];
  if (includesMerchant) keys.push(toRuleKey("merchant", getMerchantKey(description)));
  await tx
    .insert(learnedRules)
    .values(keys.map((key) => ({ userId, key, description, isInflow: amount > 0, ...choice })))
    .onConflictDoUpdate({
      target: [learnedRules.userId, learnedRules.key, learnedRules.isInflow],
      set: choice,
    });
}

/** A newer dictionary can give a merchant another key than the one that was stored. */
function getCurrentKey({ key, description }: LearnedRule): string {
  return key.startsWith("merchant:") ? toRuleKey("merchant", getMerchantKey(description)) : key;
}

const getRulesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(learnedRules)
    .where(eq(learnedRules.userId, sql.placeholder("userId")))
    .prepare("load_learned_rules"),
);

export async function loadLearnedRules(db: Queryable, userId: string): Promise<LearnedRules> {
  const rules = await getRulesQuery(db).execute({ userId });
  const outdatedRules = rules.filter((rule) => rule.key !== getCurrentKey(rule));
  // A rule that was stored under the current key is the later edit, and replaces an outdated one.
  return new Map([...groupBy(outdatedRules, getCurrentKey), ...groupBy(rules, ({ key }) => key)]);
}

/** Applies the user's rule for the description, or else for the merchant, or else the keywords. */
export function categorizeWithRules(
  rules: LearnedRules,
  row: DescribedAmount & { accountType: InstitutionType },
) {
  const keywordResult = categorizeTransaction(row);
  const foldedDescription = foldText(row.description);
  const candidates = [
    ...(rules.get(toRuleKey("description", foldedDescription)) ?? []),
    ...(rules.get(toRuleKey("merchant", keywordResult.merchantKey)) ?? []),
  ];
  // A refund follows the rule of its purchase, but a salary or a remittance is not a refund.
  const canReverse =
    findBuiltInCategory(keywordResult.categoryId)?.kind === "expense" &&
    !REMITTANCE_WORD.test(foldedDescription);
  const rule =
    candidates.find(({ isInflow }) => isInflow === row.amount > 0) ??
    candidates.find(({ kind }) => canReverse && kind !== "income");
  const isCategoryLearned = rule !== undefined && row.accountType !== "points";
  const { categoryId, subcategoryId } = isCategoryLearned ? rule : keywordResult;
  return {
    autoCategoryId: categoryId,
    autoSubcategoryId: subcategoryId,
    isCategoryLearned,
    merchantKey: keywordResult.merchantKey,
    searchText: foldedDescription,
  };
}
