import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";

export const PROJECT_ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a TypeScript entry to its end, with `settings` added to the environment. */
export function runEntry(path: string, settings: Record<string, string> = {}) {
  const options = { cwd: PROJECT_ROOT, env: { ...process.env, ...settings } };
  return new Promise<{ exitCode: unknown; output: string }>((resolve) => {
    execFile(process.execPath, ["--import", "tsx", path], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}
