import { expect, type BrowserContext, type Page } from "@playwright/test";
import { linkAccount } from "../../support/accounts";
import type { TestBackend } from "../../support/backend";
import { createRowPoster } from "../../support/notifications";
import { setSubscription } from "../../support/premium";
import type { TestUser } from "../../support/users";
import { getButton } from "./accounts";

export function getSwitch(page: Page, name: string) {
  return page.getByRole("switch", { name });
}

/** The banners that the phone's system shows, newest first. */
export function getSystemNotifications(page: Page) {
  return page.getByTestId("system-notification");
}

export async function answerSystemDialog(page: Page, name: "Allow" | "Don’t allow") {
  await page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();
}

export async function grantPermission(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    if (location.protocol === "http:")
      localStorage.setItem("tsuzuri.dev.notificationPermission", "granted");
  });
}

export function waitForDeviceRegistration(page: Page) {
  return page.waitForResponse(
    (response) => response.url().endsWith("/devices") && response.request().method() === "POST",
  );
}

/** Opens `path` as a premium user with one link, on a phone that is registered for pushes. */
export async function openWithPushOn(
  { page, backend, user }: { page: Page; backend: TestBackend; user: TestUser },
  path: string,
) {
  await setSubscription(backend, user);
  await user.api.updateAlertSettings({ body: { newTxPush: true } });
  const link = await linkAccount(backend, user);
  await grantPermission(page.context());
  await Promise.all([waitForDeviceRegistration(page), page.goto(path)]);
  return { link, syncNewRows: createRowPoster(backend, link) };
}

export async function chooseTime(page: Page, rowName: RegExp, time: string): Promise<void> {
  await getButton(page, rowName).click();
  await page.getByTestId("date-time-input").fill(time);
  await getButton(page, "Done").click();
}

/** Waits until the phone's earliest scheduled reminder is at `time`, or until it has none. */
export async function expectNextReminder(page: Page, time: string | null): Promise<void> {
  const readNextFireTime = () =>
    page.evaluate(
      () => JSON.parse(localStorage.getItem("tsuzuri.dev.reminders") ?? "[]")[0]?.fireAt ?? null,
    );
  await expect.poll(readNextFireTime).toBe(time && new Date(time).toISOString());
}

/** The app follows within 15 seconds, or at its next launch. */
export function advanceClockTo(backend: TestBackend, time: string): Promise<void> {
  return backend.advanceClock((Date.parse(time) - backend.clock.now().getTime()) / 1000);
}
