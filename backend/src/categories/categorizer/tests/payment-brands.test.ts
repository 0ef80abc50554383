import { describe, expect, it } from "vitest";
import { findBrandsInDescription, findInstitutionBrands } from "../payment-brands";

function namesInstitution(description, name, type) {
  const institutionBrands = findInstitutionBrands({ name, type });
  return findBrandsInDescription(description).some((brand) => institutionBrands.includes(brand));
}

describe("payment brands", () => {
  it.each([
    ["口座振替 ﾗｸﾃﾝｶ-ﾄﾞｻ-", "楽天カード", "credit_card"],
    ["ｶ)ｼﾞｴ-ｼ-ﾋﾞ-", "JCBカード", "credit_card"],
    ["ﾄﾞｳｷﾞﾝｶ-ﾄﾞ", "道銀カード", "credit_card"],
    ["ﾓﾊﾞｲﾙｽｲｶ", "Suica", "emoney"],
    ["ペイペイ＊コモレビ", "PayPay", "emoney"],
    ["ＫＤＤＩリヨウキン", "au", "mobile"],
  ])("links %s to %s", (description, name, type) => {
    expect(namesInstitution(description, name, type)).toBe(true);
  });

  it.each([
    ["ﾐﾂｲｽﾐﾄﾓｶ-ﾄ", "Amazon Mastercard", "credit_card"],
    ["クレデイセゾン", "MUJI Card", "credit_card"],
    ["ビユーカード", "ビックカメラSuicaカード", "credit_card"],
    ["ドコモご利用料金", "ahamo", "mobile"],
  ])("links the issuer %s to %s", (description, name, type) => {
    expect(namesInstitution(description, name, type)).toBe(true);
  });

  it.each([
    ["PAYPAYカード", "PayPay", "emoney"],
    ["ペイペイ", "PayPayカード", "credit_card"],
    ["ラクテンシヨウケン", "楽天カード", "credit_card"],
    ["モバイルSuica", "ビックカメラSuicaカード", "credit_card"],
    ["ミツイスミトモカイジヨウ", "三井住友カード", "credit_card"],
  ])("does not link %s to %s", (description, name, type) => {
    expect(namesInstitution(description, name, type)).toBe(false);
  });
});
