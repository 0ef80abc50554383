import type { Category, Language, Transaction } from "@tsuzuri/shared";

const VALUE_LABELS = {
  ja: {
    expense: "支出",
    income: "収入",
    transfer: "振替",
    synced: "口座",
    manual: "手入力",
    receipt: "レシート",
  },
  en: {
    expense: "Expense",
    income: "Income",
    transfer: "Transfer",
    synced: "Account",
    manual: "Manual",
    receipt: "Receipt",
  },
};

export interface CsvColumn {
  header: Record<Language, string>;
  getValue: (transaction: Transaction) => string | number | null | undefined;
}

/** Flags are 1 or 0, so that a spreadsheet can multiply or filter by them. */
export function listLedgerColumns(language: Language, categories: Category[]): CsvColumn[] {
  const labels = VALUE_LABELS[language];
  const categoryNames = new Map(categories.map(({ id, names }) => [id, names[language]]));
  const getCategoryName = (id: string | null) => (id === null ? null : categoryNames.get(id));
  return [
    { header: { ja: "日付", en: "Date" }, getValue: (row) => row.date },
    { header: { ja: "内容", en: "Description" }, getValue: (row) => row.description },
    { header: { ja: "金額（円）", en: "Amount (JPY)" }, getValue: (row) => row.amount },
    { header: { ja: "口座", en: "Account" }, getValue: (row) => row.accountName },
    { header: { ja: "区分", en: "Type" }, getValue: (row) => labels[row.kind] },
    {
      header: { ja: "カテゴリ", en: "Category" },
      getValue: (row) => getCategoryName(row.categoryId),
    },
    {
      header: { ja: "サブカテゴリ", en: "Subcategory" },
      getValue: (row) => getCategoryName(row.subcategoryId),
    },
    { header: { ja: "メモ", en: "Memo" }, getValue: (row) => row.memo },
    { header: { ja: "計算対象", en: "Counted" }, getValue: (row) => (row.notCounted ? 0 : 1) },
    { header: { ja: "未確定", en: "Pending" }, getValue: (row) => (row.pending ? 1 : 0) },
    { header: { ja: "入力元", en: "Source" }, getValue: (row) => labels[row.source] },
  ];
}

/** The ledger's columns, followed by the institution's values before any edit. */
export function listBackupColumns(language: Language, categories: Category[]): CsvColumn[] {
  return [
    ...listLedgerColumns(language, categories),
    { header: { ja: "元の日付", en: "Original date" }, getValue: (row) => row.original?.date },
    {
      header: { ja: "元の内容", en: "Original description" },
      getValue: (row) => row.original?.description,
    },
    {
      header: { ja: "元の金額（円）", en: "Original amount (JPY)" },
      getValue: (row) => row.original?.amount,
    },
    { header: { ja: "ID", en: "ID" }, getValue: (row) => row.id },
  ];
}
