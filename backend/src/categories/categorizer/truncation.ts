import { type DescriptionScan, isPrefix } from "./description-scan";
import { findLongerKeywords } from "./dictionary";
import type { Keyword, KeywordMatch } from "./keyword";
import { getKanaLength } from "./segmentation";

/** No statement cuts a description shorter than this many characters. */
const MIN_TRUNCATED_TEXT_LENGTH = 8;
const MIN_NAME_FRAGMENT_KANA_LENGTH = 6;
const KANA_ONLY = /^[ア-ー]+$/;

/** The shorter a fragment is, the fewer characters of the word may be missing. */
const WORD_FRAGMENTS = [
  { fragmentLength: 6, maxWordLength: 10 },
  { fragmentLength: 5, maxWordLength: 7 },
  { fragmentLength: 4, maxWordLength: 5 },
];

/** A half-width voicing mark is a character of its own, so a cut can drop the last one. */
function findCompletions(fragment: string): Keyword[] {
  const lastIndex = fragment.length - 1;
  const lastCharacter = fragment.charAt(lastIndex);
  return findLongerKeywords(fragment.slice(0, lastIndex)).filter(({ text }) => {
    const character = text.charAt(lastIndex);
    return character === lastCharacter || character.normalize("NFD").startsWith(lastCharacter);
  });
}

function findUnanimousKeyword(keywords: Keyword[]): Keyword | undefined {
  const [first] = keywords;
  const isUnanimous = keywords.every(
    ({ category }) => category.categoryId === first?.category.categoryId,
  );
  return isUnanimous ? first : undefined;
}

function completeName({ text, matches }: DescriptionScan, begin: number): KeywordMatch | undefined {
  if (matches.some((match) => match.begin === begin && match.end === text.length)) return undefined;
  const fragment = text.slice(begin);
  const completions = findCompletions(fragment);
  const keyword = findUnanimousKeyword(completions);
  if (!keyword || getKanaLength(fragment) < MIN_NAME_FRAGMENT_KANA_LENGTH) return undefined;
  const isMostlyPresent = completions.some((other) => other.text.length <= 2 * fragment.length);
  return isMostlyPresent ? { keyword, begin, end: text.length } : undefined;
}

/** Matches a payee that is the beginning of longer keywords, if they all share a category. */
export function findTruncatedName(scan: DescriptionScan): KeywordMatch | undefined {
  // What looks like the last prefix may be the start of the name, as in ペイペイカート.
  const prefix = scan.matches.find((match) => match.end === scan.payeeStart && isPrefix(match));
  return (prefix && completeName(scan, prefix.begin)) ?? completeName(scan, scan.payeeStart);
}

/** Matches a kana trade word that has lost its last characters, as in ミドリガオカヤツキヨ. */
export function findTruncatedWord({ text }: DescriptionScan): Keyword | undefined {
  if (text.length < MIN_TRUNCATED_TEXT_LENGTH) return undefined;
  for (const { fragmentLength, maxWordLength } of WORD_FRAGMENTS) {
    const fragment = text.slice(-fragmentLength);
    if (!KANA_ONLY.test(fragment)) continue;
    const keyword = findUnanimousKeyword(
      findCompletions(fragment).filter(
        ({ role, boundaryRule, text: word }) =>
          role === "word" && boundaryRule === "none" && word.length <= maxWordLength,
      ),
    );
    if (keyword) return keyword;
  }
  return undefined;
}
