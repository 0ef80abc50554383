import { listRomajiVariants, toRomajiKey, toTextKey } from "./search-keys";

/** Keys are stored between separators, so one `includes` tests for an exact or prefix match. */
const SEPARATOR = "\n";

/** Shorter romaji occurs inside too many unrelated readings. */
const MIN_ROMAJI_SUBSTRING_LENGTH = 4;

const Score = { exact: 5, prefix: 4, romajiPrefix: 3, substring: 2, romajiSubstring: 1, none: 0 };

const STOP_WORDS = new Set(["the", "of", "co", "ltd"]);
/** White space, or a change between Latin letters and Japanese script. */
const WORD_BOUNDARY = /\s+|(?<=[a-z]{2})(?=[ぁ-龠])|(?<=[ぁ-龠])(?=[a-z]{2})/i;
const COMPANY_SUFFIX = /株式会社|\(株\)/g;
const JAPANESE_BY_ENGLISH_WORD = new Map([
  ["bank", "銀行"],
  ["trust", "信託"],
  ["securities", "証券"],
  ["card", "カード"],
  ["debit", "デビット"],
  ["credit", "クレジット"],
  ["pay", "ペイ"],
  ["coin", "コイン"],
  ["money", "マネー"],
  ["point", "ポイント"],
  ["points", "ポイント"],
  ["mobile", "モバイル"],
  ["life", "生命"],
  ["insurance", "保険"],
]);

interface SearchKeys {
  text: string;
  romaji: string;
}

function joinKeys(keys: string[]): string {
  return SEPARATOR + [...new Set(keys)].join(SEPARATOR) + SEPARATOR;
}

function createSearchKeys(names: string[]): SearchKeys {
  const textKeys = names.map(toTextKey);
  return { text: joinKeys(textKeys), romaji: joinKeys(textKeys.map(toRomajiKey)) };
}

function createTermScorer(term: string): (keys: SearchKeys) => number {
  const romaji = /^[a-z]+$/.test(term) ? toRomajiKey(term) : undefined;
  const romajiVariants = romaji ? listRomajiVariants(romaji) : [];
  const translation = toTextKey(JAPANESE_BY_ENGLISH_WORD.get(term) ?? term);

  function scoreText(keys: string): number {
    if (!keys.includes(term)) return keys.includes(translation) ? Score.substring : Score.none;
    if (keys.includes(SEPARATOR + term + SEPARATOR)) return Score.exact;
    return keys.includes(SEPARATOR + term) ? Score.prefix : Score.substring;
  }

  function scoreRomaji(keys: string): number {
    if (!romaji || !keys.includes(romaji)) return Score.none;
    if (keys.includes(SEPARATOR + romaji + SEPARATOR)) return Score.exact;
    if (keys.includes(SEPARATOR + romaji)) return Score.romajiPrefix;
    return term.length >= MIN_ROMAJI_SUBSTRING_LENGTH ? Score.romajiSubstring : Score.none;
  }

  function scoreRomajiVariants(keys: string): number {
    const isPrefix = romajiVariants.some((variant) => keys.includes(SEPARATOR + variant));
    return isPrefix ? Score.substring : Score.none;
  }

  return (keys) =>
    Math.max(scoreText(keys.text), scoreRomaji(keys.romaji), scoreRomajiVariants(keys.romaji));
}

/** Matches the whole query, or every one of its words. An exact match of the whole ranks first. */
function createQueryScorer(query: string): (keys: SearchKeys) => number {
  const words = query
    .normalize("NFKC")
    .replace(COMPANY_SUFFIX, " ")
    .split(WORD_BOUNDARY)
    .map(toTextKey);
  const phrase = words.join("");
  if (!phrase) return () => Score.none;
  const scorePhrase = createTermScorer(phrase);
  const wordScorers = words.filter((word) => word && !STOP_WORDS.has(word)).map(createTermScorer);

  function scoreWords(keys: SearchKeys): number {
    if (words.length === 1 || !wordScorers.every((scoreWord) => scoreWord(keys))) return Score.none;
    return Math.max(Score.none, ...wordScorers.map((scoreWord) => scoreWord(keys)));
  }

  return (keys) => {
    const phraseScore = scorePhrase(keys);
    return phraseScore === Score.exact ? Score.exact + 1 : Math.max(phraseScore, scoreWords(keys));
  };
}

/**
 * Returns a search over `entries`, best match first. The first of `names` is the entry's own, and
 * typing it in full beats another entry's alias. Equal matches keep the entries' order.
 */
export function createSearchIndex<Item>(entries: { item: Item; names: string[] }[]) {
  const index = entries.map(({ item, names }) => ({
    item,
    nameKey: toTextKey(names[0] ?? ""),
    keys: createSearchKeys(names),
  }));

  return function searchItems(query: string): Item[] {
    const scoreKeys = createQueryScorer(query);
    const queryKey = toTextKey(query);
    return index
      .map(({ item, nameKey, keys }) => ({
        item,
        score: scoreKeys(keys) + Number(nameKey === queryKey),
      }))
      .filter(({ score }) => score > Score.none)
      .sort((a, b) => b.score - a.score)
      .map(({ item }) => item);
  };
}
