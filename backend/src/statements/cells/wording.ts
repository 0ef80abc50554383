/** Words that mark a row as something other than a completed transaction. */

/** Stands for the cell above. The HTML reader also fills cells covered by a `rowspan` with it. */
export const DITTO_MARK = "〃";

const PLACEHOLDER = /^[-－―—ー〃]{0,3}$/;
const TOTAL_LABEL =
  /^[\s【[(（<＜≪■*]*(総?合\s*計|[小総月累]\s*計|計|(sub|grand )?totals?)(金?額)?[】\])）>＞≫:：]*$/i;
const SUMMARY_WORD =
  /^\(?うち|合計|小計|総計|累計|総額|(^|[額金月分])計($|[^\p{L}])|最低支払|弁済金|請求(金?額|予定)|支払い?金?額|繰越|残高|件数|様|total|^sum|balance|minimum/u;
const CARRIED_BALANCE_LABEL =
  /^(繰|新規|(前[頁月日回期]|次[頁月])?(より|から|へ)?の?(繰り?越し?(残高|金)?|残高)|(期首|期末|開始)残高|(opening|closing|beginning|ending|previous) balance|balance (brought |carried )?forward)$/i;
const CONVERSION_WORD = /(換算|変換)レート|現地(利用|通貨)額/;
const ADJUSTMENT_WORD = /値引|割引|キャッシュバック|還元|充当|年会費|手数料|利息|discount|fee/;
const PENDING_STATUS =
  /未確定|未決済|確定前|確定待|保留|処理中|確認中|承認済|速報|仮|予約|pending|authori[sz]|processing|uncleared|hold/i;
const FAILED_STATUS =
  /失敗|不成立|否認|拒否|無効|取消|キャンセル|期限切|failed|declined|denied|rejected|cancel|void|reverted/i;

export function foldWording(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/\s+/g, "");
}

/** True for an empty cell and for the dashes that institutions print in one. */
export function isBlank(text: string): boolean {
  return text === "" || PLACEHOLDER.test(text);
}

/** Matches the whole cell, so that a merchant whose name contains the word is unaffected. */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(text);
}

export function isCarriedBalanceLabel(text: string): boolean {
  return CARRIED_BALANCE_LABEL.test(text);
}

/** True for text of a total, a minimum payment or a card holder's line. For undated rows only. */
export function hasSummaryWord(text: string): boolean {
  return SUMMARY_WORD.test(foldWording(text));
}

/** True for a discount or a fee, which card issuers print without a date. */
export function hasAdjustmentWord(text: string): boolean {
  return ADJUSTMENT_WORD.test(foldWording(text));
}

/** True for the continuation row that gives the conversion of an overseas purchase. */
export function hasConversionWord(text: string): boolean {
  return CONVERSION_WORD.test(foldWording(text));
}

export function parseStatusCell(text: string): "posted" | "pending" | "failed" {
  if (FAILED_STATUS.test(text)) return "failed";
  return PENDING_STATUS.test(text) ? "pending" : "posted";
}
