import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect } from "vitest";

const FIXTURES_DIRECTORY = join(import.meta.dirname, "fixtures");

/** Every sample statement with its expected account type, closing balance and rows. */
export const SAMPLES = readdirSync(FIXTURES_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter((name) => /\.(csv|ofx)$/.test(name))
  .sort()
  .map((name) => {
    const path = join(FIXTURES_DIRECTORY, name);
    const expected = JSON.parse(readFileSync(path.replace(/\.\w+$/, ".expected.json"), "utf8"));
    return { name, bytes: readFileSync(path), expected };
  });

export function sortByDateAndAmount(rows) {
  return rows.toSorted((a, b) => a.date.localeCompare(b.date) || a.amount - b.amount);
}

/** `mentions` in an expected row is a part of its description. */
export function toRowMatchers(expectedRows) {
  return sortByDateAndAmount(expectedRows).map(({ date, amount, mentions }) => ({
    date,
    amount,
    description: expect.stringContaining(mentions),
  }));
}
