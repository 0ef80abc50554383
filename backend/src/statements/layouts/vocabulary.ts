/**
 * Column names by meaning. Names are compared after `foldColumnName`, so 引出額 also stands for
 * お引き出し額（円）. Within a list, an earlier name is preferred when a header has several.
 */

function listNames(...lines: string[]): string[] {
  return lines.flatMap((line) => line.split(" "));
}

function combineNames(stems: string, suffixes: string[]): string[] {
  return listNames(stems).flatMap((stem) => suffixes.map((suffix) => stem + suffix));
}

const DATE_SUFFIXES = ["日", "日付", "年月日", "日時", "月日"];
const AMOUNT_SUFFIXES = ["金額", "額"];
const OPTIONAL_AMOUNT_SUFFIXES = [...AMOUNT_SUFFIXES, "", "高", "金"];
const ENGLISH_AMOUNT_SUFFIXES = ["", "s", "amount", "amt"];
const POINT_SUFFIXES = ["ポイント", "ポイント数", "pt", "マイル"];
const DATE_PART_STEMS = "取扱日付 取扱日 取扱 取引日 取引 操作日 利用日 利用 日付";

export const VOCABULARY = {
  date: [
    ...combineNames("取引 取扱 入出金 約定 操作 勘定 異動", DATE_SUFFIXES),
    ...listNames("日付 年月日 日時 月日 日付時刻 transactiondate transdate txndate tradedate date"),
    ...listNames("datetime dateandtime timestamp starteddate"),
  ],
  /** A date named as card issuers name it. */
  usageDate: [
    ...combineNames("利用 購入 売上 買上 使用 注文", DATE_SUFFIXES),
    ...listNames("利用日キャンセル日 purchasedate"),
  ],
  /** Also found in summary tables, so it dates rows only beside a description or an inflow. */
  secondaryDate: [
    ...combineNames(
      "記帳 計上 処理 決済 発生 獲得 付与 反映 振替 振込 受渡 起算 支払",
      DATE_SUFFIXES,
    ),
    ...combineNames("booking posting posted post value effective completed settlement", ["date"]),
  ],
  year: [...combineNames(DATE_PART_STEMS, ["年"]), "年", "year"],
  month: [...combineNames(DATE_PART_STEMS, ["月"]), "月", "month"],
  day: [...combineNames("取扱日付 取扱日 取引日 操作日 利用日 日付", ["日"]), "日", "day"],

  description: [
    ...combineNames("摘要 詳細 内容 description", ["", "1", "2", "3"]),
    ...combineNames("摘要 取引 取扱 入出金 入出金先 利用 明細 決済 購入 支払", ["内容"]),
    ...combineNames("利用店 利用先 利用店舗 利用加盟店 加盟店 取引先 支払先 相手 相手先 相手方", [
      "",
      "名",
    ]),
    ...combineNames("購入先 購入店 振込先 振込人 依頼人 振込依頼人 受取人 出金先 入金元 銘柄", [
      "",
      "名",
    ]),
    ...listNames(
      "利用店名商品名 利用店名及商品名 利用先等 利用場所 利用箇所 利用明細 取引明細 明細",
    ),
    ...listNames(
      "適用 振替文言 取引摘要 取引詳細 商品名 品名 品目 件名 ファンド名 ショップ名 加盟店名称",
    ),
    ...combineNames("transaction", ["description", "details"]),
    ...combineNames("payee merchant counterparty vendor beneficiary", ["", "name"]),
    ...listNames("details narrative narration particulars"),
  ],
  /** A merchant, unless the header has a balance: on a bank statement it is the branch. */
  location: listNames("店 店名 店舗 店舗名 場所"),
  /** Describes a row only if the header has no `description`. */
  secondaryDescription: listNames("サービス サービス名 項目 用途 名称 name item store"),
  /** Users can edit these between exports, which would change a row's identity: the last resort. */
  note: listNames(
    "備考 メモ コメント 参考情報 memo note notes remarks reference 費目 カテゴリ category 商品",
  ),

  outflow: [
    ...combineNames("出金 引出 払出 引落 支出 借方 減少", OPTIONAL_AMOUNT_SUFFIXES),
    ...combineNames(
      "debit withdrawal outflow expense moneyout paidout out spent",
      ENGLISH_AMOUNT_SUFFIXES,
    ),
  ],
  inflow: [
    ...combineNames(
      "入金 預入 預 受入 受取 収入 貸方 チャージ 積増 増加",
      OPTIONAL_AMOUNT_SUFFIXES,
    ),
    ...combineNames(
      "credit deposit inflow income moneyin paidin in received",
      ENGLISH_AMOUNT_SUFFIXES,
    ),
  ],
  /** The price of a purchase. */
  charge: [
    ...combineNames("利用 使用 購入 買上 決済 円換算 円貨利用 売上", AMOUNT_SUFFIXES),
    ...listNames("利用代金 利用料金 料金 代金"),
    ...combineNames("charge purchase", ENGLISH_AMOUNT_SUFFIXES),
  ],
  /** A withdrawal on a bank statement, and the part billed this month on a card statement. */
  payment: [
    ...combineNames("支払 請求 今回請求 今回支払 当月請求 当月支払 今月支払", AMOUNT_SUFFIXES),
    ...listNames("支払総額 支払 paymentamount billedamount payments payment"),
  ],
  /** 払戻 is a withdrawal if the header has an inflow column and no other outflow column. */
  refund: [...combineNames("払戻 返金 返品", OPTIONAL_AMOUNT_SUFFIXES), "refund", "refundamount"],
  signedAmount: combineNames("入出金 入金利用 入金出金 出入金 収支 増減 異動 差", AMOUNT_SUFFIXES),
  /** A signed amount, or a direction if the header also has an `amount`. */
  flow: listNames(
    "入出金 入金出金 出金入金 収支 入払 受払 増減 収入支出 debitcredit creditdebit drcr crdr",
  ),
  amount: [
    ...combineNames("受渡 精算 取引 取扱 円貨 明細", AMOUNT_SUFFIXES),
    ...listNames(
      "受渡金額決済損益 受渡代金 精算代金 金額 税込金額 amount transactionamount netamount amt",
    ),
  ],
  balance: [
    ...combineNames("差引 取引後 取扱後 利用後 口座 預金 現在 チャージ", ["残高"]),
    ...listNames("残高 残額 残金 現在高 差引高 残高金額"),
    ...listNames("balance runningbalance runningbal accountbalance closingbalance balanceafter"),
  ],

  /** Points count only in a table that has no money column. */
  pointOutflow: [...combineNames("利用 使用 減算 交換 失効", POINT_SUFFIXES), "利用", "減算"],
  pointInflow: [...combineNames("獲得 付与 加算 進呈 積算 取得", POINT_SUFFIXES), "獲得", "加算"],
  pointAmount: [...POINT_SUFFIXES, "増減ポイント", "ポイント増減", "points"],
  pointBalance: ["ポイント残高", ...combineNames("残高 保有 残", POINT_SUFFIXES)],

  direction: [
    ...combineNames("入出金 入払 受払 収支 貸借 売買 取引 利用 処理 売上", [
      "区分",
      "種別",
      "種類",
    ]),
    ...listNames("取引名 取引 売買 区分 種別 種類 訂正サイン transactiontype type direction"),
  ],
  /** Identifies a transaction in every export. */
  stableId: listNames("取引id 決済id transactionid fitid"),
  /** May be renumbered in each export, or shared by a payment and its refund. */
  exportId: listNames(
    "入出金明細id 明細id 取引番号 明細通番 明細番号 取引順番号 照会番号 通番 番号 id no",
  ),
  status: listNames(
    "状態 状況 ステータス 取引状況 取引状態 確定区分 確定状況 確定情報 status state",
  ),
  currency: listNames(
    "決済通貨 通貨 通貨コード 通貨名 通貨単位 通貨種類 取引通貨 currency currencycode ccy",
    "受取通貨 受渡通貨 口座通貨 通貨区分 通貨種別 幣種",
  ),
  account: listNames("口座番号 accountnumber"),
  accountKind: listNames("口座種別 口座種類 預金種目 預金種別 預金種類 預金科目 照会口座"),
  exchangeRate: [
    ...combineNames("為替 適用 適用為替 換算 約定 取引", ["レート", "相場"]),
    ...listNames("レート exchangerate fxrate"),
  ],
  paymentType: listNames("支払区分 支払区分名称"),
  installmentNumber: listNames("今回回数 何回目 今回何回目"),
} satisfies Record<string, string[]>;

