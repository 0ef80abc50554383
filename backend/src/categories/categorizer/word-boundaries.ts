import { isNameLikeRole, type KeywordMatch } from "./keyword";
import type { SegmentedText } from "./segmentation";

/** Up to this kana length, unrelated companies share a name. */
const MAX_SHORT_NAME_LENGTH = 4;
const MIN_LENGTH_BEFORE_BRANCH = 3;

/** An attached kana branch name: 店 is read テン, as is the end of 商店, 書店 and 工務店. */
const KANA_BRANCH = /^[^ーン].+(?<!シヨウ|シヨ|コウム)テン$/;

function canHaveBranch({ keyword }: KeywordMatch): boolean {
  return isNameLikeRole(keyword.role) && keyword.kanaLength >= MIN_LENGTH_BEFORE_BRANCH;
}

function startsWord(match: KeywordMatch, source: SegmentedText, occurrences: KeywordMatch[]) {
  if (source.boundaries.includes(match.begin)) return true;
  return (
    canHaveBranch(match) &&
    occurrences.some(
      ({ keyword: { role }, end }) =>
        end === match.begin && (role === "location" || role === "prefix" || role === "transfer"),
    )
  );
}

function endsWord(match: KeywordMatch, source: SegmentedText, occurrences: KeywordMatch[]) {
  if (source.boundaries.includes(match.end)) return true;
  return (
    canHaveBranch(match) &&
    (occurrences.some(({ keyword, begin }) => begin === match.end && keyword.role === "location") ||
      KANA_BRANCH.test(source.text.slice(match.end)))
  );
}

/** True for the supermarket マルエイ in マルエイコウギヨウ, which is another company. */
function isPartOfCompanyName({ keyword, end }: KeywordMatch, occurrences: KeywordMatch[]) {
  return (
    isNameLikeRole(keyword.role) &&
    keyword.kanaLength <= MAX_SHORT_NAME_LENGTH &&
    occurrences.some((other) => other.begin === end && other.keyword.role === "company")
  );
}

/** No word starts with ン, so a keyword directly before it has matched part of a syllable. */
function splitsSyllable({ end }: KeywordMatch, { text, boundaries }: SegmentedText) {
  return text[end] === "ン" && !boundaries.includes(end);
}

/** True for ガスト in "ガス トウキヨウガス", where two words form a short keyword by chance. */
function isShortMatchAcrossGap({ keyword, begin, end }: KeywordMatch, { gaps }: SegmentedText) {
  return (
    keyword.kanaLength <= MAX_SHORT_NAME_LENGTH && gaps.some((gap) => begin < gap && gap < end)
  );
}

/** Checks a match against its keyword's boundary rule. A location or a prefix also ends a word. */
export function isOnWordBoundaries(
  match: KeywordMatch,
  source: SegmentedText,
  occurrences: KeywordMatch[],
): boolean {
  if (splitsSyllable(match, source) || isPartOfCompanyName(match, occurrences)) return false;
  const boundaryRule = isShortMatchAcrossGap(match, source) ? "both" : match.keyword.boundaryRule;
  switch (boundaryRule) {
    case "none":
      return true;
    case "start":
      return startsWord(match, source, occurrences);
    case "end":
      return endsWord(match, source, occurrences);
    case "either":
      return startsWord(match, source, occurrences) || endsWord(match, source, occurrences);
    case "both":
      return startsWord(match, source, occurrences) && endsWord(match, source, occurrences);
  }
}

/** True for イオン in エデイオン: the longer keyword explains those characters. */
export function isInsideLongerMatch(match: KeywordMatch, matches: KeywordMatch[]): boolean {
  return matches.some(
    ({ begin, end }) =>
      begin <= match.begin && end >= match.end && end - begin > match.end - match.begin,
  );
}
