import { institutionIdSchema, institutionTypeSchema, type InstitutionType } from "@tsuzuri/shared";
import { z } from "zod";
import { readDataTable } from "../common/data-table";

export interface InstitutionRecord {
  id: string;
  name: string;
  type: InstitutionType;
  /** Kana readings, short names and former names. Searched, never shown. */
  aliases: string[];
}

export const aliasListSchema = z.string().transform((list) => list.split("|").filter(Boolean));

const nonBankRowSchema = z.object({
  id: institutionIdSchema,
  type: institutionTypeSchema,
  name: z.string().min(1),
  reading: z.string().min(1),
  aliases: aliasListSchema,
});

export function loadNonBankRecords(): InstitutionRecord[] {
  return readDataTable("institutions.tsv", nonBankRowSchema).map(({ reading, ...record }) => ({
    ...record,
    aliases: [reading, ...record.aliases],
  }));
}
