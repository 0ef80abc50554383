import { toRomaji } from "wanakana";

const B_SPELLINGS: Record<string, string> = { ヴァ: "バ", ヴィ: "ビ", ヴェ: "ベ", ヴォ: "ボ" };

/** Katakana without the long-vowel mark and small vowels of loanwords, with optional markers. */
const NATIVE_READING = /^[=^"]*((?![ァィゥェォ])[ア-ン]){3,10}["*]?$/;
const MIN_ROMANIZED_LENGTH = 6;

/** Romanises as card terminals do: Hepburn without long vowels, so オオトヤ gives `otoya`. */
function romanizeReading(reading: string): string {
  return toRomaji(reading).replace(/o[ou]/g, "o").replace(/uu/g, "u");
}

/** Derives the further spellings of a merchant's name that follow from a rule. */
export function listSpellingVariants(spelling: string): string[] {
  if (spelling.includes("ヴ")) {
    return [spelling.replace(/ヴ[ァィェォ]?/g, (syllable) => B_SPELLINGS[syllable] ?? "ブ")];
  }
  if (!NATIVE_READING.test(spelling)) return [];
  const romanized = spelling.replace(/[ア-ン]+/, romanizeReading);
  return romanized.replace(/\W/g, "").length >= MIN_ROMANIZED_LENGTH ? [romanized] : [];
}
