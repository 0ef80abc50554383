import { parseAmountCell } from "../cells/amount-cell";
import { mentionsForeignCurrency } from "../cells/currency";
import { parseCompleteDate } from "../cells/date-cell";
import type { StatementDraft } from "../draft";
import type { TableRecord } from "./record";

/** Longer text is a notice or an advertisement, not a label. */
const MAX_TITLE_LENGTH = 60;
const DATE_IN_TEXT =
  /(令和|平成|[RH])?\s?(\d{1,4}|元)\s?[/.年-]\s?\d\d?\s?[/.月-]\s?\d\d?|\b\d{8}\b/g;
const PERIOD_LABEL = /^\P{L}*ご?(照会|対象|指定|表示|明細|取引)?期間|^(statement )?period/iu;
const EXPORT_DATE_LABEL = /^(出力|照会|作成|基準)日|現在\)?$|^as of/i;
const BALANCE_TITLE =
  /^(?:現在の?残?高|(?:口座|最終|期末)?残高|(?:current |closing )?balance)(?:\(円\))?[:\s]+(\S+)/i;
const BILL_TITLE =
  /^(?:今回|今月|当月)?の?[おご]?(?:請求|支払い?)(?:合計)?金?額(?:合計)?(?:\(円\))?[:\s]+(\S+)/;
const FOREIGN_ACCOUNT = /外貨(普通|定期|貯蓄)|外貨.*(明細|履歴)|(科目|種[類別目]|口座).*外貨/;
/** Yen have no subunit. */
const FRACTIONAL_BALANCE = /(残高|現在高|balance)[:：\s]+[\d,]+\.(?!0+$)\d\d?$/i;
const SENTENCE = /[。!！]|キャンペーン|レート|金利/;

/** Records the period, balance and bill that a title row declares. Nothing else in it is kept. */
export function readTitleRecord({ cells }: TableRecord, draft: StatementDraft): void {
  const text = cells.filter(Boolean).join(" ").normalize("NFKC");
  if (text.length > MAX_TITLE_LENGTH) return;
  const [firstDate, secondDate] = (text.match(DATE_IN_TEXT) ?? []).map((date) =>
    parseCompleteDate(date),
  );

  if (firstDate && PERIOD_LABEL.test(text)) {
    if (secondDate) draft.declaredPeriod = { from: firstDate, to: secondDate };
    else if (text.includes("開始")) draft.declaredPeriod.from = firstDate;
    else if (text.includes("終了")) draft.declaredPeriod.to = firstDate;
  }
  if (firstDate && EXPORT_DATE_LABEL.test(text)) draft.declaredBalance.date = firstDate;
  const balance = parseAmountCell(BALANCE_TITLE.exec(text)?.[1] ?? "");
  if (typeof balance === "number") draft.declaredBalance.amount = balance;
  const billedAmount = parseAmountCell(BILL_TITLE.exec(text)?.[1] ?? "");
  if (typeof billedAmount === "number") draft.billedAmount ??= billedAmount;
}

export function declaresForeignCurrency({ cells }: TableRecord): boolean {
  const text = cells.filter(Boolean).join(" ");
  if (text.length > MAX_TITLE_LENGTH || SENTENCE.test(text)) return false;
  return (
    FOREIGN_ACCOUNT.test(text) || FRACTIONAL_BALANCE.test(text) || mentionsForeignCurrency(text)
  );
}
