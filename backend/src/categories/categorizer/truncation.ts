import type { DescriptionScan } from "./description-scan";
import { findKeywordsStartingWith } from "./dictionary";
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

/** In Unicode, a kana is followed by its voiced form and then by its semi-voiced form. */
const VOICEABLE_KANA = "カキクケコサシスセソタテトハヒフヘホ";
const SEMI_VOICEABLE_KANA = "ハヒフヘホ";

/** A half-width voicing mark is a character of its own, so a cut can drop the last one. */
function findCompletions(fragment: string): Keyword[] {
  const lastKana = fragment.slice(-1);
  const completions = findKeywordsStartingWith(fragment);
  for (const [index, kana] of [VOICEABLE_KANA, SEMI_VOICEABLE_KANA].entries()) {
    if (!kana.includes(lastKana)) break;
    const voicedKana = String.fromCharCode(lastKana.charCodeAt(0) + index + 1);
    completions.push(...findKeywordsStartingWith(fragment.slice(0, -1) + voicedKana));
  }
  return completions;
}

function findUnanimousKeyword(keywords: Keyword[]): Keyword | undefined {
  const [first] = keywords;
  const isUnanimous = keywords.every(
    ({ category }) => category.categoryId === first?.category.categoryId,
  );
  return isUnanimous ? first : undefined;
}

/** Matches a payee that is the beginning of longer keywords, if they all share a category. */
export function findTruncatedName(scan: DescriptionScan): KeywordMatch | undefined {
  const { text, payeeStart, matches } = scan;
  if (text.length < MIN_TRUNCATED_TEXT_LENGTH) return undefined;
  if (matches.some(({ begin, end }) => begin === payeeStart && end === text.length)) {
    return undefined;
  }
  const fragment = text.slice(payeeStart);
  const keyword = findUnanimousKeyword(findCompletions(fragment));
  if (!keyword || getKanaLength(fragment) < MIN_NAME_FRAGMENT_KANA_LENGTH) return undefined;
  return { keyword, begin: payeeStart, end: text.length };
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
