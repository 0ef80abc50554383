import type { InstitutionType } from "@tsuzuri/shared";

/** In display order. */
export const INSTITUTION_TYPES: InstitutionType[] = [
  "bank",
  "credit_card",
  "emoney",
  "securities",
  "debit_card",
  "points",
  "mobile",
  "other",
];