export type Term = keyof typeof VOCABULARY;

/** Tried in order on a name that the vocabulary lacks. A null term ignores the column. */
export const NAME_PATTERNS: [RegExp, Term | null][] = [
  [
    /合計|累計|手数料|税|繰越|可能|限度|リボ|(支払|請求|分割).*残高|番号|コード|名義|氏名|利用者|会員|支店|total|fee|limit|number/,
    null,
  ],
  [/^口座$|数量|単価/, null],
  [/(日|日付|日時|date)$/, "secondaryDate"],
  [/入出金.*額$/, "signedAmount"],
  [/(出金|引出|引落|払出|支出).*額$|^(debit|withdrawal).*amount/, "outflow"],
  [/(入金|預入|受入|受取|収入|チャージ).*額$|^(credit|deposit).*amount/, "inflow"],
  [/利用.*額$/, "charge"],
  [/(支払|請求).*額$/, "payment"],
  [/残高$/, "balance"],
  [/^(利用|使用)\p{Script_Extensions=Katakana}*ポイント$/u, "pointOutflow"],
  [/^(獲得|取得|付与)\p{Script_Extensions=Katakana}*ポイント$/u, "pointInflow"],
  [/摘要|内容|店名|先名?$|description|merchant|payee/, "secondaryDescription"],
];
