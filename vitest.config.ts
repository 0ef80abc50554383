import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

export default defineConfig({
  resolve: {
    alias: { "@test": resolvePath("test/support"), "@": resolvePath("apps/mobile") },
  },
  test: {
    projects: [
      { extends: true, test: { name: "app", include: ["apps/**/*.test.ts"] } },
      {
        extends: true,
        // These files mock no module and each has its own database, so they share loaded modules.
        test: {
          name: "server",
          include: ["{backend,dev,packages,test}/**/*.test.ts"],
          isolate: false,
        },
      },
    ],
    // Sized for a loaded two-core machine. A passing test never waits this long.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    // The heaviest test files open about 30 connections each, and a stock PostgreSQL allows 100.
    maxWorkers: 2,
  },
});
