import { type BuiltInCategoryId, findBuiltInCategory, type InstitutionType } from "@tsuzuri/shared";
import type { DescriptionScan } from "./description-scan";
import {
  type AccountScope,
  type Categorization,
  type Direction,
  type Keyword,
  UNCATEGORISED,
} from "./keyword";
import { isPayeeMatch, isPossiblyPerson, selectMatch } from "./match-selection";
import { findTruncatedName, findTruncatedWord } from "./truncation";

export const OWN_TRANSFER: Categorization = { categoryId: "own_transfer", subcategoryId: null };
const OTHER_INCOME: Categorization = { categoryId: "other_income", subcategoryId: null };
const PAYOUT: Categorization = {
  categoryId: "other_income",
  subcategoryId: "other_income.refunds",
};
const TRADE: Categorization = { categoryId: "investment", subcategoryId: "investment.securities" };

const SCOPES_BY_ACCOUNT_TYPE: Record<InstitutionType, AccountScope> = {
  bank: "bank",
  securities: "securities",
  credit_card: "card",
  debit_card: "card",
  mobile: "card",
  other: "card",
  emoney: "emoney",
  points: "emoney",
};

/** Money from an insurer or a tax office is a payout, not a returned purchase. */
const PAYOUT_CATEGORY_IDS = new Set<BuiltInCategoryId>(["insurance", "tax_social"]);

function isApplicable(keyword: Keyword, direction: Direction, scope: AccountScope): boolean {
  if (keyword.direction !== undefined && keyword.direction !== direction) return false;
  const { accountScopes } = keyword;
  return accountScopes.length === 0 ? scope !== "securities" : accountScopes.includes(scope);
}

function hasRefundWord(scan: DescriptionScan): boolean {
  return scan.matches.some((match) => match.keyword.role === "refund");
}

/** A word for money that reaches a card or a wallet from its owner, such as お支払 or 入金. */
function isFundingWord({ direction, category: { categoryId } }: Keyword): boolean {
  return direction === "in" && (categoryId === "card_payment" || categoryId === "top_up");
}

function findDecidingKeyword(scan: DescriptionScan, direction: Direction, scope: AccountScope) {
  const truncatedName = findTruncatedName(scan);
  const applicableMatches = (
    truncatedName ? [...scan.matches, truncatedName] : scan.matches
  ).filter(
    ({ keyword }) =>
      isApplicable(keyword, direction, scope) && !(isFundingWord(keyword) && hasRefundWord(scan)),
  );
  const matches = applicableMatches.filter((match) => isPayeeMatch(match, scan));
  // A funding word also counts within a bank's prefix, as in 口座引落 or 入金 新宿.
  const keyword = (
    selectMatch(matches, scan.text) ??
    applicableMatches.find((match) => isFundingWord(match.keyword))
  )?.keyword;
  // A transfer that names an ATM or an ATM operator's bank hands out no cash.
  if (scan.isTransfer && keyword?.category.categoryId === "cash_withdrawal") return undefined;
  if (keyword || isPossiblyPerson(scan)) return keyword;
  // A description that ends in a known location or ignored word is complete.
  if (matches.some((match) => match.end === scan.text.length)) return undefined;
  const truncatedWord = findTruncatedWord(scan);
  return truncatedWord && isApplicable(truncatedWord, direction, scope) ? truncatedWord : undefined;
}

/** Classifies money that reaches a bank account from a party that is normally paid. */
function classifyBankInflow({ category, role }: Keyword, scan: DescriptionScan): Categorization {
  if (category.categoryId === "top_up") return OWN_TRANSFER;
  if (PAYOUT_CATEGORY_IDS.has(category.categoryId)) return PAYOUT;
  if (hasRefundWord(scan)) return category;
  // A clinic or a restaurant that pays in may be an employer.
  if (role !== "name") return UNCATEGORISED;
  // A debit card's refund repeats the merchant's name as the purchase printed it.
  return scan.isTransfer || scan.hasCompanyMark ? OTHER_INCOME : category;
}

/** Says what kind of payment a description is, given its direction and account type. */
export function classifyDescription(
  scan: DescriptionScan,
  direction: Direction,
  accountType: InstitutionType,
): Categorization {
  const scope = SCOPES_BY_ACCOUNT_TYPE[accountType];
  const keyword = findDecidingKeyword(scan, direction, scope);
  if (!keyword) return scope === "securities" ? TRADE : UNCATEGORISED;
  const isReversedExpense =
    direction === "in" && findBuiltInCategory(keyword.category.categoryId)?.kind === "expense";
  return isReversedExpense && scope === "bank"
    ? classifyBankInflow(keyword, scan)
    : keyword.category;
}
