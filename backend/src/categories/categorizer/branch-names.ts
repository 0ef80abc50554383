import type { KeywordMatch } from "./keyword";
import { isInsideLongerMatch } from "./word-boundaries";

const MIN_NAME_LENGTH = 2;

/** 店 ends a branch name, but also trade words such as 商店, 書店 and 酒店. */
const BRANCH_ENDING =
  /(?:(?<![商書酒売飯肉花茶貨務理門子器物具品])店|(?<!シヨウ|シヨ|サケ|バイ|ハン|コウム)テン|営業所|エイギヨウシヨ)$/;

const SEPARATE_BRANCH = / [^ ]{2,}$/;
const ATTACHED_BRANCHES = [
  // After a word that ends a shop's name: 山田商店若葉店.
  /(?<=..[店屋堂亭軒]|シヨウテン).{2,}$/,
  // Kanji after a name in kana or Latin letters: コモレビ若葉台店.
  /(?<=[ア-ーa-z]{3})[一-龥]{2,}$/,
  /(?<=...)(?:本店|ホンテン)$/,
];

function listTexts(matches: KeywordMatch[], role: "location" | "word"): string[] {
  return matches
    .filter((match) => match.keyword.role === role && !isInsideLongerMatch(match, matches))
    .map(({ keyword }) => keyword.text);
}

function findBranchStart(words: string, matches: KeywordMatch[]): number | undefined {
  const locations = listTexts(matches, "location");
  if (!BRANCH_ENDING.test(words)) {
    const endsInLocation = locations.some((location) => words.endsWith(` ${location}`));
    return endsInLocation ? words.lastIndexOf(" ") : undefined;
  }
  const tradeWords = listTexts(matches, "word").filter((word) => words.includes(word));
  // In 山田青果店 the ending belongs to the trade.
  const stem = words.replace(BRANCH_ENDING, "");
  if (tradeWords.some((word) => stem.endsWith(word) || words.endsWith(word))) return undefined;
  return [
    words.search(SEPARATE_BRANCH),
    ...locations.map((location) => words.indexOf(location, MIN_NAME_LENGTH)),
    // A trade word ends the name unless it opens it, as in カフェコモレビ.
    ...tradeWords
      .filter((word) => !words.startsWith(word))
      .map((word) => words.indexOf(word) + word.length),
    ...ATTACHED_BRANCHES.map((pattern) => words.search(pattern)),
  ].find((index) => index >= MIN_NAME_LENGTH);
}

/** Removes the branch from the folded, space-separated words of a merchant's name. */
export function removeBranch(words: string, matches: KeywordMatch[]): string {
  return words.slice(0, findBranchStart(words, matches));
}
