import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { AhoCorasick } from "@monyone/aho-corasick/fast";
import { resolveBackendPath } from "../../common/paths";
import type { Keyword, KeywordMatch } from "./keyword";
import { parseKeywordFile } from "./keyword-file";

interface Dictionary {
  keywordsByText: Map<string, Keyword[]>;
  sortedTexts: string[];
  automaton: AhoCorasick;
}

export function readKeywords(): Keyword[] {
  const directory = resolveBackendPath("data/category-keywords");
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".txt"))
    .sort()
    .flatMap((fileName) => parseKeywordFile(readFileSync(path.join(directory, fileName), "utf8")));
}

function buildDictionary(): Dictionary {
  const keywordsByText = new Map<string, Keyword[]>();
  for (const keyword of readKeywords()) {
    keywordsByText.set(keyword.text, [...(keywordsByText.get(keyword.text) ?? []), keyword]);
  }
  const sortedTexts = [...keywordsByText.keys()].sort();
  return { keywordsByText, sortedTexts, automaton: new AhoCorasick(sortedTexts) };
}

let cachedDictionary: Dictionary | undefined;

/** Builds on first use, so that a process that never categorises does not pay for it. */
function getDictionary(): Dictionary {
  return (cachedDictionary ??= buildDictionary());
}

/** Finds every occurrence of every keyword in one pass, without applying the keywords' rules. */
export function findOccurrences(text: string): KeywordMatch[] {
  const { automaton, keywordsByText } = getDictionary();
  const occurrences: KeywordMatch[] = [];
  for (const { begin, end, keyword: keywordText } of automaton.matchInText(text)) {
    for (const keyword of keywordsByText.get(keywordText) ?? []) {
      occurrences.push({ keyword, begin, end });
    }
  }
  return occurrences;
}

export function findKeywordsStartingWith(prefix: string): Keyword[] {
  const { sortedTexts, keywordsByText } = getDictionary();
  let low = 0;
  let high = sortedTexts.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedTexts[middle] ?? "") < prefix) low = middle + 1;
    else high = middle;
  }
  const keywords: Keyword[] = [];
  for (let text = sortedTexts[low]; text?.startsWith(prefix); text = sortedTexts[++low]) {
    keywords.push(...(keywordsByText.get(text) ?? []));
  }
  return keywords;
}
