/** Distinguishes a refund slip from a purchase that has a returns policy or a voided item. */
import { filterByKind, type Entry } from "./entries";
import { LETTER } from "./patterns";

const REFUND_TITLE =
  /^(?:領収[書証]|クレジット|カード|売上票?|取引(?:区分|内容|種別)|ご)*(?:返品|返金|払い?戻し?|取り?消し?)+(?:レシート|(?:売上|伝)?票|領収[書証]|明細書?|処理|お客様|控え?)*$/;

/** True if the row holds nothing but a title such as `【返品伝票】` or `取引区分 取消`. */
export function isRefundTitle(row: string): boolean {
  return REFUND_TITLE.test(row.match(LETTER)?.join("") ?? "");
}

/** Beside an amount or after the first item, 返品 and 取消 apply to one item. */
function hasRefundTitle(rows: string[], entries: Entry[]): boolean {
  const [firstItem] = filterByKind(entries, "item");
  return rows
    .slice(0, firstItem?.rowIndex)
    .some(
      (row, index) => isRefundTitle(row) && !entries.some(({ rowIndex }) => rowIndex === index),
    );
}

/** The last dash of a leader, as in `合計----¥500`, is not a minus sign. */
function hasNegativeTotal(entries: Entry[], total: number): boolean {
  return filterByKind(entries, "billed", "total").some(
    ({ readings, isNegative, label }) =>
      readings.includes(total) && isNegative && !label.endsWith("-"),
  );
}

/** If the cash handed over exceeds `total`, 返金 is the change. */
function hasRefundTotal(entries: Entry[], total: number): boolean {
  const isChangeDue = filterByKind(entries, "cash").some(({ readings }) =>
    readings.every((value) => value > total),
  );
  return (
    !isChangeDue &&
    filterByKind(entries, "refundTotal").some(({ readings }) => readings.includes(total))
  );
}

export function isRefundSlip(rows: string[], entries: Entry[], total: number | undefined): boolean {
  if (hasRefundTitle(rows, entries)) return true;
  if (total === undefined) return false;
  return hasNegativeTotal(entries, total) || hasRefundTotal(entries, total);
}
