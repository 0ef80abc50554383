import type { DateRange } from "@tsuzuri/shared";
import type { DateField, Step } from "../profiles/site-profile";
import { buildFormRequest, findForm } from "./forms";
import { resolveUrl, type SiteRequest } from "./http-session";
import type { Page, Selection } from "./page";

/** Where a step starts. Without `scope`, its selector searches the whole page. */
export interface StepContext {
  page: Page;
  scope?: Selection;
  dates: DateRange;
}

function formatDateField({ source, format }: DateField, dates: DateRange): string {
  const [year = "", month = "", day = ""] = dates[source].split("-");
  return format
    .replace("yyyy", year)
    .replace("MM", month)
    .replace("dd", day)
    .replace("M", String(Number(month)))
    .replace("d", String(Number(day)));
}

export function describeStep(step: Step): string {
  if ("url" in step) return step.url;
  return "link" in step ? step.link : [step.form, step.button].join(" ").trim();
}

/** Returns undefined if the step's link or form is absent. */
export function buildStepRequest(
  step: Step,
  { page, scope = page.root, dates }: StepContext,
): SiteRequest | undefined {
  if ("url" in step) return { url: new URL(step.url), referrer: page.url };
  if ("link" in step) {
    const href = scope.find(step.link).attr("href");
    return href === undefined ? undefined : { url: resolveUrl(href, page.url), referrer: page.url };
  }
  const elements = findForm(scope, step);
  if (!elements) return undefined;
  const values = new Map(
    Object.entries(step.fields).map(([name, field]) => [
      name,
      typeof field === "string" ? field : formatDateField(field, dates),
    ]),
  );
  return buildFormRequest(page, { ...elements, values });
}
