import { readdirSync } from "node:fs";
import path from "node:path";

const APP_DIRECTORY = path.resolve(__dirname, "../../../apps/mobile/app");

const fileNames = readdirSync(APP_DIRECTORY, { recursive: true }).filter((fileName) =>
  /\.tsx?$/.test(fileName),
);

/** The equivalent of Metro's `require.context`, which Jest lacks. */
export const routeModules = Object.assign(
  (key) => jest.requireActual(path.join(APP_DIRECTORY, key)),
  { keys: () => fileNames.map((fileName) => `./${fileName}`) },
);

/** Converts `(app)/accounts/[id]/index.tsx` to `/accounts/[id]`. */
function toRoutePattern(fileName) {
  const segments = fileName.replace(/\.tsx?$/, "").split("/");
  return `/${segments.filter((segment) => segment !== "index" && !segment.startsWith("(")).join("/")}`;
}

export function listRoutePatterns() {
  return fileNames.filter((fileName) => !fileName.endsWith("_layout.tsx")).map(toRoutePattern);
}

export function loadRouteComponent(pattern) {
  return routeModules(fileNames.find((fileName) => toRoutePattern(fileName) === pattern)).default;
}
