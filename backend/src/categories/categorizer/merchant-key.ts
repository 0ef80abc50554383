import { removeBranch } from "./branch-names";
import { type DescriptionScan, isPrefix, scanDescription } from "./description-scan";
import { hasCategory } from "./keyword";
import { isPayeeMatch, isPossiblyPerson, selectMatch } from "./match-selection";
import { isInsideLongerMatch } from "./word-boundaries";

/** The key of a description that has no letter or digit. */
const BLANK_KEY = "-";
const MIN_KEY_LENGTH = 2;

const BILLING_PERIOD =
  /(?:令和|\br)?\d+ ?(?:年度?|ネン|月分?|[ガカ]ツ(?:ブン)?|日分?|回目?|期分?|号店|ゴウテン)/g;
const NUMERIC_DATE = /\br?\d{1,4}(?: \d{1,2}\b)+/g;
/** Shorter numbers are usually part of a name, as in カフェ246 and STUDIO 54. */
const REFERENCE_NUMBER = /(?:\b(?:no ?|[a-z]))?\d{4,}|(?:^| )(?:no ?\d+|\d{3})(?= |$)/g;
const ORDER_CODE = / (?=(?:[a-z]*\d){2})[a-z\d]{6,}(?= |$)/g;
const TRAILING_NOTE =
  /(?: (?:id|nfc?|qp|quicpay|返品|返金|取消|ヘンピン|ヘンサイヘ.*|inc|ltd|llc)| ?利用国.*)+$/;

/** Identifies a dictionary merchant by its entry, so that all spellings and branches agree. */
function findDictionaryKey(scan: DescriptionScan): string | undefined {
  const matches = scan.matches.filter((match) => isPayeeMatch(match, scan));
  const name = matches.find(
    (match) =>
      match.keyword.role === "name" &&
      match.keyword.direction !== "in" &&
      match.begin <= scan.payeeStart &&
      !isInsideLongerMatch(match, matches),
  );
  if (!name) return undefined;
  // The same brand's pharmacy, car park or annual fee is another payee.
  const { keyword } = selectMatch(matches, scan.text) ?? name;
  return keyword.category.categoryId === name.keyword.category.categoryId
    ? name.keyword.entryId
    : name.keyword.entryId + keyword.entryId;
}

function getPayeeWords({ text, gaps, payeeStart }: DescriptionScan): string {
  let words = "";
  let wordStart = payeeStart;
  for (const gap of gaps) {
    if (gap <= payeeStart) continue;
    words += `${text.slice(wordStart, gap)} `;
    wordStart = gap;
  }
  return words + text.slice(wordStart);
}

function removeNumbers(words: string): string {
  if (!/\d/.test(words)) return words;
  return words
    .replace(BILLING_PERIOD, "")
    .replace(NUMERIC_DATE, "")
    .replace(ORDER_CODE, "")
    .replace(REFERENCE_NUMBER, "")
    .trim();
}

function buildTextKey(scan: DescriptionScan): string {
  const words = removeNumbers(getPayeeWords(scan)).replace(TRAILING_NOTE, "");
  if (isPossiblyPerson(scan)) return words.replaceAll(" ", "");
  const key = removeBranch(words, scan.matches).replaceAll(" ", "");
  // In ホテル 京都 the location is the name, and a bare trade word would merge every hotel.
  const isGeneric = scan.matches.some(({ keyword }) => keyword.text === key);
  return isGeneric ? words.replaceAll(" ", "") : key;
}

/** True for a row such as デビット 123456, whose number is all that tells it from other rows. */
function hasNoPayee({ matches, payeeStart, payeeEnd }: DescriptionScan): boolean {
  const payeeMatches = matches.filter(({ begin, end }) => begin === payeeStart && end === payeeEnd);
  return payeeMatches.some(isPrefix) && !payeeMatches.some(({ keyword }) => hasCategory(keyword));
}

export function buildMerchantKey(scan: DescriptionScan): string {
  const key = findDictionaryKey(scan) ?? (hasNoPayee(scan) ? scan.text : buildTextKey(scan));
  return key.length >= MIN_KEY_LENGTH ? key : scan.text || BLANK_KEY;
}

/**
 * Returns an opaque, non-empty key that is equal for descriptions of one merchant or person,
 * whatever their branch, reference number, billing month or payment processor.
 */
export function getMerchantKey(description: string): string {
  return buildMerchantKey(scanDescription(description));
}
