import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { waitUntil } from "./polling";

/** Starts Node with `nodeArguments`, and collects the lines of its standard output and error. */
export function spawnNodeProcess(nodeArguments: string[], options: SpawnOptions = {}) {
  const child = spawn(process.execPath, nodeArguments, options);
  const logLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on("line", (line) => logLines.push(line));
  }
  let hasExited = false;
  const exitCode = once(child, "close").then(([code]) => {
    hasExited = true;
    return code;
  });

  return {
    logLines,
    /** Resolves to the fields of the first log event named `eventName`. */
    async waitForEvent(eventName: string) {
      const findLine = () => logLines.find((line) => line.includes(`"event":"${eventName}"`));
      await waitUntil(() => hasExited || findLine() !== undefined);
      const line = findLine();
      if (!line) throw new Error(`The process exited before ${eventName}:\n${logLines.join("\n")}`);
      return JSON.parse(line);
    },
    /** Resolves to the exit code, which is null if `signal` ended the process. */
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}
