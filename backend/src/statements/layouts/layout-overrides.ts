/** Layouts that need more than the vocabulary. Most institutions need no entry here. */
import type { LayoutTraits } from "./layout";

export interface LayoutOverride {
  name: string;
  /** The override applies to a header that has all of these column names. */
  signature: string[];
  traits?: Partial<LayoutTraits>;
  /** Column names that replace the vocabulary's choice for a role. */
  columns?: { description?: string[]; amount?: string[]; direction?: string[] };
  /** A heading that spans two cells: the direction, then the amount. */
  directionAndAmount?: string;
}

export const LAYOUT_OVERRIDES: LayoutOverride[] = [
  { name: "SMBC", signature: ["お取り扱い内容", "ラベル"], traits: { isNewestFirst: true } },
  {
    name: "SBI Sumishin",
    signature: ["日付", "内容", "出金金額", "入金金額", "残高", "メモ"],
    traits: { isNewestFirst: true },
  },
  {
    name: "SBI Shinsei",
    signature: ["取引日", "摘要", "出金金額", "入金金額", "残高"],
    traits: { isNewestFirst: true },
  },
  {
    name: "SBI Shinsei, English",
    signature: ["Value Date", "Description", "Debit", "Credit", "Balance"],
    traits: { isNewestFirst: true },
  },
  {
    name: "au Jibun",
    signature: ["年月日", "入金", "出金", "お取引内容", "残高"],
    traits: { isNewestFirst: true },
  },
  {
    name: "Rakuten Card, open month",
    signature: ["利用店名・商品名", "支払方法", "支払月"],
    traits: {
      isNewestFirst: true,
      isPending: true,
      provisionalPrefix: /^\S{2,10}(国内|海外)利用\s+([A-Z]{2}\s+)?/,
    },
  },
  {
    name: "Rakuten Card, PayPay Card",
    signature: ["利用店名・商品名", "支払総額"],
    traits: { isNewestFirst: true },
  },
  {
    name: "View Card",
    signature: ["ご利用箇所", "ご利用額", "払戻額", "ご請求額"],
    columns: { amount: ["ご請求額", "ご利用額"] },
  },
  {
    name: "American Express",
    signature: ["ご利用日", "データ処理日", "金額"],
    traits: { signConvention: "charge", isNewestFirst: true },
  },
  {
    name: "PayPay",
    signature: ["取引先", "取引方法", "取引番号"],
    traits: { isNewestFirst: true },
  },
  {
    name: "Resona",
    signature: ["レコード区分", "取引名", "金額"],
    traits: { signConvention: "directed" },
  },
  {
    name: "Mobile Suica",
    signature: ["種別", "利用場所", "入金・利用額"],
    traits: { isNewestFirst: true },
    // 入 and 出 in 種別 are ticket gates, not directions.
    columns: { description: ["種別", "利用場所"], direction: [] },
  },
  {
    name: "WAON",
    signature: ["利用店舗", "利用区分", "チャージ区分"],
    traits: { signConvention: "directed" },
    columns: { description: ["利用店舗", "利用区分"] },
  },
  {
    name: "SBI Securities, trades",
    signature: ["約定日", "銘柄", "取引", "受渡金額/決済損益"],
    traits: { signConvention: "directed" },
    columns: { description: ["銘柄", "取引"] },
  },
  {
    name: "Rakuten Point",
    signature: ["ポイント利用・獲得"],
    traits: { signConvention: "directed", isNewestFirst: true },
    directionAndAmount: "ポイント利用・獲得",
  },
];
