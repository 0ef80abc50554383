import { readFileSync } from "node:fs";

const MANUAL_URL = new URL("../../docs/operations.md", import.meta.url);

/** Returns the lines of the first shell block under `heading` in docs/operations.md. */
export function listDocumentedCommands(heading: string): string[] {
  const section = readFileSync(MANUAL_URL, "utf8").split(`# ${heading}\n`)[1];
  const block = section?.match(/```sh\n(.+?)\n```/s)?.[1];
  if (!block) throw new Error(`docs/operations.md has no shell block under "${heading}".`);
  return block.split("\n");
}
