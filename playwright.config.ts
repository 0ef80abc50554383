import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  reporter: "list",
  // Sized for a loaded two-core machine. A passing test never waits this long.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ["--disable-background-networking"],
    },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
