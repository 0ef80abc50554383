type Script = "separator" | "digit" | "latin" | "kana" | "kanji";

export interface SegmentedText {
  /** Letters and digits only, because statements add and drop spaces and symbols freely. */
  text: string;
  /** Indexes of `text` where a separator stood or the script changes, with 0 and its length. */
  boundaries: number[];
  /** Indexes of `text` where a separator stood. */
  gaps: number[];
}

/** Classifies a UTF-16 code unit of folded text. */
export function getScript(code: number): Script {
  if (code >= 0x30a1 && code <= 0x30fe) return "kana";
  if (code >= 0x61 && code <= 0x7a) return "latin";
  if (code >= 0x30 && code <= 0x39) return "digit";
  // Greek, Cyrillic, Thai and other alphabets behave like Latin.
  if (code >= 0x370 && code < 0x2000) return "latin";
  // U+3005 is the repetition mark 々.
  return code >= 0x3400 || code === 0x3005 ? "kanji" : "separator";
}

/** Removes the separators from the result of foldWords and records where words begin and end. */
export function segmentText(foldedWords: string): SegmentedText {
  const boundaries: number[] = [];
  const gaps: number[] = [];
  let text = "";
  let wordStart = 0;
  let previousScript: Script = "separator";
  for (let index = 0; index < foldedWords.length; index++) {
    const script = getScript(foldedWords.charCodeAt(index));
    if (script === previousScript) continue;
    if (script === "separator") {
      text += foldedWords.slice(wordStart, index);
    } else {
      if (previousScript === "separator") {
        wordStart = index;
        if (text !== "") gaps.push(text.length);
      }
      boundaries.push(text.length + index - wordStart);
    }
    previousScript = script;
  }
  if (previousScript !== "separator") text += foldedWords.slice(wordStart);
  boundaries.push(text.length);
  return { text, boundaries, gaps };
}

const SCRIPT_WEIGHTS = { separator: 0, digit: 0.7, latin: 0.7, kana: 1, kanji: 2 };

/** Estimates a text's length in kana. The longer it is, the less likely a match is by chance. */
export function getKanaLength(text: string): number {
  let kanaLength = 0;
  for (let index = 0; index < text.length; index++) {
    kanaLength += SCRIPT_WEIGHTS[getScript(text.charCodeAt(index))];
  }
  return kanaLength;
}
