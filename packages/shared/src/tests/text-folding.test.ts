import { describe, expect, it } from "vitest";
import { foldText, foldWords, formatDescription } from "../text-folding";

describe("foldText", () => {
  it.each([
    ["half-width kana", "ﾊﾟﾝﾀﾞ", "パンダ"],
    ["full-width Latin and case", "Ｂａｋｅｒｙ", "bakery"],
    ["accented Latin", "Café", "cafe"],
    ["hiragana", "こもれび", "コモレビ"],
    ["small kana", "ショップ", "シヨツプ"],
    ["kana with the same sound", "ﾂﾂﾞﾘ", "ツズリ"],
    ["detached voicing marks", "ハ゜ンタ゛", "パンダ"],
    ["combining voicing marks", "ハ\u309aンタ\u3099", "パンダ"],
    ["a voicing mark that fits no kana", "゛ア゛", "ア"],
    ["spaces and middle dots", " コモ\u3000レ・ビ ", "コモレビ"],
    ["a hyphen that cannot be a long vowel", "メゾン-ミドリ A-1", "メゾンミドリa1"],
  ])("folds %s", (_name, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it.each(["-", "－", "−", "—", "―", "ｰ", "‐"])("reads %s after kana as a long vowel", (dash) => {
    expect(foldText(`ケ${dash}キ`)).toBe("ケーキ");
  });

  it("keeps symbols and characters outside the BMP", () => {
    expect(foldText("100% 𠮷🍰")).toBe("100%𠮷🍰");
  });

  it("folds a text of a million characters", () => {
    expect(foldText("ｱ".repeat(1_000_000))).toHaveLength(1_000_000);
  });
});

describe("foldWords", () => {
  it("keeps one space between words", () => {
    expect(foldWords(" ｺﾓﾚﾋﾞ  - わかば店 ")).toBe("コモレビ ワカバ店");
  });
});

describe("formatDescription", () => {
  it.each([
    ["half-width kana", "ｺﾓﾚﾋﾞ", "コモレビ"],
    ["a dash that stands for a long vowel", "ケ－キ", "ケーキ"],
    ["detached voicing marks", "カ－ト゛", "カード"],
    ["padding", " ＡＢＣ\u3000\u3000商店 ", "ABC 商店"],
  ])("makes %s readable", (_name, description, expected) => {
    expect(formatDescription(description)).toBe(expected);
  });

  it.each(["セブン-イレブン", "T-POINT 2026-12", "こもれびショップ"])("keeps %s", (description) => {
    expect(formatDescription(description)).toBe(description);
  });
});
