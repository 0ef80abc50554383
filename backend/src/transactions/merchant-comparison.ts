import { foldText } from "@tsuzuri/shared";
import { categorizeTransaction } from "../categories/categorizer/categorize";
import { memoize } from "../common/collections";

const MIN_SHARED_TEXT_LENGTH = 2;
/** Descriptions in these categories do not say what was bought. */
const UNINFORMATIVE_CATEGORY_IDS = ["uncategorised", "top_up", "card_payment"];

interface DescribedRow {
  description: string;
}

function containsText(text: string, part: string): boolean {
  return part.length >= MIN_SHARED_TEXT_LENGTH && text.includes(part);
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
    return (
      a.merchantKey === b.merchantKey ||
      containsText(a.text, b.text) ||
      containsText(b.text, a.text)
    );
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

  return { isSameMerchant, mayBeSameMerchant };
}
export type MerchantComparer = ReturnType<typeof createMerchantComparer>;
