import { toKatakana, toRomaji } from "wanakana";

/** Zengin readings have no small kana, and names mix old and new forms of some kanji. */
const VARIANT_CHARACTERS = "ァィゥェォッャュョヮヵヶヂヅヴ證國榮";
const STANDARD_CHARACTERS = "アイウエオツヤユヨワカケジズブ証国栄";
const VARIANT_PATTERN = new RegExp(`[${VARIANT_CHARACTERS}]`, "g");

/** Applied in order. They make Hepburn, Kunrei and romanised Zengin readings agree. */
const ROMAJI_RULES: [RegExp, string][] = [
  [/m(?=[bmp])/g, "n"],
  [/n+/g, "n"],
  [/([bcdfghjkpstz])(?=\1)|t(?=ch)/g, "tu"],
  [/tsu/g, "tu"],
  [/fu/g, "hu"],
  [/sh/g, "sy"],
  [/ch/g, "ty"],
  [/jy?/g, "zy"],
  [/yi/g, "i"],
  [/iy/g, "y"],
  [/o(?:[ou]+|h(?![aiueoy]))/g, "o"],
  [/u+/g, "u"],
];

/** Folds width, case, accents, kana script and small kana. Drops long-vowel marks and symbols. */
export function toTextKey(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|ー/gu, "")
    .replace(/[ぁ-ゖ]+/g, (hiragana) => toKatakana(hiragana))
    .replace(VARIANT_PATTERN, (variant) =>
      STANDARD_CHARACTERS.charAt(VARIANT_CHARACTERS.indexOf(variant)),
    );
}

/** A text key has no small kana, so each kana romanises on its own. */
const ROMAJI_BY_KANA = new Map(
  Array.from({ length: "ン".charCodeAt(0) - "ア".charCodeAt(0) + 1 }, (_, offset) => {
    const kana = String.fromCharCode("ア".charCodeAt(0) + offset);
    return [kana, toRomaji(kana)];
  }),
);

/** Maps a text key to one spelling, so that `kyoto`, `kyouto` and `キヨウト` are equal. */
export function toRomajiKey(textKey: string): string {
  const romaji = textKey.replace(/[ア-ン]/g, (kana) => ROMAJI_BY_KANA.get(kana) ?? kana);
  return ROMAJI_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    romaji,
  );
}

/**
 * Lists the other prefixes that a query's `romajiKey` can stand for. A doubled vowel may be a
 * long-vowel mark (`sonii`), and keys omit an `i` before `y` (`meiji` in `meijiyasuda`).
 */
export function listRomajiVariants(romajiKey: string): string[] {
  const variants = [romajiKey.replace(/([aie])\1/g, "$1"), romajiKey.replace(/i$/, "y")];
  return variants.filter((variant) => variant !== romajiKey);
}
