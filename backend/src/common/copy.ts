/** Bulk inserts through PostgreSQL's `COPY … FROM STDIN`, in its text format. */
import { pipeline } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";
import pg from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { getTransactionClient, type Queryable } from "./database";

/** Small, so that PostgreSQL starts early and other requests run between chunks. */
const CHUNK_LENGTH = 32_768;
const SPECIAL_CHARACTER = /[\\\t\n\r]/g;
const ESCAPE_LETTERS: Record<string, string> = { "\t": "t", "\n": "n", "\r": "r" };

const escapeCharacter = (character: string) => `\\${ESCAPE_LETTERS[character] ?? character}`;

function formatCopyValue(value: unknown): string {
  if (typeof value === "string") return value.replace(SPECIAL_CHARACTER, escapeCharacter);
  if (typeof value === "number" || typeof value === "boolean") return String(value);
  if (value instanceof Date) return value.toISOString();
  if (value === null) return "\\N";
  throw new TypeError(`Cannot format a value of type ${typeof value} for COPY.`);
}

/** Formats consecutive columns of one line. */
export function formatCopyValues(values: unknown[]): string {
  return values.map(formatCopyValue).join("\t");
}

async function* joinIntoChunks(lines: Iterable<string>) {
  let chunk = "";
  for (const line of lines) {
    chunk += `${line}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = "";
    await setImmediate();
  }
  if (chunk !== "") yield chunk;
}

/** Consumes `lines` only as fast as PostgreSQL stores them. */
export async function copyLines(
  tx: Queryable,
  input: { tableName: string; columnNames: string[]; lines: Iterable<string> },
): Promise<void> {
  const columns = input.columnNames.map(pg.escapeIdentifier).join(", ");
  const statement = `copy ${pg.escapeIdentifier(input.tableName)} (${columns}) from stdin`;
  await pipeline(joinIntoChunks(input.lines), getTransactionClient(tx).query(copyFrom(statement)));
}
