import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { z } from "zod";
import { resolveBackendPath } from "./paths";

/** Reads and validates a tab-separated file in `backend/data`. */
export function readDataTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const content = readFileSync(resolveBackendPath(`data/${fileName}`), "utf8");
  const { data, errors } = Papa.parse(content, {
    header: true,
    delimiter: "\t",
    skipEmptyLines: true,
  });
  if (errors[0]) throw new Error(`${fileName}, row index ${errors[0].row}: ${errors[0].message}`);
  return z.array(rowSchema).parse(data);
}
