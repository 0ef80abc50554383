import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getMerchantKey } from "../merchant-key";

describe("getMerchantKey", () => {
  it.each([
    ["a chain's spelling and branch", "ﾌｱﾐﾘ-ﾏ-ﾄﾜｶﾊﾞｴｷﾏｴ", "FAMILYMART 青葉台"],
    ["a separate branch", "コモレビ 若葉店", "コモレビ アオバダイテン"],
    ["an attached branch at a known location", "ｺﾓﾚﾋﾞｼﾌﾞﾔﾃﾝ", "ｺﾓﾚﾋﾞｳﾒﾀﾞﾃﾝ"],
    ["an attached branch in another script", "コモレビ若葉台店", "コモレビ"],
    ["a branch after a trade word", "青空薬局若葉店", "青空薬局桜台店"],
    ["a location", "コモレビ 渋谷", "コモレビ シンジユク"],
    ["a reference number", "コモレビ 0012345", "V987654 コモレビ"],
    ["an order code", "KOMOREBI*AB12CD34", "KOMOREBI*9Z8Y7X"],
    ["a billing month", "ホシノカイ 12ガツブン", "１月分 ホシノカイ"],
    ["a date", "ホシノカイ 2026/12", "ホシノカイ R9.1"],
    ["a processor and a payment method", "SQ *コモレビ", "コモレビ/iD"],
    ["a company mark", "振込 カ)ホシノ", "ホシノ(カ"],
  ])("ignores %s", (_name, first, second) => {
    expect(getMerchantKey(first)).toBe(getMerchantKey(second));
  });

  it.each([
    ["people with one surname", "振込 ヤマダ タロウ", "振込 ヤマダ ハナコ"],
    ["a person and a chain", "コジマ ハルカ", "コジマ 若葉店"],
    ["merchants behind one processor", "PAYPAL *KOMOREBI", "PAYPAL *HOSHINO"],
    ["apps from one store", "GOOGLE *KOMOREBI", "GOOGLE *HOSHINO"],
    ["tenants of one mall", "ルミネ コモレビ", "ルミネ ホシノ"],
    ["businesses of one brand", "イオン", "イオン薬局"],
    ["shops of one trade", "ホテル 京都", "ホテル 奈良"],
    ["trades that end like a branch", "青空 青果店", "青空 精肉店"],
    ["names that differ by a short number", "STUDIO 21", "STUDIO 54"],
    ["debits that name no merchant", "デビット1 123456", "デビット1 654321"],
  ])("separates %s", (_name, first, second) => {
    expect(getMerchantKey(first)).not.toBe(getMerchantKey(second));
  });

  it("is never empty", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (description) => {
        expect(getMerchantKey(description)).not.toBe("");
      }),
      { seed: 1 },
    );
  });
});
