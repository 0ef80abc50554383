import type { BrowserContext } from "@playwright/test";
import type { TestUser } from "../../support/users";

/** Stores the user's session at the next page load only, so that a sign-out survives a reload. */
export async function storeSession(context: BrowserContext, user: TestUser): Promise<void> {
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
