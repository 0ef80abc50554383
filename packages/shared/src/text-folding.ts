const LONG_VOWEL = "ー";
const VOICED_MARK = "\u3099";
const SEMI_VOICED_MARK = "\u309a";
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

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
const foldedCharacters = new Array<string | undefined>(0x10000);

function acceptsLongVowel(character: string): boolean {
  return character >= "ア" && character <= "ヴ" && character !== "ン";
}

function foldWithSeparator(text: string, separator: string): string {
  let folded = "";
  // Appended one step late, because a voicing mark may still change it.
  let previous = "";
  let isAfterGap = false;
  for (let index = 0; index < text.length; index++) {
    const character = (foldedCharacters[text.charCodeAt(index)] ??= foldCharacter(
      text.charAt(index),
    ));
    if (character === VOICED_MARK || character === SEMI_VOICED_MARK) {
      previous = addVoicingMark(previous, character);
    } else if (
      character === " " ||
      (character === LONG_VOWEL && (isAfterGap || !acceptsLongVowel(previous)))
    ) {
      isAfterGap = previous !== "";
    } else if (character !== "") {
      folded += isAfterGap ? previous + separator : previous;
      previous = character;
      isAfterGap = false;
    }
  }
  return folded + previous;
}

function addVoicingMark(kana: string, mark: string): string {
  const voiced = (kana + mark).normalize("NFC");
  if (kana === "" || voiced.length !== 1) return kana;
  return (foldedCharacters[voiced.charCodeAt(0)] ??= foldCharacter(voiced));
}

/**
 * Folds the spellings of a text to one, for matching and search: `ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ` and `せぶん いれぶん`
 * both give `セブンイレブン`. The result has lower-case Latin, large full-width katakana and one
 * long-vowel mark. Spaces, hyphens, middle dots and apostrophes are dropped; other symbols stay.
 */
export function foldText(text: string): string {
  return foldWithSeparator(text, "");
}

/** Folds like foldText, but keeps one space wherever the text separates words. */
export function foldWords(text: string): string {
  return foldWithSeparator(text, " ");
}

/** Formats a statement's text for display: `ﾗｸﾃﾝｶ-ﾄﾞ ＡＢＣ` gives `ラクテンカード ABC`. */
export function formatDescription(description: string): string {
  return unifyWidth(description)
    .replace(DASH_AFTER_KANA, `$1${LONG_VOWEL}`)
    .replace(/\s+/g, " ")
    .trim();
}
