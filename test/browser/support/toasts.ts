import { expect, type BrowserContext, type Page } from "@playwright/test";

declare global {
  var shownToasts: Set<string>;
}

/** A toast closes by itself, so each page records the text of those that it shows. */
export async function recordToasts(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    globalThis.shownToasts = new Set();
    new MutationObserver(() => {
      const toast = document.querySelector(".phone [role=status]");
      if (toast) shownToasts.add(toast.textContent);
    }).observe(document, { childList: true, subtree: true });
  });
}

/** Waits until the page has shown a toast that contains `text`, even if it has since closed. */
export async function expectToast(page: Page, text: string | RegExp): Promise<void> {
  await expect.poll(() => page.evaluate(() => [...shownToasts].join("\n"))).toMatch(text);
}
