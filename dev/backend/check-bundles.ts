/** `npm run check:bundles`: exports the iOS and Android bundles and fails if they hold dev code. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./expo-cli";

const APP_DIRECTORY = path.resolve(import.meta.dirname, "../../apps/mobile");
/** Source maps give paths from the root of the repository. */
const PRODUCTION_ENTRY = "/apps/mobile/index.ts";
const DEV_SOURCE = /^\/(dev|test|bench)\/|\/node_modules\/react-native-web\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(APP_DIRECTORY, "dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, "export", "-p", "ios", "-p", "android", "--source-maps", "--no-bytecode"],
  { cwd: APP_DIRECTORY, env: EXPO_ENVIRONMENT, stdio: ["ignore", "ignore", "inherit"] },
);

for (const platform of ["ios", "android"]) {
  const sources = listBundledSources(platform);
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}.`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds dev code:\n${devSources.join("\n")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
