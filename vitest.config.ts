import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

export default defineConfig({
  resolve: {
    alias: { "@test": resolvePath("test/support"), "@": resolvePath("apps/mobile") },
  },
  test: {
    include: ["{apps,backend,dev,packages,test}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The heaviest test files open about 30 connections each, and a stock PostgreSQL allows 100.
    maxWorkers: 3,
  },
});
