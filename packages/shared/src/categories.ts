import { z } from "zod";
import { SUBCATEGORY_NAMES } from "./subcategory-names";

export const categoryKindSchema = z.enum(["expense", "income", "transfer"]);
export type CategoryKind = z.infer<typeof categoryKindSchema>;

interface CategoryNames {
  ja: string;
  en: string;
}

/** In display order. Ids are stored with transactions, so they never change. */
const CATEGORY_DEFINITIONS = [
  { id: "food", kind: "expense", names: { ja: "食費", en: "Food" } },
  { id: "daily_goods", kind: "expense", names: { ja: "日用品", en: "Daily goods" } },
  { id: "shopping", kind: "expense", names: { ja: "ショッピング", en: "Shopping" } },
  { id: "hobby", kind: "expense", names: { ja: "趣味・娯楽", en: "Leisure" } },
  { id: "social", kind: "expense", names: { ja: "交際費", en: "Social" } },
  { id: "transport", kind: "expense", names: { ja: "交通費", en: "Transport" } },
  {
    id: "clothing_beauty",
    kind: "expense",
    names: { ja: "衣服・美容", en: "Clothing and beauty" },
  },
  { id: "health", kind: "expense", names: { ja: "健康・医療", en: "Health" } },
  { id: "car", kind: "expense", names: { ja: "自動車", en: "Car" } },
  { id: "education", kind: "expense", names: { ja: "教養・教育", en: "Education" } },
  { id: "special", kind: "expense", names: { ja: "特別な支出", en: "Big purchases" } },
  { id: "utilities", kind: "expense", names: { ja: "水道・光熱費", en: "Utilities" } },
  { id: "communication", kind: "expense", names: { ja: "通信費", en: "Communication" } },
  { id: "housing", kind: "expense", names: { ja: "住宅", en: "Housing" } },
  {
    id: "tax_social",
    kind: "expense",
    names: { ja: "税・社会保障", en: "Tax and social security" },
  },
  { id: "insurance", kind: "expense", names: { ja: "保険", en: "Insurance" } },
  { id: "fees", kind: "expense", names: { ja: "手数料", en: "Fees" } },
  { id: "card_payment", kind: "expense", names: { ja: "カード引落し", en: "Card bills" } },
  { id: "top_up", kind: "expense", names: { ja: "チャージ", en: "Top-ups" } },
  { id: "uncategorised", kind: "expense", names: { ja: "未分類", en: "Uncategorised" } },
  { id: "salary", kind: "income", names: { ja: "給与", en: "Salary" } },
  { id: "other_income", kind: "income", names: { ja: "その他の収入", en: "Other income" } },
  { id: "own_transfer", kind: "transfer", names: { ja: "口座間の振替", en: "Own transfer" } },
  {
    id: "cash_withdrawal",
    kind: "transfer",
    names: { ja: "現金の引き出し", en: "Cash withdrawal" },
  },
  { id: "investment", kind: "transfer", names: { ja: "投資", en: "Investment" } },
] as const;

export type BuiltInCategoryId = (typeof CATEGORY_DEFINITIONS)[number]["id"];

interface BuiltInSubcategory {
  /** `<category id>.<key>`, such as `food.cafe`. */
  id: string;
  names: CategoryNames;
}

export interface BuiltInCategory {
  id: BuiltInCategoryId;
  kind: CategoryKind;
  names: CategoryNames;
  subcategories: readonly BuiltInSubcategory[];
}

export const BUILT_IN_CATEGORIES: readonly BuiltInCategory[] = CATEGORY_DEFINITIONS.map(
  (category) => ({
    ...category,
    subcategories: Object.entries(SUBCATEGORY_NAMES)
      .filter(([id]) => id.startsWith(`${category.id}.`))
      .map(([id, names]) => ({ id, names })),
  }),
);

const CATEGORIES_BY_ID = new Map<string, BuiltInCategory>(
  BUILT_IN_CATEGORIES.map((category) => [category.id, category]),
);

/** Returns undefined for a subcategory's id or a user-defined category's id. */
export function findBuiltInCategory(categoryId: string): BuiltInCategory | undefined {
  return CATEGORIES_BY_ID.get(categoryId);
}
