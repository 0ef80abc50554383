import { z } from "zod";

/** PostgreSQL cannot store U+0000, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Creates the schema of any free text that reaches the database. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), "Contains an unsupported character");
}
