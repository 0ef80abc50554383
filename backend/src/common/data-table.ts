import { parse } from "csv-parse/sync";
import { readFileSync } from "node:fs";
import { z } from "zod";
import { resolveBackendPath } from "./paths";

/** Reads and validates a tab-separated file in `backend/data`. */
export function readDataTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const content = readFileSync(resolveBackendPath(`data/${fileName}`));
  return z.array(rowSchema).parse(parse(content, { columns: true, delimiter: "\t", quote: false }));
}
