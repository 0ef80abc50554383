import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { AhoCorasick } from "@monyone/aho-corasick/fast";
import { groupBy } from "../../common/collections";
import { resolveBackendPath } from "../../common/paths";
import type { Keyword, KeywordMatch } from "./keyword";
import { parseKeywordFile } from "./keyword-file";

const INITIALS_LENGTH = 3;

interface Dictionary {
  keywordsByText: Map<string, Keyword[]>;
  keywordsByInitials: Map<string, Keyword[]>;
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
  const keywords = readKeywords();
  const keywordsByText = groupBy(keywords, ({ text }) => text);
  return {
    keywordsByText,
    keywordsByInitials: groupBy(keywords, ({ text }) => text.slice(0, INITIALS_LENGTH)),
    automaton: new AhoCorasick([...keywordsByText.keys()]),
  };
}

let cachedDictionary: Dictionary | undefined;

/** Builds the dictionary on the first call. A server calls it at start, so that no user waits. */
export function loadDictionary(): Dictionary {
  return (cachedDictionary ??= buildDictionary());
}

/** Finds every occurrence of every keyword in one pass, without applying the keywords' rules. */
export function findOccurrences(text: string): KeywordMatch[] {
  const { automaton, keywordsByText } = loadDictionary();
  const occurrences: KeywordMatch[] = [];
  for (const { begin, end, keyword: keywordText } of automaton.matchInText(text)) {
    for (const keyword of keywordsByText.get(keywordText) ?? []) {
      occurrences.push({ keyword, begin, end });
    }
  }
  return occurrences;
}

/** Finds the keywords that continue `prefix`, which must have at least three characters. */
export function findLongerKeywords(prefix: string): Keyword[] {
  const keywords = loadDictionary().keywordsByInitials.get(prefix.slice(0, INITIALS_LENGTH)) ?? [];
  return keywords.filter(({ text }) => text.length > prefix.length && text.startsWith(prefix));
}
