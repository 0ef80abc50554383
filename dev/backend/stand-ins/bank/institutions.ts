import type { InstitutionRecord } from "@tsuzuri/backend/institutions/catalog";

export const PARTNER_BANK: InstitutionRecord = {
  id: "minamo-bank",
  name: "みなも銀行",
  type: "bank",
  aliases: ["ミナモギンコウ"],
};

/** Added to the catalogue by the dev entry. */
export const FICTIONAL_INSTITUTIONS: InstitutionRecord[] = [PARTNER_BANK];
