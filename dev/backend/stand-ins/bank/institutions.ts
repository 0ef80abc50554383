import type { InstitutionRecord } from "@tsuzuri/backend/institutions/catalog";

export const PARTNER_BANK: InstitutionRecord = {
  id: "minamo-bank",
  name: "みなも銀行",
  type: "bank",
  aliases: ["ミナモギンコウ"],
};

export const KOMOREBI_BANK: InstitutionRecord = {
  id: "komorebi-bank",
  name: "こもれび銀行",
  type: "bank",
  aliases: ["コモレビギンコウ"],
};

export const SESERAGI_SHINKIN: InstitutionRecord = {
  id: "seseragi-shinkin",
  name: "せせらぎ信用金庫",
  type: "bank",
  aliases: ["セセラギシンヨウキンコ", "セセラギシンキン"],
};

export const HOSHIZORA_CARD: InstitutionRecord = {
  id: "hoshizora-card",
  name: "ほしぞらカード",
  type: "credit_card",
  aliases: ["ホシゾラカード"],
};

/** Added to the catalogue by the dev entry. All but the partner have a site of their own. */
export const FICTIONAL_INSTITUTIONS: InstitutionRecord[] = [
  PARTNER_BANK,
  KOMOREBI_BANK,
  SESERAGI_SHINKIN,
  HOSHIZORA_CARD,
];
