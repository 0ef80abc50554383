import { type DescriptionScan, isPrefix, scanDescription } from "./description-scan";
import type { KeywordMatch } from "./keyword";
import { isPayeeMatch, isPossiblyPerson, selectMatch } from "./match-selection";
import { isInsideLongerMatch } from "./word-boundaries";

/** The key of a description that has no letter or digit. */
const BLANK_KEY = "-";
const MIN_KEY_LENGTH = 2;

const BILLING_PERIOD =
  /(?:令和|\br)?\d+ ?(?:年度?|ネン|月分?|[ガカ]ツ(?:ブン)?|日分?|回目?|期分?|号店|ゴウテン)/g;
const NUMERIC_DATE = /\b\d{1,4}(?: \d{1,2}\b)+/g;
/** Shorter numbers are usually part of a name, as in カフェ246 and STUDIO 54. */
const REFERENCE_NUMBER = /(?:\b(?:no ?|[a-z]))?\d{4,}|(?:^| )(?:no ?\d+|\d{3})(?= |$)/g;
const ORDER_CODE = / (?=(?:[a-z]*\d){2})[a-z\d]{6,}(?= |$)/g;
const TRAILING_NOTE =
  /(?: (?:id|nfc?|qp|quicpay|返品|返金|取消|ヘンピン|ヘンサイヘ.*|inc|ltd|llc)| ?利用国.*)+$/;

/** 店 ends a branch name, but also trade words such as 商店, 書店 and 酒店. */
const BRANCH_ENDING =
  "(?:(?<![商書酒売飯肉花茶貨務理門子器物具品])店|(?<!シヨウ|シヨ|サケ|バイ|ハン|コウム)テン|営業所|エイギヨウシヨ)$";
const SEPARATE_BRANCH = new RegExp(` [^ ]+${BRANCH_ENDING}`);
const BRANCH_AFTER_SHOP_WORD = new RegExp(`(?<=..[店屋堂亭軒]|シヨウテン)[^ ]{2,}${BRANCH_ENDING}`);
const BRANCH_TAIL = new RegExp(BRANCH_ENDING);
const HEAD_BRANCH = /(?<![山松橋坂岡宮森藤杉])本店$|ホンテン$/;
/** Shorter kana locations are also given names. */
const MIN_BARE_LOCATION_KANA_LENGTH = 4;

/** Identifies a dictionary merchant by its entry, so that all spellings and branches agree. */
function findDictionaryKey(scan: DescriptionScan): string | undefined {
  const matches = scan.matches.filter((match) => isPayeeMatch(match, scan));
  const name = matches.find(
    (match) =>
      match.keyword.role === "name" &&
      match.begin <= scan.payeeStart &&
      !isInsideLongerMatch(match, matches),
  );
  if (!name) return undefined;
  // The same brand's pharmacy, car park or annual fee is another payee.
  const { keyword } = selectMatch(matches) ?? name;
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

function removeBranch(words: string, matches: KeywordMatch[]): string {
  const hasBranchEnding = BRANCH_TAIL.test(words);
  if (hasBranchEnding && SEPARATE_BRANCH.test(words)) return words.replace(SEPARATE_BRANCH, "");
  for (const match of matches) {
    const { role, text, kanaLength } = match.keyword;
    if (role !== "location" || isInsideLongerMatch(match, matches)) continue;
    const index = words.indexOf(text, MIN_KEY_LENGTH);
    const isLastWord = kanaLength >= MIN_BARE_LOCATION_KANA_LENGTH && words.endsWith(` ${text}`);
    if (index !== -1 && (hasBranchEnding || isLastWord)) return words.slice(0, index);
  }
  return hasBranchEnding
    ? words.replace(BRANCH_AFTER_SHOP_WORD, "").replace(HEAD_BRANCH, "")
    : words;
}

function buildTextKey(scan: DescriptionScan): string {
  const words = removeNumbers(getPayeeWords(scan)).replace(TRAILING_NOTE, "");
  if (isPossiblyPerson(scan)) return words.replaceAll(" ", "");
  const key = removeBranch(words, scan.matches).replaceAll(" ", "");
  // In ホテル 京都 the location is the name, and a bare trade word would merge every hotel.
  const isGeneric = scan.matches.some(({ keyword }) => keyword.text === key);
  return isGeneric ? words.replaceAll(" ", "") : key;
}

export function buildMerchantKey(scan: DescriptionScan): string {
  const dictionaryKey = findDictionaryKey(scan);
  if (dictionaryKey !== undefined) return dictionaryKey;
  const key = buildTextKey(scan);
  const keyMatches = scan.matches.filter(({ keyword }) => keyword.text === key);
  const isOnlyPrefix = keyMatches.length > 0 && keyMatches.every(isPrefix);
  // A row such as デビット 123456 names no merchant, so its number keeps it apart from others.
  return key.length < MIN_KEY_LENGTH || isOnlyPrefix ? scan.text || BLANK_KEY : key;
}

/**
 * Returns an opaque, non-empty key that is equal for descriptions of one merchant or person,
 * whatever their branch, reference number, billing month or payment processor.
 */
export function getMerchantKey(description: string): string {
  return buildMerchantKey(scanDescription(description));
}
