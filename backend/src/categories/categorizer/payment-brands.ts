import { institutionTypeSchema, type InstitutionType } from "@tsuzuri/shared";
import { z } from "zod";
import { readDataTable } from "../../common/data-table";
import { isPrefix, scanDescription } from "./description-scan";
import type { Keyword } from "./keyword";
import { foldKeyword } from "./keyword-file";
import { findTruncatedName } from "./truncation";
import { isInsideLongerMatch } from "./word-boundaries";

/** Says under which brands an institution is billed when its name contains `namePart`. */
interface BillingRule {
  type: InstitutionType;
  namePart: string;
  brands: string[];
}

const billingRowSchema = z.object({
  type: institutionTypeSchema,
  nameParts: z.string(),
  billedAs: z.string(),
});

export function readBillingRules(): BillingRule[] {
  const rows = readDataTable("billing-brands.tsv", billingRowSchema);
  return rows.flatMap(({ type, nameParts, billedAs }) =>
    nameParts.split("|").map((namePart) => ({
      type,
      namePart: foldKeyword(namePart),
      brands: billedAs.split("|").map(foldKeyword),
    })),
  );
}

const BILLING_RULES = readBillingRules();

function getBrandType({ role, category }: Keyword): InstitutionType | undefined {
  // Wallets have the fallback role, so that the shop in "Edy ローソン" decides the category.
  if (role === "fallback" && category.categoryId === "top_up") return "emoney";
  if (role !== "name") return undefined;
  if (category.categoryId === "card_payment") return "credit_card";
  return category.subcategoryId === "communication.mobile" ? "mobile" : undefined;
}

function findNamedKeywords(text: string): Keyword[] {
  const scan = scanDescription(text);
  const truncatedName = findTruncatedName(scan);
  const matches = scan.matches.filter((match) => !isPrefix(match));
  if (truncatedName) matches.push(truncatedName);
  return matches
    .filter((match) => !isInsideLongerMatch(match, matches))
    .map((match) => match.keyword);
}

const BILLED_BRANDS = new Set(BILLING_RULES.flatMap((rule) => rule.brands));

/** Lists the card issuers, wallets and carriers that a description names, as opaque ids. */
export function findBrandsInDescription(description: string): string[] {
  const brands = findNamedKeywords(description)
    .filter((keyword) => getBrandType(keyword) !== undefined || BILLED_BRANDS.has(keyword.entryId))
    .map((keyword) => keyword.entryId);
  return [...new Set(brands)];
}

/**
 * Lists the ids under which other accounts' statements name a card, wallet or carrier. A
 * co-branded card has the ids of its issuers.
 */
export function findInstitutionBrands(institution: {
  name: string;
  type: InstitutionType;
}): string[] {
  const foldedName = foldKeyword(institution.name);
  const ownBrands = findNamedKeywords(institution.name)
    .filter((keyword) => getBrandType(keyword) === institution.type)
    .map((keyword) => keyword.entryId);
  const issuerBrands = BILLING_RULES.filter(
    (rule) => rule.type === institution.type && foldedName.includes(rule.namePart),
  ).flatMap((rule) => rule.brands);
  return [...new Set([...ownBrands, ...issuerBrands])];
}
