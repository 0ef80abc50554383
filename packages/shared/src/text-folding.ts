const LONG_VOWEL = "ー";
const VOICED_MARK = "\u3099";
const SEMI_VOICED_MARK = "\u309a";
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

const getCode = (character: string) => character.charCodeAt(0);
const SPACE_CODE = getCode(" ");
const LONG_VOWEL_CODE = getCode(LONG_VOWEL);
const VOICED_MARK_CODE = getCode(VOICED_MARK);
const SEMI_VOICED_MARK_CODE = getCode(SEMI_VOICED_MARK);
const FIRST_KANA_CODE = getCode("ア");
const LAST_KANA_CODE = getCode("ヴ");
const SYLLABIC_N_CODE = getCode("ン");

/** Spreading a longer array into a call could overflow the stack. */
const MAX_CALL_ARGUMENTS = 4096;

/** Statements print the long vowel as any of these, and NFKC does not unify them. */
const DASHES = /[-\u2010-\u2015\u2212\u2500\u30fc]/g;
const DASH_AFTER_KANA = new RegExp(`([ぁ-をァ-ヲヴ])${DASHES.source}(?!\\d)`, "g");

/** Each character of KANA_VARIANTS folds to the character of KANA_TARGETS at the same index. */
const KANA_VARIANTS = "ァィゥェォッャュョヮヵヶヂヅヲヰヱ";
const KANA_TARGETS = "アイウエオツヤユヨワカケジズオイエ";

/** NFKC, except that a detached voicing mark joins its kana instead of becoming a space. */
function unifyWidth(text: string): string {
  return text.replace(/゛/g, VOICED_MARK).replace(/゜/g, SEMI_VOICED_MARK).normalize("NFKC");
}

function foldCharacter(character: string): string {
  return unifyWidth(character)
    .toLowerCase()
    .replace(/[à-ž]/g, (letter) => letter.normalize("NFD").charAt(0))
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/[ァ-ヶ]/g, (kana) => KANA_TARGETS[KANA_VARIANTS.indexOf(kana)] ?? kana)
    .replace(DASHES, LONG_VOWEL)
    .replace(/['’`]/g, "")
    .replace(/[\s・·]/g, " ");
}

/** Memoises foldCharacter by UTF-16 code unit, which makes a fold one pass of array lookups. */
const foldedCodesByCode = new Array<number[] | undefined>(0x10000);
const voicedCodesByPair = new Map<number, number>();

function foldCode(code: number): number[] {
  return (foldedCodesByCode[code] ??= foldCharacter(String.fromCharCode(code))
    .split("")
    .map(getCode));
}

/** Returns `kanaCode` itself when it has no form with that mark. */
function addVoicingMark(kanaCode: number, markCode: number): number {
  const pair = kanaCode * 2 + markCode - VOICED_MARK_CODE;
  let voicedCode = voicedCodesByPair.get(pair);
  if (voicedCode === undefined) {
    voicedCode = getCode(foldCharacter(String.fromCharCode(kanaCode, markCode)));
    voicedCodesByPair.set(pair, voicedCode);
  }
  return voicedCode;
}

function acceptsLongVowel(code: number): boolean {
  return code >= FIRST_KANA_CODE && code <= LAST_KANA_CODE && code !== SYLLABIC_N_CODE;
}

function joinCodes(codes: number[]): string {
  return codes.length <= MAX_CALL_ARGUMENTS
    ? String.fromCharCode(...codes)
    : codes.map((code) => String.fromCharCode(code)).join("");
}

function foldCharacters(text: string, { keepSpaces }: { keepSpaces: boolean }): string {
  const codes: number[] = [];
  let previousCode = SPACE_CODE;
  let isAfterGap = true;
  for (let index = 0; index < text.length; index++) {
    for (const code of foldCode(text.charCodeAt(index))) {
      const isHyphen: boolean =
        code === LONG_VOWEL_CODE &&
        (!acceptsLongVowel(previousCode) || (isAfterGap && text.charAt(index + 1).trim() === ""));
      if (code === SPACE_CODE || isHyphen) {
        isAfterGap = true;
      } else if (code !== VOICED_MARK_CODE && code !== SEMI_VOICED_MARK_CODE) {
        if (keepSpaces && isAfterGap && codes.length > 0) codes.push(SPACE_CODE);
        codes.push(code);
        previousCode = code;
        isAfterGap = false;
      } else if (codes.length > 0) {
        codes[codes.length - 1] = addVoicingMark(previousCode, code);
      }
    }
  }
  return joinCodes(codes);
}

/**
 * Folds the spellings of a text to one, for matching and search: `ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ` and `せぶん いれぶん`
 * both give `セブンイレブン`. The result has lower-case Latin, large full-width katakana and one
 * long-vowel mark. Spaces, hyphens, middle dots and apostrophes are dropped; other symbols stay.
 */
export function foldText(text: string): string {
  return foldCharacters(text, { keepSpaces: false });
}

/** Folds like foldText, but keeps one space wherever the text separates words. */
export function foldWords(text: string): string {
  return foldCharacters(text, { keepSpaces: true });
}

/** Formats a statement's text for display: `ﾗｸﾃﾝｶ-ﾄﾞ ＡＢＣ` gives `ラクテンカード ABC`. */
export function formatDescription(description: string): string {
  return unifyWidth(description)
    .replace(DASH_AFTER_KANA, `$1${LONG_VOWEL}`)
    .replace(/\s+/g, " ")
    .trim();
}
