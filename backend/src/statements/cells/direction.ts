import { foldWording } from "./wording";

/** A `reversal` does not say what it reverses. On a card it is a refund. */
export type Direction = "inflow" | "outflow" | "reversal";

/** Values of a transaction type column. The first match wins. */
const DIRECTION_RULES: [RegExp, Direction][] = [
  [/(入金|預入|受取|チャージ|獲得|付与|加算).{0,4}(取消|キャンセル|訂正)/, "outflow"],
  [/(出金|支払|利用|購入|決済|売上).{0,4}(取消|キャンセル|訂正)|返品|返金|refund|return/, "inflow"],
  [/取消|キャンセル|払い?戻|reversal/, "reversal"],
  [/手数料|再投資|失効|源泉|徴収/, "outflow"],
  // Closing a margin position settles a profit or loss, which carries its own sign.
  [/返済[買売]/, "inflow"],
  [
    /入金|預け?入|預か?り|受け?[取入]|収入|チャージ|ダウンロード|獲得|付与|加算|還元|還付/,
    "inflow",
  ],
  [/給与|賞与|利息|利金|配当|分配|償還|解約|現渡|売[付却]|(?<!販)売り?$|^入$/, "inflow"],
  [/^(cr|c|in|\+)$|credit$|deposit|income|top-?up|received|interest|dividend|sell/, "inflow"],
  [
    /出金|引き?[出落]|支払|払い?[出込]|支出|利用|使用|決済|購入|物販|送金|送った|交換|減算/,
    "outflow",
  ],
  [/ショッピング|買|現引|運賃|乗車|^出$/, "outflow"],
  [/^(dr|d|out)$|debit|withdraw|expense|purchase|payment|sale|fee|sent|buy/, "outflow"],
];

/** Descriptions hold merchants' names, so only words that cannot be part of one count there. */
const INFLOW_DESCRIPTION = /入金|預入|給与|給料|賞与|返金|配当|獲得|付与|salary|refund/;
const OUTFLOW_DESCRIPTION = /出金|引き?[出落]|支払|手数料|口座振替|ポイント利用|withdrawal/;
const CARD_CREDIT_DESCRIPTION =
  /返品|返金|取り?消|キャンセル(?!料)|払い?戻|値引|還元|入金|口座振替|キャッシュバック|refund|cashback|paymentreceived/;
const TOP_UP_DESCRIPTION = /(^| )((オート|現金|クレジット)?チャージ|入金)( |$)/;
/** 返金済み, in contrast, may mark the purchase that was refunded. */
const REFUND_LABEL = /^返[品金]$/;

export function parseDirectionCell(text: string): Direction | null {
  const wording = foldWording(text);
  return DIRECTION_RULES.find(([pattern]) => pattern.test(wording))?.[1] ?? null;
}

export function inferDirection(description: string): Direction | null {
  const wording = foldWording(description);
  const isInflow = INFLOW_DESCRIPTION.test(wording);
  if (isInflow === OUTFLOW_DESCRIPTION.test(wording)) return null;
  return isInflow ? "inflow" : "outflow";
}

export function isRefundLabel(text: string): boolean {
  return REFUND_LABEL.test(text);
}

export function describesTopUp(description: string): boolean {
  return TOP_UP_DESCRIPTION.test(description.normalize("NFKC"));
}

export function describesCardCredit(description: string): boolean {
  return CARD_CREDIT_DESCRIPTION.test(foldWording(description));
}
