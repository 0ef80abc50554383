import { toRomaji } from "wanakana";

const B_SPELLINGS: Record<string, string> = { ヴァ: "バ", ヴィ: "ビ", ヴェ: "ベ", ヴォ: "ボ" };

/** Kana without the long-vowel mark and small vowels of loanwords, with optional markers. */
const NATIVE_READING = /^[=^"]*((?![ァィゥェォぁぃぅぇぉ])[ア-ンあ-ん]){3,10}["*]?$/;
const MIN_ROMANIZED_LENGTH = 6;

/** Shorter loanwords would collide with other words if their long vowels could vary. */
const LONG_LOANWORD = /^(?=.*ー)[ァ-ー]{6,}$/;

/** Romanises as card terminals do: Hepburn without long vowels, so コウラクエン gives `korakuen`. */
function romanizeReading(reading: string): string {
  return toRomaji(reading).replace(/o[ou]/g, "o").replace(/uu/g, "u");
}

/** Derives the further spellings of a merchant's name that follow from a rule. */
export function listSpellingVariants(spelling: string): string[] {
  if (spelling.includes("ヴ")) {
    return [spelling.replace(/ヴ[ァィェォ]?/g, (syllable) => B_SPELLINGS[syllable] ?? "ブ")];
  }
  if (LONG_LOANWORD.test(spelling)) {
    // A final long vowel is optional, and a long e is written either ケー or ケイ.
    return [
      spelling.replace(/ー$/, ""),
      spelling.replace(/(?<=[エェケゲデペメレ])イ/g, "ー"),
      spelling.replace(/(?<=^ケ|^エ|ジェ)ー/g, "イ"),
    ].filter((variant) => variant !== spelling);
  }
  if (!NATIVE_READING.test(spelling)) return [];
  const romanized = spelling.replace(/[ア-ンあ-ん]+/, romanizeReading);
  return romanized.replace(/\W/g, "").length >= MIN_ROMANIZED_LENGTH ? [romanized] : [];
}
