import { expect, type Page, type Request } from "@playwright/test";
import type { TsuzuriClient } from "@tsuzuri/api-client";
import { readdirSync } from "node:fs";
import { basename } from "node:path";
import { TEST_INSTITUTION_ID } from "../support/accounts";
import { createDemoSession, test } from "./support/demo-fixtures";
import { pressDigits } from "./support/entry";
import { findScreenDefects } from "./support/screen-audit";
import { storeSession } from "./support/session";

const VARIANTS = [
  { locale: "ja-JP", colorScheme: "light", householdId: "sato", plan: "premium" },
  { locale: "en-GB", colorScheme: "dark", householdId: "suzuki", plan: "free" },
] as const;

const SAVE_LABEL = /保存|Save/;
const LOADING_LABEL = /読み込み中|Loading/;
/** The titles of a failed load, a crash and a missing record. */
const FAILURE_TEXT = /ませんでした|見つかりません|couldn’t|doesn’t exist/i;

/** Views that a route shows only with a query parameter. */
const QUERY_VIEWS = ["/analysis?view=assets", "/review?list=pairs", "/transactions?mode=search"];

/** Returns the patterns of the route files in `routeGroup`, such as `/accounts/[id]/login`. */
function listRoutePatterns(routeGroup: "(app)" | "(auth)"): string[] {
  const directory = new URL(`../../apps/mobile/app/${routeGroup}`, import.meta.url);
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\(\w+\)\//g, "").replace(/(\/?index)?\.tsx$/, "")}`);
}

/** Returns the value of each dynamic segment, keyed by the pattern up to that segment. */
async function loadRouteParams(api: TsuzuriClient, unsentEntryId: string) {
  return {
    "/accounts/[id]": (await api.listAccounts()).items[0].id,
    "/accounts/new/[institutionId]": TEST_INSTITUTION_ID,
    "/categories/[id]": "food",
    "/entry/[id]": unsentEntryId,
    "/groups/[id]": (await api.listGroups()).items[0].id,
    "/offers/[id]": (await api.listOffers()).items[0].id,
    "/transactions/[id]": (await api.listTransactions({ query: {} })).items[0].id,
  };
}

function resolvePath(pattern: string, routeParams: Record<string, string>): string {
  if (!pattern.includes("[")) return pattern;
  const value = routeParams[pattern.slice(0, pattern.indexOf("]") + 1)];
  if (!value) throw new Error(`loadRouteParams has no value for ${pattern}.`);
  return pattern.replace(/\[\w+\]/, value);
}

/** Saves an entry that the server rejects, so that it stays in the queue. Returns its id. */
async function createUnsentEntry(page: Page): Promise<string> {
  await page.goto("/entry/new");
  await page.route("**/transactions", (route) => route.continue({ postData: "{}" }), { times: 1 });
  await pressDigits(page, "500");
  await page.getByRole("button", { name: SAVE_LABEL }).click();
  await page.getByRole("button").and(page.getByTestId("unsent-entry")).click();
  await page.waitForURL(/\/entry\/(?!new)/);
  return basename(page.url());
}

/** Returns a function that opens a path without reloading the app, and waits for its requests. */
function createNavigator(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));

  return async function navigateTo(path: string) {
    await page.evaluate(async (url) => {
      history.pushState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
      await new Promise((resolve) => requestIdleCallback(resolve));
    }, path);
    await expect.poll(() => pendingRequests.size).toBe(0);
  };
}

async function auditPaths(page: Page, paths: string[]) {
  const navigateTo = createNavigator(page);
  for (const path of paths) {
    await navigateTo(path);
    await expect(page.getByRole("heading").first(), path).toBeVisible();
    await expect(page.getByRole("progressbar", { name: LOADING_LABEL }), path).toHaveCount(0);
    await expect(page.getByText(FAILURE_TEXT), path).toHaveCount(0);
    expect.soft(await findScreenDefects(page), path).toEqual([]);
  }
}

// One worker runs the whole file, so the demo data is seeded once.
test.describe.configure({ mode: "default", timeout: 600_000 });

for (const { locale, colorScheme, householdId, plan } of VARIANTS) {
  test.describe(`${locale}, ${colorScheme}, 320 px`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 844 } });

    test("every signed-out route is accessible, translated and fits", async ({ page }) => {
      await page.goto("/welcome");
      await page.getByRole("heading").waitFor();
      await auditPaths(page, listRoutePatterns("(auth)"));
    });

    test(`every route of a ${plan} household is accessible, translated and fits`, async ({
      page,
      context,
      backend,
      allowConsoleError,
    }) => {
      allowConsoleError(/status of 400 .*\/transactions$/);
      const session = await createDemoSession(backend, householdId);
      await storeSession(context, session);
      const unsentEntryId = await createUnsentEntry(page);
      const routeParams = await loadRouteParams(session.api, unsentEntryId);
      const paths = listRoutePatterns("(app)").map((pattern) => resolvePath(pattern, routeParams));
      await auditPaths(page, [...paths, ...QUERY_VIEWS]);
    });

    test("the not-found screen is accessible, translated and fits", async ({ page }) => {
      await page.goto("/unknown-route");
      await expect(page.getByText(FAILURE_TEXT)).toBeVisible();
      expect(await findScreenDefects(page)).toEqual([]);
    });
  });
}
