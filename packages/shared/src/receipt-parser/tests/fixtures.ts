import { readdirSync, readFileSync } from "node:fs";

const FIXTURE_DIRECTORY = new URL("fixtures/", import.meta.url);

/** Invented receipts, model-labelled. */
export const fixtures = readdirSync(FIXTURE_DIRECTORY).flatMap((fileName) =>
  JSON.parse(readFileSync(new URL(fileName, FIXTURE_DIRECTORY), "utf8")),
);
