/** Layouts that need more than the vocabulary. Most institutions need no entry here. */
import type { LayoutTraits } from "./layout";

export const OVERRIDABLE_ROLES = [
  "date",
  "description",
  "amount",
  "outflow",
  "inflow",
  "direction",
  "fee",
] as const;

export interface LayoutOverride {
  name: string;
  /** The override applies to a header that has all of these column names. */
  signature: string[];
  traits?: Partial<LayoutTraits>;
  /** Column names that replace the vocabulary's choice for a role. */
  columns?: Partial<Record<(typeof OVERRIDABLE_ROLES)[number], string[]>> & { balance?: string };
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
    name: "Pocket Card",
    signature: ["ご利用金額", "割引額", "ご請求金額", "入金"],
    columns: { outflow: ["ご請求金額", "ご利用金額"] },
  },
  {
    name: "JACCS",
    signature: ["ご利用店名/現地通貨額"],
    columns: { description: ["ご利用店名/現地通貨額"] },
  },
  {
    name: "SBI Sumishin, debit card",
    signature: ["お取引通貨", "お取引金額", "海外事務手数料"],
    traits: { signConvention: "charge", isNewestFirst: true },
    // ご利用金額 is in the merchant's currency.
    columns: { amount: ["お取引金額"], fee: ["お取引手数料", "ATM手数料", "海外事務手数料"] },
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
    name: "PayPal",
    signature: ["名前", "タイプ", "正味"],
    traits: { signConvention: "signed" },
    columns: { description: ["名前", "タイプ"], amount: ["正味"] },
  },
  {
    name: "Revolut",
    signature: ["開始日", "完了日", "お取引", "金額", "手数料"],
    traits: { signConvention: "signed" },
    columns: { date: ["開始日"], description: ["お取引"], direction: [], fee: ["手数料"] },
  },
  {
    name: "Revolut, English",
    signature: ["Started Date", "Completed Date", "Amount", "Fee"],
    traits: { signConvention: "signed" },
    columns: { direction: [], fee: ["Fee"] },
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
    name: "SFCard Viewer",
    signature: ["入場駅/事業者名", "出場駅/降車場所"],
    traits: { isNewestFirst: true },
    // メモ is the kind of use, such as 物販, as read from the card.
    columns: { description: ["入場駅/事業者名", "出場駅/降車場所", "メモ"] },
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
    name: "Rakuten Securities, settlements",
    signature: ["受渡日", "対象証券名", "預り金"],
    columns: { date: ["受渡日"], description: ["取引区分", "対象証券名"], balance: "預り金" },
  },
  {
    name: "ANA Mileage Club",
    signature: ["加算マイル", "ボーナス", "減算マイル", "合計"],
    traits: { signConvention: "signed", isNewestFirst: true },
    columns: { amount: ["合計"] },
  },
  {
    name: "Rakuten Point",
    signature: ["ポイント利用・獲得"],
    traits: { signConvention: "directed", isNewestFirst: true },
    directionAndAmount: "ポイント利用・獲得",
  },
];
