import type { BrowserContext } from "@playwright/test";
import type { TestBackend } from "../../support/backend";
import type { TestUser } from "../../support/users";

/** The page's globals. The benchmarks import this file, and are compiled without DOM types. */
declare const location: { protocol: string };
declare const localStorage: {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
};

/** Points the dev app at `backend` from the next page load on. */
export async function storeBackendUrls(context: BrowserContext, backend: TestBackend) {
  const { apiUrl, controlUrl } = backend;
  await context.addInitScript(
    (tsuzuriDevConfig) => Object.assign(globalThis, { tsuzuriDevConfig }),
    { apiUrl, controlUrl, hasPersistentBanners: true },
  );
}

/** Stores the user's session at the next page load only, so that a sign-out survives a reload. */
export async function storeSession(
  context: BrowserContext,
  user: Pick<TestUser, "id" | "token">,
): Promise<void> {
  await context.addInitScript(
    (session) => {
      const markerKey = `test.sessionStored.${session.token}`;
      if (location.protocol !== "http:" || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, "true");
      localStorage.setItem("tsuzuri.session", JSON.stringify(session));
    },
    { version: 1, token: user.token, userId: user.id },
  );
}
