import { test as base, expect } from "@playwright/test";
import type { TestBackend } from "../../support/backend";
import { signUpUser, type TestUser } from "../../support/users";
import { createBackendPool } from "./backend-pool";
import { storeBackendUrls, storeSession } from "./session";
import { recordToasts } from "./toasts";

interface TestFixtures {
  /** The real API, worker and stand-ins. The date is 2027-01-07 there and in the app. */
  backend: TestBackend;
  /** A new free user. A test that takes this fixture starts signed in. */
  user: TestUser;
  /**
   * Any console error or page error fails the test, except those that match an allowed pattern.
   * Chromium logs each failed request, as `status of 402` or `net::ERR_FAILED`.
   */
  allowConsoleError: (pattern: RegExp) => void;
}

interface WorkerFixtures {
  backendPool: ReturnType<typeof createBackendPool>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backendPool: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const pool = createBackendPool();
      await use(pool);
      await pool.stop();
    },
    { scope: "worker" },
  ],

  backend: async ({ backendPool }, use) => use(await backendPool.acquireBackend()),

  baseURL: process.env.WEB_BUILD_URL,

  context: async ({ context, backend }, use) => {
    await storeBackendUrls(context, backend);
    await recordToasts(context);
    await use(context);
  },

  user: async ({ backend, context, locale }, use) => {
    const user = await signUpUser(backend, { language: locale?.startsWith("ja") ? "ja" : "en" });
    await storeSession(context, user);
    await use(user);
  },

  allowConsoleError: [
    async ({ context }, use) => {
      const errors: string[] = [];
      const allowedPatterns: RegExp[] = [];
      context.on("console", (message) => {
        if (message.type() === "error") errors.push(`${message.text()} ${message.location().url}`);
      });
      context.on("weberror", (event) => errors.push(event.error().stack ?? String(event.error())));

      await use((pattern) => allowedPatterns.push(pattern));

      const unexpectedErrors = errors.filter(
        (error) => !allowedPatterns.some((pattern) => pattern.test(error)),
      );
      expect(unexpectedErrors, "console errors and page errors").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
