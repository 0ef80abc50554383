import { foldWords } from "@tsuzuri/shared";
import { findOccurrences } from "./dictionary";
import type { KeywordMatch } from "./keyword";
import { getScript, type SegmentedText, segmentText } from "./segmentation";
import { isInsideLongerMatch, isOnWordBoundaries } from "./word-boundaries";

export interface DescriptionScan extends SegmentedText {
  /** Keywords found on word boundaries, for any direction and account type. */
  matches: KeywordMatch[];
  /** The index of `text` after the prefixes of banks, wallets and payment processors. */
  payeeStart: number;
  /** The index of `text` before a trailing reference number. */
  payeeEnd: number;
  isTransfer: boolean;
  hasCompanyMark: boolean;
  /** The payee has the form of a surname and a given name. */
  isPersonalName: boolean;
}

/** Such as `VISA国内利用 VS` and `マスター国内利用 MZZ`, folded. */
const CARD_NETWORK_PREFIX = /^(?:[a-z]+|マスター)? ?(?:国内|海外)利用 ?(?:vs|qp|m[a-z]{2} )?/;

/** Rakuten Card ends the name of a Rakuten Ichiba shop with `(ラ`. */
const RAKUTEN_ICHIBA_MARK = /\(ラ$/;

/** Legal forms in full, and as banks abbreviate them next to a bracket: `カ)`, `(ユ`, `(株)`. */
const LEGAL_FORM = "(?:[カユドイ株有同医]|ザイ|シヤ|ガク|フク|トクヒ)";
const COMPANY_MARK = new RegExp(
  [
    `\\(${LEGAL_FORM}(?:\\)| |$)`,
    `(?<![ア-ー])${LEGAL_FORM}\\)`,
    "(?:株式|有限|合同)会社",
    "(?:カブシキ|ユウゲン|ゴウドウ)[カガ]イシヤ",
  ].join("|"),
  "g",
);

/** A sequence number, a date or a billing month before the payee. */
const LEADING_NUMBER = /^\d+(?:年度?|ネン|月分?|[ガカ]ツ(?:ブン)?)?/;
const MAX_GIVEN_NAME_LENGTH = 7;

/** Above any real description. It bounds the pairwise comparison of matches. */
const MAX_SCANNED_LENGTH = 200;

export function isPrefix({ keyword }: KeywordMatch): boolean {
  return keyword.role === "prefix" || keyword.role === "transfer";
}

function isDigitAt(text: string, index: number): boolean {
  return getScript(text.charCodeAt(index)) === "digit";
}

function findPayeeEnd(text: string): number {
  let end = text.length;
  while (end > 0 && isDigitAt(text, end - 1)) end--;
  return end;
}

/** Skips stacked prefixes and their numbers. A prefix that nothing follows is the payee itself. */
function findPayeeStart(source: SegmentedText, matches: KeywordMatch[], payeeEnd: number): number {
  let start = 0;
  for (;;) {
    let next = matches.find(
      (match) => match.begin === start && isPrefix(match) && !isInsideLongerMatch(match, matches),
    )?.end;
    if (isDigitAt(source.text, start) && !matches.some((match) => match.begin === start)) {
      const wordEnd = source.gaps.find((gap) => gap > start);
      next = start + (LEADING_NUMBER.exec(source.text.slice(start, wordEnd))?.[0].length ?? 1);
    }
    if (next === undefined || next >= payeeEnd) return start;
    start = next;
  }
}

/** True for コジマ ハルカ, but not when the second word is a branch, a location or a trade. */
function isPersonalName(
  source: SegmentedText,
  matches: KeywordMatch[],
  start: number,
  end: number,
) {
  const surname = matches.find(
    ({ keyword, begin }) => begin === start && keyword.role === "surname",
  );
  if (!surname || !source.gaps.includes(surname.end)) return false;
  const givenName = source.text.slice(surname.end, end);
  return (
    givenName.length <= MAX_GIVEN_NAME_LENGTH &&
    /^[^a-z\d]+(?<!店|テン)$/.test(givenName) &&
    !matches.some(
      ({ keyword: { role }, begin, end: matchEnd }) =>
        begin >= surname.end &&
        matchEnd === end &&
        (role === "word" || role === "override" || role === "location"),
    )
  );
}

/** Folds a description, finds its keywords in one automaton pass and locates the payee. */
export function scanDescription(description: string): DescriptionScan {
  const foldedWords = foldWords(description.slice(0, MAX_SCANNED_LENGTH))
    .replace(CARD_NETWORK_PREFIX, "")
    .replace(RAKUTEN_ICHIBA_MARK, " ラクテンイチバ");
  const unmarkedWords = foldedWords.replace(COMPANY_MARK, " ");
  const source = segmentText(unmarkedWords);
  const occurrences = findOccurrences(source.text);
  const matches = occurrences.filter((match) => isOnWordBoundaries(match, source, occurrences));
  const payeeEnd = findPayeeEnd(source.text);
  const payeeStart = findPayeeStart(source, matches, payeeEnd);
  return {
    text: source.text,
    boundaries: source.boundaries,
    gaps: source.gaps,
    matches,
    payeeStart,
    payeeEnd,
    isTransfer: matches.some((match) => match.keyword.role === "transfer"),
    hasCompanyMark: unmarkedWords.length !== foldedWords.length,
    isPersonalName: isPersonalName(source, matches, payeeStart, payeeEnd),
  };
}
