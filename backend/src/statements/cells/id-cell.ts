import { isBlank } from "./wording";

const MAX_ID_LENGTH = 255;
/** Excel rewrites a long number as `5E+18`, which no longer identifies a row. */
const SCIENTIFIC_NOTATION = /^\d(\.\d+)?E\+\d+$/;

export function parseIdCell(text: string): string | null {
  const isUnusable = isBlank(text) || text.length > MAX_ID_LENGTH || SCIENTIFIC_NOTATION.test(text);
  return isUnusable ? null : text;
}
