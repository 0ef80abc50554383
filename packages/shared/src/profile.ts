import { z } from "zod";

export const languageSchema = z.enum(["ja", "en"]);
export type Language = z.infer<typeof languageSchema>;

export const MAX_HOUSEHOLD_SIZE = 20;
export const householdSizeSchema = z.int().min(1).max(MAX_HOUSEHOLD_SIZE);

/** The first and last bands are open-ended. */
export const ageBandSchema = z.enum(["20s", "30s", "40s", "50s", "60s", "70s"]);
export type AgeBand = z.infer<typeof ageBandSchema>;

/** Gross annual household income, in millions of yen. */
export const incomeBandSchema = z.enum(["under_3m", "3m_5m", "5m_7m", "7m_10m", "over_10m"]);
export type IncomeBand = z.infer<typeof incomeBandSchema>;

/** The ten regions of the Family Income and Expenditure Survey. */
export const regionSchema = z.enum([
  "hokkaido",
  "tohoku",
  "kanto",
  "hokuriku",
  "tokai",
  "kinki",
  "chugoku",
  "shikoku",
  "kyushu",
  "okinawa",
]);
export type Region = z.infer<typeof regionSchema>;

export const profileSchema = z.strictObject({
  language: languageSchema,
  householdSize: householdSizeSchema.nullable(),
  ageBand: ageBandSchema.nullable(),
  incomeBand: incomeBandSchema.nullable(),
  region: regionSchema.nullable(),
  bankSharingConsent: z.boolean(),
});
