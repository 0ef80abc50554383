import getPort from "get-port";
import { spawn } from "node:child_process";
import { openSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { SetupError } from "./database-setup";
import { DEV_APP_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./expo-cli";

/** Browser storage belongs to the origin, so the same port is used whenever it is free. */
const PREFERRED_PORT_OFFSET = 4081;
const POLL_INTERVAL_MS = 250;

interface WebAppOptions {
  apiUrl: string;
  controlUrl: string;
  logFilePath: string;
}

async function fetchText(url: URL): Promise<string | undefined> {
  const response = await fetch(url).catch(() => undefined);
  return response?.ok ? response.text() : undefined;
}

/** Starts Metro for the dev entry. Resolves to the app's URL once the first bundle is built. */
export async function startWebApp({ apiUrl, controlUrl, logFilePath }: WebAppOptions) {
  const preferredPort = Math.min(Number(new URL(apiUrl).port) + PREFERRED_PORT_OFFSET, 65_535);
  const port = await getPort({ port: preferredPort });
  const logFile = openSync(logFilePath, "w");
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, "start", "--web", "--localhost", "--port", String(port)],
    {
      cwd: DEV_APP_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_CONTROL_URL: controlUrl,
      },
      stdio: ["ignore", logFile, logFile],
    },
  );
  process.on("exit", () => metro.kill());

  const url = new URL(`http://localhost:${port}`);
  let page: string | undefined;
  while (page === undefined && metro.exitCode === null && metro.signalCode === null) {
    await sleep(POLL_INTERVAL_MS);
    page = await fetchText(url);
  }
  const bundlePath = page?.match(/<script src="([^"]+)"/)?.[1];
  if (!bundlePath || !(await fetchText(new URL(bundlePath, url)))) {
    throw new SetupError(`The app could not be bundled. See ${logFilePath}`);
  }
  return url.origin;
}
