import { institutionTypeSchema } from "@tsuzuri/shared";
import { expect, test } from "vitest";
import { createInstitutionCatalog } from "../catalog";
import { POPULAR_IDS_BY_TYPE } from "../popular";

const loginIdField = { label: { ja: "契約者番号", en: "Contract number" } };
const options = {
  partnerInstitutionId: "bank-0138",
  findLoginIdField: (id) => (id === "bank-0138" ? loginIdField : undefined),
};
const catalog = createInstitutionCatalog(options);
const allInstitutions = catalog.searchInstitutions({});

function searchNames(q) {
  return catalog.searchInstitutions({ q }).map(({ name }) => name);
}

test("the catalogue holds 1,050 banks and 1,009 other institutions", () => {
  expect(catalog.searchInstitutions({ type: "bank" })).toHaveLength(1050);
  expect(allInstitutions).toHaveLength(2059);
});

test("no name is listed twice", () => {
  expect(new Set(allInstitutions.map(({ name }) => name)).size).toBe(allInstitutions.length);
});

test.each(institutionTypeSchema.options)("the %s filter returns only that type", (type) => {
  const types = catalog.searchInstitutions({ type }).map((institution) => institution.type);
  expect(new Set(types)).toEqual(new Set([type]));
});

test.each([
  ["bank-0005", "三菱UFJ銀行"],
  ["bank-0288", "三菱UFJ信託銀行"],
  ["bank-0472", "SBJ銀行"],
  ["bank-1001", "北海道信用金庫"],
  ["bank-2004", "商工組合中央金庫"],
  ["bank-2011", "北央信用組合"],
  ["bank-2307", "信用組合横浜華銀"],
  ["bank-2951", "北海道労働金庫"],
  ["bank-3771", "秋田たかのす農業協同組合"],
  ["bank-9450", "北海道信用漁業協同組合連合会"],
  ["bank-9484", "山口県漁業協同組合"],
  ["bank-9900", "ゆうちょ銀行"],
  ["rakuten-card", "楽天カード"],
])("%s has the full name %s", (id, expectedName) => {
  expect(catalog.findInstitution(id)?.name).toBe(expectedName);
});

test("no co-operative is named as a bank", () => {
  const cooperatives = allInstitutions.filter(({ id }) => /^bank-(?!0|9900)/.test(id));
  expect(cooperatives.filter(({ name }) => name.endsWith("銀行"))).toEqual([]);
});

test.each(["0200", "0297", "0401", "1000", "2213", "3000"])(
  "Zengin code %s is omitted because it serves no consumers",
  (code) => {
    expect(catalog.findInstitution(`bank-${code}`)).toBeUndefined();
  },
);

test("the partner bank is first, followed by the popular institutions", () => {
  const expectedIds = ["bank-0138", ...Object.values(POPULAR_IDS_BY_TYPE).flat()];
  expect(allInstitutions.slice(0, expectedIds.length).map(({ id }) => id)).toEqual(expectedIds);
});

test("an institution with a site profile offers login and file", () => {
  expect(catalog.findInstitution("bank-0138")).toMatchObject({
    linkMethods: ["login", "file"],
    loginFields: ["loginId", "password"],
    loginIdField,
  });
});

test("an institution without a site profile offers only file", () => {
  expect(catalog.findInstitution("bank-0005")).toMatchObject({
    linkMethods: ["file"],
    loginFields: [],
    loginIdField: null,
  });
});

test("an unknown partner id is a settings error", () => {
  expect(() => createInstitutionCatalog({ ...options, partnerInstitutionId: "bank-0000" })).toThrow(
    "PARTNER_INSTITUTION_ID",
  );
});

test("an extra institution cannot reuse an id", () => {
  const extraInstitutions = [{ id: "suica", name: "Other", type: "emoney", aliases: [] }];
  expect(() => createInstitutionCatalog({ ...options, extraInstitutions })).toThrow("suica");
});

test.each(
  Object.entries({
    みずほ銀行: [
      "みずほ",
      "ミズホ",
      "ﾐｽﾞﾎ",
      "mizuho",
      "ＭＩＺＵＨＯ",
      "mizuh",
      "Mizuho Bank, Ltd.",
    ],
    三菱UFJ銀行: ["UFJ", "ｕｆｊ", "三菱ＵＦＪ", "MUFG", "mitsubishi ufj", "みつびしUFJ", "0005"],
    楽天銀行: ["楽天"],
    三井住友銀行: [
      "三井住友",
      "SMBC",
      "mitsui sumitomo",
      "株式会社三井住友銀行",
      " 三井住友　銀行 ",
    ],
    京都銀行: ["きょうと", "キョウト", "ｷｮｳﾄ", "kyoto", "kyouto", "Kyōto", "Bank of Kyoto"],
    北海道銀行: ["ほっかいどう", "hokkaido", "ほっかいどうぎんこう"],
    ゆうちょ銀行: ["ゆうちょ", "yucho", "yuucho", "yuutyo", "郵便局", "Japan Post Bank"],
    群馬銀行: ["gunma", "gumma"],
    常陽銀行: ["joyo", "jouyou", "じょうよう"],
    山陰合同銀行: ["sanin godo", "san'in"],
    大分銀行: ["oita", "ooita"],
    ソニー銀行: ["そにー", "ｿﾆｰ", "sony", "sonii ginkou"],
    りそな銀行: ["risona", "resona"],
    ドコモSMTBネット銀行: ["住信SBI"],
    京都中央信用金庫: ["京都中央信金", "kyoto chuo"],
    中央労働金庫: ["中央ろうきん", "ちゅうおうろうきん"],
    横浜農業協同組合: ["JA横浜", "JAよこはま", "ja yokohama"],
    楽天カード: ["楽天カード", "らくてんかーど", "rakuten card", "rakuten kaado"],
    明治安田生命保険: ["meiji yasuda seimei"],
    松井証券: ["matsui"],
    野村證券: ["野村証券", "nomura securities"],
    PayPay: ["PayPay"],
    PayPay銀行: ["PayPay銀行", "paypay bank"],
    ハチペイ: ["hachi pay"],
    docomo: ["docomo"],
    Suica: ["すいか", "suica", "モバイルSuica"],
    南都ディーシーカード: ["南都DC", "なんとでぃーしー", "nanto dc card"],
    会津コイン: ["あいづこいん", "aizu coin", "会津若松市"],
    トレイダーズ証券: ["みんなのFX"],
  }).flatMap(([expectedName, queries]) => queries.map((query) => [query, expectedName])),
)("the best match for %s is %s", (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test("JA lists every agricultural co-operative before other matches", () => {
  const names = searchNames("JA").slice(0, 505);
  expect(names.filter((name) => name.endsWith("農業協同組合"))).toHaveLength(505);
});

test("a reading finds institutions of every type that share it", () => {
  expect(searchNames("らくてん")).toEqual(
    expect.arrayContaining(["楽天銀行", "楽天カード", "楽天証券", "楽天生命保険"]),
  );
});

test("romaji that ends in i matches a reading that continues with y", () => {
  expect(searchNames("meiji")).toContain("明治安田生命保険");
});

test.each(["存在しない銀行", "%", ".*", "zzzz"])("%s matches nothing", (query) => {
  expect(searchNames(query)).toEqual([]);
});
