/** Finds the amounts in a row, with every value that each could be. */
import { DATE, PHONE, replaceMisreadDigits, TIME } from "./patterns";

export interface PrintedAmount {
  /** Absolute values. The literal reading is first. */
  readings: number[];
  hasYenSign: boolean;
  isNegative: boolean;
  /** Offsets in the row. `end` is exclusive. */
  start: number;
  end: number;
}

const NOT_MONEY = [
  PHONE,
  DATE,
  TIME,
  /\d{1,3}(?:\. ?\d+)? ?%/,
  /\d[\d,.]* ?(?:点|個|コ|名|人|枚|本|品|件|回|倍|割|泊|分|時間)(?![ァ-ヶー])/,
  /\d[\d,.]*(?:[mc]?l|[km]?g|[kcm]?m)(?![a-z])/,
  /(?:@|単価?) ?¥?[\d,.]+/,
  /(?:No|番号|#)[.: ]*[\d-]+/,
  /\d{8,}|\d+(?:-\d+)+/,
].map((pattern) => new RegExp(pattern.source, "gi"));

const MASK_CHARACTER = "_";
const AMOUNT =
  /([-▲△] ?)?((?:[¥半]|(?<![A-Za-z])Y) {0,2}|\* ?)?(-)?(\d(?:(?: ?[,.] ?| )?\d)*)( ?円)?/g;
const WELL_FORMED_NUMBER = /^(?:0|[1-9]\d{0,6}|[1-9]\d{0,2}[,.]\d{3}|[1-9]\d?(?:[,.]\d{3}){2})$/;

function listReadings(digits: string, hasYenSign: boolean): number[] {
  const joinedDigits = digits.replace(/ /g, "");
  // A space either splits one number or follows a quantity, as in `2 900`.
  const lastNumber =
    digits
      .split(/(?<=\d) (?=\d)/)
      .at(-1)
      ?.replace(/ /g, "") ?? "";
  const spellings = hasYenSign
    ? [joinedDigits]
    : // ML Kit often reads ¥ as 4.
      [joinedDigits, lastNumber, joinedDigits.replace(/^4/, "")];
  const readings = spellings
    .filter((spelling) => WELL_FORMED_NUMBER.test(spelling))
    .map((spelling) => Number(spelling.replace(/\D/g, "")));
  return [...new Set(readings)];
}

export function findAmounts(row: string): PrintedAmount[] {
  const maskedRow = NOT_MONEY.reduce(
    (text, pattern) => text.replace(pattern, (match) => MASK_CHARACTER.repeat(match.length)),
    replaceMisreadDigits(row),
  );
  return [...maskedRow.matchAll(AMOUNT)]
    .map((match) => {
      const [text, outerMinus, prefix, innerMinus, digits = "", suffix] = match;
      const readings = listReadings(digits, prefix !== undefined);
      return {
        readings: suffix === undefined ? readings : readings.slice(0, 1),
        hasYenSign: (prefix ?? suffix) !== undefined,
        isNegative: (outerMinus ?? innerMinus) !== undefined,
        start: match.index,
        end: match.index + text.length,
      };
    })
    .filter(({ readings }) => readings.length > 0);
}
