import { foldText } from "@tsuzuri/shared";
import { categorizeTransaction } from "../categories/categorizer/categorize";
import { memoize } from "../common/collections";

const MIN_SHARED_TEXT_LENGTH = 2;
/** Descriptions in these categories do not say what was bought. */
const UNINFORMATIVE_CATEGORY_IDS = ["uncategorised", "top_up", "card_payment"];

interface DescribedRow {
  description: string;
}

export function isEitherContained(
  first: string,
  second: string,
  minLength = MIN_SHARED_TEXT_LENGTH,
): boolean {
  const isLongEnough = Math.min(first.length, second.length) >= minLength;
  return isLongEnough && (first.includes(second) || second.includes(first));
}

/** Compares descriptions that may be spelt differently. Create one for each batch. */
export function createMerchantComparer() {
  const analyze = memoize((description: string) => ({
    text: foldText(description),
    ...categorizeTransaction({ description, amount: -1, accountType: "credit_card" }),
  }));

  function isSameMerchant(first: DescribedRow, second: DescribedRow): boolean {
    const a = analyze(first.description);
    const b = analyze(second.description);
    return a.merchantKey === b.merchantKey || isEitherContained(a.text, b.text);
  }

  /** Like isSameMerchant, but false for another branch or reference number of the merchant. */
  function isRespelling(first: DescribedRow, second: DescribedRow): boolean {
    const [a, b] = [analyze(first.description).text, analyze(second.description).text];
    const haveSameStart = a.startsWith(b.slice(0, MIN_SHARED_TEXT_LENGTH));
    return haveSameStart ? a === b || isEitherContained(a, b) : isSameMerchant(first, second);
  }

  /** False only if the descriptions name known merchants of different trades. */
  function mayBeSameMerchant(first: DescribedRow, second: DescribedRow): boolean {
    const categoryIds = [first, second].map((row) => analyze(row.description).categoryId);
    return (
      categoryIds[0] === categoryIds[1] ||
      categoryIds.some((id) => UNINFORMATIVE_CATEGORY_IDS.includes(id)) ||
      isSameMerchant(first, second)
    );
  }

  return { isSameMerchant, isRespelling, mayBeSameMerchant };
}
export type MerchantComparer = ReturnType<typeof createMerchantComparer>;
