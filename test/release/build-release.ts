import { PROJECT_ROOT } from "@test/commands";
import { listDocumentedCommands } from "@test/documented-commands";
import { execSync } from "node:child_process";
import { cpSync, rmSync } from "node:fs";
import path from "node:path";

const COPIED_PATHS = [".npmrc", "package.json", "package-lock.json", "backend", "packages/shared"];
const GENERATED_DIRECTORIES = ["node_modules", "dist"];
const SOURCE_DIRECTORIES = ["backend/src", "packages/shared/src"];

/** Runs the manual's build commands on a copy without `dev/` or the app, then deletes the source. */
export function buildRelease(outputDirectory: string): void {
  for (const relativePath of COPIED_PATHS) {
    cpSync(path.join(PROJECT_ROOT, relativePath), path.join(outputDirectory, relativePath), {
      recursive: true,
      filter: (source) => !GENERATED_DIRECTORIES.includes(path.basename(source)),
    });
  }
  for (const command of listDocumentedCommands("Build")) {
    execSync(command, { cwd: outputDirectory, stdio: "pipe" });
  }
  for (const directory of SOURCE_DIRECTORIES) {
    rmSync(path.join(outputDirectory, directory), { recursive: true });
  }
}
