import { mentionsForeignCurrency } from "./currency";
import { isBlank } from "./wording";

/** Whole yen with the printed sign, or the reason that the cell holds none. */
export type AmountCell = number | "blank" | "foreign" | "invalid";

const MAX_YEN = 999_999_999_999;
const MAX_CELL_LENGTH = 60;
const DIGITS_ONLY = /^\d{1,12}$/;
const COMMON_FORM = /^-?\\?(\d{1,12}|\d{1,3}(,\d{3}){1,3})円?$/;
/** A passbook pads amounts with asterisks. */
const DECORATION = /[\s¥\\円"=]|^['*]+|jpy|yen|ポイント|pts?$|p$/gi;
/** View Card appends the part that is interest: `10,120(120)`. */
const TRAILING_REMARK = /(?<=\d)\([^()]*\)$/;
const NEGATIVE_FORM = /^[-−‐–―ー▲△](.+)$|^\((.+)\)$|^(.+)-$/;
/** Each captures the integer part. `86.000` matches none: it may be 86 or 86,000. */
const WHOLE_NUMBER_FORMS = [
  /^(?![1-9]\d{0,2}\.000$)(\d+|0*\d{1,3}(?:[,'’、]\d{3})+)(?:\.0*)?$/,
  /^(\d+|\d{1,3}(?:\.\d{3})+),(?:00?|0{4,})$/,
  /^(\d{1,3}(?:\.\d{3}){2,})$/,
];

function parseMagnitude(text: string): number | null {
  for (const form of WHOLE_NUMBER_FORMS) {
    const integerPart = form.exec(text)?.[1];
    if (integerPart) return Number(integerPart.replace(/\D/g, ""));
  }
  return null;
}

/** Parses a trimmed cell. A fraction is invalid, because yen have no subunit. */
export function parseAmountCell(text: string): AmountCell {
  if (DIGITS_ONLY.test(text)) return Number(text);
  if (isBlank(text)) return "blank";
  // Adding 0 turns -0 into 0.
  if (COMMON_FORM.test(text)) return Number(text.replace(/[\\,円]/g, "")) + 0;
  if (text.length > MAX_CELL_LENGTH || !/[\d０-９]/.test(text)) return "invalid";

  const bareText = text.normalize("NFKC").replace(DECORATION, "").replace(TRAILING_REMARK, "");
  const isNegative = NEGATIVE_FORM.test(bareText);
  const magnitude = parseMagnitude(
    isNegative ? bareText.replace(NEGATIVE_FORM, "$1$2$3") : bareText.replace(/^\+/, ""),
  );
  if (magnitude === null) return mentionsForeignCurrency(text) ? "foreign" : "invalid";
  if (magnitude > MAX_YEN) return "invalid";
  return isNegative ? negateYen(magnitude) : magnitude;
}

export function isAmount(text: string): boolean {
  return typeof parseAmountCell(text) === "number";
}

/** Unlike unary minus, never returns -0. */
export function negateYen(amount: number): number {
  return 0 - amount;
}
