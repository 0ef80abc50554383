import type { DescriptionScan } from "./description-scan";
import { CATEGORY_ROLES, isNameLikeRole, type KeywordMatch } from "./keyword";
import { getScript } from "./segmentation";
import { isInsideLongerMatch } from "./word-boundaries";

/** Below these kana lengths, a keyword may be part of a person's name. */
const MIN_NAME_LENGTH_IN_TRANSFER = 6;
const MIN_WORD_LENGTH_IN_TRANSFER = 5;

/** Marks the preceding trade word as a landmark, as in "ローソン 学校前店". */
const LANDMARK_SUFFIX = /^(?:前|マエ|通リ|ドオリ|内店|ナイテン)/;

/** A transfer without a company mark is usually to or from a person. */
export function isPossiblyPerson(scan: DescriptionScan): boolean {
  return (scan.isTransfer || scan.isPersonalName) && !scan.hasCompanyMark;
}

function coversPayee({ begin, end }: KeywordMatch, scan: DescriptionScan): boolean {
  return begin <= scan.payeeStart && end >= scan.payeeEnd;
}

function isUnlikePersonalName(match: KeywordMatch, scan: DescriptionScan): boolean {
  const { role, kanaLength, text } = match.keyword;
  if (scan.isTransfer && scan.isPersonalName) return false;
  if (isNameLikeRole(role)) {
    return kanaLength >= MIN_NAME_LENGTH_IN_TRANSFER || coversPayee(match, scan);
  }
  if (role !== "word") return true;
  return kanaLength >= MIN_WORD_LENGTH_IN_TRANSFER || getScript(text.charCodeAt(1)) === "kanji";
}

/** Checks that a match lies in the payee, where its position rule allows it. */
export function isPayeeMatch(match: KeywordMatch, scan: DescriptionScan): boolean {
  if (match.end <= scan.payeeStart) return false;
  if (isPossiblyPerson(scan) && !isUnlikePersonalName(match, scan)) return false;
  const { positionRule } = match.keyword;
  if (positionRule === "whole") return coversPayee(match, scan);
  return positionRule === "anywhere" || match.begin <= scan.payeeStart;
}

/** In a Japanese compound the last noun is the head: イオン薬局 is a pharmacy. */
function findCompoundHead(
  match: KeywordMatch,
  matches: KeywordMatch[],
  text: string,
): KeywordMatch {
  const nextWord = matches.find(
    ({ keyword, begin }) => keyword.role === "word" && begin === match.end,
  );
  if (!nextWord || LANDMARK_SUFFIX.test(text.slice(nextWord.end))) return match;
  const head = findCompoundHead(nextWord, matches, text);
  return head.keyword.category.categoryId === match.keyword.category.categoryId ? match : head;
}

/** True for the landmark in "ローソン 中央駐車場店", which follows a merchant and precedes 店. */
function isInBranchName(match: KeywordMatch, matches: KeywordMatch[], text: string): boolean {
  return (
    /(?:店|テン)$/.test(text.slice(match.end)) &&
    matches.some(({ keyword, end }) => keyword.role === "name" && end <= match.begin)
  );
}

/** A fee names the service that it is for, as in ATM手数料, so it wins over other overrides. */
function selectOverride(matches: KeywordMatch[], text: string): KeywordMatch | undefined {
  const overrides = matches.filter(
    (match) => match.keyword.role === "override" && !isInBranchName(match, matches, text),
  );
  return overrides.find(({ keyword }) => keyword.category.categoryId === "fees") ?? overrides[0];
}

/**
 * Selects the match that decides the category: the strongest role, and within it the leftmost
 * match, because a branch or a host store is named after the merchant.
 */
export function selectMatch(matches: KeywordMatch[], text: string): KeywordMatch | undefined {
  // No outer match contains another, so their order by end index is their order by begin index.
  const outerMatches = matches.filter((match) => !isInsideLongerMatch(match, matches));
  for (const role of CATEGORY_ROLES) {
    const leftmost = outerMatches.find(({ keyword }) => keyword.role === role);
    if (!leftmost) continue;
    const match =
      role === "override"
        ? selectOverride(outerMatches, text)
        : findCompoundHead(leftmost, outerMatches, text);
    if (match) return match;
  }
  return undefined;
}
