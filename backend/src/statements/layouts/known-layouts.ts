/** Layouts that need more than the vocabulary. Most institutions need no entry here. */
import { type CellPatterns, type Layout, type LayoutTraits, NO_COLUMNS } from "./layout";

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

interface HeaderlessLayout {
  name: string;
  /** A record that matches any of these starts the layout. */
  signatures: CellPatterns[];
  layout: Layout;
}

const DATE = /^\S{0,3}[\d０-９]/;
const AMOUNT = /^\D{0,2}[\d０-９][\d０-９,，.\s]*\D?$/;
const OPTIONAL_AMOUNT = new RegExp(`^$|${AMOUNT.source}`);
const NOT_AN_AMOUNT = /^(?!-?[\d,]{3,}$)/;
const ONE = /^[1１]$/;
const CARD_USER = /^ご?(本人|家族)/;

export const HEADERLESS_LAYOUTS: HeaderlessLayout[] = [
  {
    name: "Vpass, confirmed; d Card, older",
    signatures: [
      [
        [0, /様$/],
        [1, /^[\d*]{4}-?[\d*]{4}/],
      ],
      [
        [0, DATE],
        [2, AMOUNT],
        [3, ONE],
        [4, ONE],
        [5, AMOUNT],
      ],
    ],
    layout: {
      signConvention: "charge",
      columnCount: 7,
      columns: { ...NO_COLUMNS, date: [0], description: [1], amount: [2, 5], installmentNumber: 4 },
      rowShape: [
        [2, OPTIONAL_AMOUNT],
        [3, NOT_AN_AMOUNT],
        [5, OPTIONAL_AMOUNT],
      ],
    },
  },
  {
    name: "Vpass, pending",
    // The second signature is a first row whose merchant name has an unquoted comma.
    signatures: [
      [
        [0, DATE],
        [2, CARD_USER],
        [6, AMOUNT],
      ],
      [
        [0, DATE],
        [3, CARD_USER],
        [7, AMOUNT],
      ],
    ],
    layout: {
      signConvention: "charge",
      isPending: true,
      columnCount: 13,
      columns: { ...NO_COLUMNS, date: [0], description: [1], amount: [6, 7] },
      rowShape: [[2, CARD_USER]],
    },
  },
];
