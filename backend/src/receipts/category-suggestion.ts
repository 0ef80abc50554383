import { findBuiltInCategory, type Receipt, type ReceiptLine } from "@tsuzuri/shared";
import { and, desc, eq, lt, ne } from "drizzle-orm";
import { categorizeTransaction } from "../categories/categorizer/categorize";
import { getMerchantKey } from "../categories/categorizer/merchant-key";
import { categorizeWithRules, loadLearnedRules } from "../categories/learning";
import type { Queryable } from "../common/database";
import { ledger } from "../transactions/tables";

const NON_PURCHASE_CATEGORY_IDS = ["uncategorised", "card_payment", "top_up"];

/** The categoriser reads a card's rows as merchant names, and uses only the sign of `amount`. */
function toPurchase(description: string) {
  return { description, amount: -1, accountType: "credit_card" } as const;
}

function isPurchaseCategory(categoryId: string): boolean {
  return (
    findBuiltInCategory(categoryId)?.kind === "expense" &&
    !NON_PURCHASE_CATEGORY_IDS.includes(categoryId)
  );
}

async function findStoreCategory(db: Queryable, userId: string, storeName: string) {
  if (storeName.trim() === "") return undefined;
  const [latestEntry] = await db
    .select({ categoryId: ledger.categoryId })
    .from(ledger)
    .where(
      and(
        eq(ledger.userId, userId),
        eq(ledger.merchantKey, getMerchantKey(storeName)),
        ne(ledger.source, "synced"),
        lt(ledger.amount, 0),
      ),
    )
    .orderBy(desc(ledger.sequence))
    .limit(1);
  if (latestEntry) return latestEntry.categoryId;

  const rules = await loadLearnedRules(db, userId);
  const { autoCategoryId, isCategoryLearned } = categorizeWithRules(rules, toPurchase(storeName));
  return isCategoryLearned || isPurchaseCategory(autoCategoryId) ? autoCategoryId : undefined;
}

function findLargestLineCategory(lines: ReceiptLine[]): string | undefined {
  const totals = new Map<string, number>();
  for (const { name, amount } of lines) {
    const { categoryId } = categorizeTransaction(toPurchase(name));
    if (isPurchaseCategory(categoryId))
      totals.set(categoryId, (totals.get(categoryId) ?? 0) + amount);
  }
  return [...totals].sort(([, first], [, second]) => second - first)[0]?.[0];
}

/** Uses the user's latest entry at the store, then the rules for its name, then its lines. */
export async function suggestCategory(
  db: Queryable,
  userId: string,
  { storeName, lines }: Pick<Receipt, "storeName" | "lines">,
): Promise<string | null> {
  return (await findStoreCategory(db, userId, storeName)) ?? findLargestLineCategory(lines) ?? null;
}
