import { institutionIdSchema, institutionTypeSchema, type InstitutionType } from "@tsuzuri/shared";
import { parse } from "csv-parse/sync";
import { readFileSync } from "node:fs";
import { z } from "zod";
import { resolveBackendPath } from "../common/paths";

export interface InstitutionRecord {
  id: string;
  name: string;
  type: InstitutionType;
  /** Kana readings, short names and former names. Searched, never shown. */
  aliases: string[];
}

export const aliasListSchema = z.string().transform((list) => list.split("|").filter(Boolean));

/** Reads and validates a tab-separated file in `backend/data`. */
export function readDataTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const content = readFileSync(resolveBackendPath(`data/${fileName}`));
  return z.array(rowSchema).parse(parse(content, { columns: true, delimiter: "\t", quote: false }));
}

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
