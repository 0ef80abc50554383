import { createRequire } from "node:module";
import path from "node:path";

export const DEV_APP_DIRECTORY = path.resolve(import.meta.dirname, "../app");

export const EXPO_CLI_PATH = createRequire(path.join(DEV_APP_DIRECTORY, "package.json")).resolve(
  "expo/bin/cli",
);

/** Keeps Expo from contacting its services and from opening a browser or a debugger. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};
