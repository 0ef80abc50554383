import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** The app's container, which excludes the dev panel. */
const APP_SELECTOR = ".phone";
const CONTROL_ROLES = ["button", "link", "tab", "checkbox", "radio", "switch", "textbox", "slider"];
/** In an ARIA snapshot, a role is followed by its quoted accessible name. */
const UNNAMED_CONTROL = new RegExp(`^ *- (${CONTROL_ROLES.join("|")})\\b(?! ").*`, "gm");
/** A dotted identifier such as `home.latest.title`, unless it is the domain of an address. */
const TRANSLATION_KEY = /(?<![\w@.])[a-z]\w+(\.\w+)+/g;
const UNFILLED_PLACEHOLDER = /\{\{\w+\}\}/g;
/** Every `Pressable` has a tabindex. A switch's target is its row, which is a `Pressable`. */
const TOUCH_TARGET_SELECTOR = ":is([tabindex], textarea, input:not([role=switch]))";
const MIN_TOUCH_TARGET_SIZE = 44;

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include(APP_SELECTOR)
    .options({ resultTypes: ["violations"] })
    // The default mode opens a second page for each run, to merge the results of iframes.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Returns elements outside the viewport's width, and amounts that are truncated. */
function findOverflowingElements(page: Page): Promise<string[]> {
  return page.locator(`${APP_SELECTOR} :visible`).evaluateAll((elements) => {
    const horizontalScrollers = elements.filter(
      (element) => getComputedStyle(element).overflowX === "auto",
    );
    return elements
      .filter((element) => !horizontalScrollers.some((scroller) => scroller.contains(element)))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isOutsideViewport =
          Math.round(left) < 0 || Math.round(right) > document.documentElement.clientWidth;
        const isAmount = element instanceof HTMLElement && /^.?¥[\d,]+$/.test(element.textContent);
        return isOutsideViewport || (isAmount && element.scrollWidth > element.clientWidth);
      })
      .map((element) => `<${element.localName}> ${element.textContent}`);
  });
}

/** The app sets no `hitSlop`, so a control's box is also its touch target on a phone. */
function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(`${APP_SELECTOR} ${TOUCH_TARGET_SELECTOR}:visible`).evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.textContent;
        return Math.round(Math.min(width, height)) < minSize ? [`${name} ${width}×${height}`] : [];
      }),
    MIN_TOUCH_TARGET_SIZE,
  );
}

/** Returns a description of each accessibility, layout or translation defect on the screen. */
export async function findScreenDefects(page: Page): Promise<string[]> {
  const ariaSnapshot = await page.locator(APP_SELECTOR).ariaSnapshot();
  const defectsByKind = {
    "axe violation": await findSeriousViolations(page),
    "horizontal overflow": await findOverflowingElements(page),
    "small touch target": await findSmallTouchTargets(page),
    "control without a name": ariaSnapshot.match(UNNAMED_CONTROL) ?? [],
    "translation key": ariaSnapshot.match(TRANSLATION_KEY) ?? [],
    "unfilled placeholder": ariaSnapshot.match(UNFILLED_PLACEHOLDER) ?? [],
  };
  return Object.entries(defectsByKind).flatMap(([kind, defects]) =>
    defects.map((defect) => `${kind}: ${defect}`),
  );
}
