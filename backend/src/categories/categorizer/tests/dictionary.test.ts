import { describe, expect, it } from "vitest";
import { readKeywords } from "../dictionary";
import { parseKeywordFile } from "../keyword-file";
import { readBillingRules } from "../payment-brands";

const keywords = readKeywords();

describe("the dictionary", () => {
  it("lists a spelling once for each role, direction and account scope", () => {
    const signatures = keywords
      .map(({ text, role, direction, accountScopes }) =>
        [text, role, direction, accountScopes].join(),
      )
      .sort();
    expect(signatures.filter((signature, index) => signature === signatures[index + 1])).toEqual(
      [],
    );
  });

  it("has an entry for every brand in the billing rules", () => {
    const entryIds = new Set(keywords.map((keyword) => keyword.entryId));
    const brands = readBillingRules().flatMap((rule) => rule.brands);
    expect(brands.filter((brand) => !entryIds.has(brand))).toEqual([]);
  });
});

describe("parseKeywordFile", () => {
  it.each([
    ["an unknown subcategory", "[food.snacks]\nコモレビ", 'Unknown category id "food.snacks"'],
    ["an unknown option", "[food sideways]\nコモレビ", 'Unknown option "sideways"'],
    ["an empty spelling", "[food]\nコモレビ|", "empty spelling"],
    ["a missing header", "コモレビ", "precedes the first section header"],
  ])("rejects %s", (_name, content, expectedMessage) => {
    expect(() => parseKeywordFile(content)).toThrow(expectedMessage);
  });
});
