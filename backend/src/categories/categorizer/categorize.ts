import type { InstitutionType } from "@tsuzuri/shared";
import { classifyDescription, OWN_TRANSFER } from "./classification";
import { type DescriptionScan, scanDescription } from "./description-scan";
import type { Categorization } from "./keyword";
import { buildMerchantKey } from "./merchant-key";

interface CategorizerInput {
  description: string;
  /** Negative for an outflow. */
  amount: number;
  accountType: InstitutionType;
}

interface CategorizerResult extends Categorization {
  /** Equal to getMerchantKey(description), without a second scan. */
  merchantKey: string;
}

function getLedgerCategory(scan: DescriptionScan, { amount, accountType }: CategorizerInput) {
  // Points are assets, and never spending or income.
  if (accountType === "points") return OWN_TRANSFER;
  const category = classifyDescription(scan, amount > 0 ? "in" : "out", accountType);
  const isFunding = category.categoryId === "card_payment" || category.categoryId === "top_up";
  // Only the paying side of a card bill or a top-up can count as spending.
  return isFunding && amount > 0 && accountType !== "bank" ? OWN_TRANSFER : category;
}

/** Gives a statement row its built-in category. The user's own rules are applied by the caller. */
export function categorizeTransaction(input: CategorizerInput): CategorizerResult {
  const scan = scanDescription(input.description);
  const { categoryId, subcategoryId } = getLedgerCategory(scan, input);
  return { categoryId, subcategoryId, merchantKey: buildMerchantKey(scan) };
}
