import { createRequire } from "node:module";
import path from "node:path";

const packageDirectory = path.dirname(
  createRequire(import.meta.url).resolve("@tsuzuri/backend/package.json"),
);

/** Resolves a path inside `backend/`, from the source tree and from the bundle alike. */
export function resolveBackendPath(relativePath: string): string {
  return path.join(packageDirectory, relativePath);
}
