import { expect, test } from "vitest";
import { loadBuiltInInstitutions } from "../../../institutions/catalog";
import { findBrandsInDescription, findInstitutionBrands } from "../payment-brands";

const institutions = loadBuiltInInstitutions();

test.each(["credit_card", "mobile"])(
  "every %s institution has a brand to match its bills",
  (type) => {
    const unbranded = institutions.filter(
      (institution) => institution.type === type && findInstitutionBrands(institution).length === 0,
    );
    expect(unbranded).toEqual([]);
  },
);

test.each([
  ["ｹｲﾖｳｷﾞﾝｶ-ﾄﾞ", "keiyogin-card"],
  ["ﾅﾝﾄDCｶ-ﾄﾞ", "nanto-dc-card"],
  ["ﾄｳﾎｸｼﾞｴ-ｼ-ﾋﾞ-ｶ-ﾄﾞ", "tohoku-jcb-card"],
  ["ﾋﾛｷﾞﾝｸﾚｼﾞﾂﾄｻ-ﾋﾞｽ", "hirogin-card-service"],
  ["ﾐﾂｲｽﾐﾄﾓﾄﾗｽﾄｸﾗﾌﾞ", "mitsuisumitomo-trust-card"],
  ["ｱｲﾂﾞｺｲﾝ ﾁﾔ-ｼﾞ", "aizu-coin"],
  ["ｄカード プリペイド", "d-card-prepaid"],
])("%s names a brand of %s", (description, institutionId) => {
  const brands = findInstitutionBrands(institutions.find(({ id }) => id === institutionId));
  expect(brands).toContain(findBrandsInDescription(description)[0]);
});
