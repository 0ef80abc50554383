import { z } from "zod";

export const institutionTypeSchema = z.enum([
  "bank",
  "securities",
  "credit_card",
  "debit_card",
  "emoney",
  "points",
  "mobile",
  "other",
]);
export type InstitutionType = z.infer<typeof institutionTypeSchema>;
