import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns the executable that `CHROMIUM_PATH` names or, without it, the first one on `PATH`. */
export function findChromiumPath(): string | undefined {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const directories = PATH.split(path.delimiter);
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  return candidates.find((candidate) => existsSync(candidate));
}
