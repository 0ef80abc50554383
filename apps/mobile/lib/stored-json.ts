import type { z } from "zod";

/** Android cannot read an AsyncStorage value over 2 MB, and a character takes up to 3 bytes. */
export const MAX_STORED_LENGTH = 600_000;

/** Returns null when `text` is missing, is not JSON or does not match `schema`. */
export function parseStoredJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null,
): z.output<Schema> | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
