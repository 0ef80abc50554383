import { defineConfig } from "vitest/config";
import baseConfig from "../../vitest.config.ts";

/** `npm run check:release`. It installs packages, so `npm test` leaves it out. */
export default defineConfig({
  resolve: baseConfig.resolve,
  test: { ...baseConfig.test, projects: undefined, include: ["test/release/*.check.ts"] },
});
