/** Every later release must open this storage. If a test here fails, fix the code, not the fixture. */
import { randomUUID } from "node:crypto";
import appConfig from "../../apps/mobile/app.json" with { type: "json" };
import snapshot from "../fixtures/release-1.0.0/phone-storage.json" with { type: "json" };
import { listRows } from "../support/ledger";
import { signUpUser } from "../support/users";
import { getUnsentEntries } from "./support/entry";
import { expect, test } from "./support/fixtures";
import { getLedgerRows } from "./support/ledger";

/** Returns the snapshot as it would be if `user` had been the one who signed in. */
function listStoredItems(user) {
  const { token, userId } = JSON.parse(snapshot["tsuzuri.session"]);
  let text = JSON.stringify(snapshot).replaceAll(token, user.token).replaceAll(userId, user.id);
  // Tests share a backend, where an entry's id can be used only once.
  for (const { entry } of JSON.parse(snapshot["tsuzuri.state"]).queuedEntries) {
    text = text.replaceAll(entry.id, randomUUID());
  }
  return Object.entries(JSON.parse(text));
}

test.describe("storage from release 1.0.0", () => {
  let user;
  test.beforeEach(async ({ backend, context }) => {
    user = await signUpUser(backend);
    await context.addInitScript((items) => {
      if (location.protocol !== "http:") return;
      for (const [key, value] of items) localStorage.setItem(key, value);
    }, listStoredItems(user));
  });

  test("opens signed in, in the language that was chosen", async ({ page }) => {
    await page.goto("/");

    await expect(page.getByRole("heading", { name: "ホーム" })).toBeVisible();
  });

  test("has its queued entry and receipt sent", async ({ page }) => {
    await page.goto("/");

    await expect
      .poll(() => listRows(user))
      .toMatchObject([
        { amount: -3480, source: "receipt" },
        { amount: -1200, source: "manual" },
      ]);
  });

  test("opens while the API is down", async ({ page, backend, allowConsoleError }) => {
    allowConsoleError(/status of 503/);
    // The dev entry reads its clock from /health.
    await page.route(`${backend.apiUrl}/**`, (route) =>
      route.request().url().endsWith("/health") ? route.continue() : route.fulfill({ status: 503 }),
    );

    await page.goto("/transactions");

    await expect(getUnsentEntries(page)).toHaveCount(2);
    // Another release discards the cache, because the shape of its responses may differ.
    const cachedRowCount = appConfig.expo.version === "1.0.0" ? 1 : 0;
    await expect(getLedgerRows(page, "ドトール")).toHaveCount(cachedRowCount);
  });
});
