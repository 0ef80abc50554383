import { matchesLoginIdFormat, type BankLogin } from "@tsuzuri/shared";
import { buildFormRequest, findForm } from "./browser/forms";
import type { SiteRequest } from "./browser/http-session";
import { matchesPage, splitSelection, type Page, type Selection } from "./browser/page";
import type { SiteVisit } from "./browser/site-visit";
import { KnownPageError, SiteError } from "./errors";
import type { LoginStep, SiteProfile } from "./profiles/site-profile";

/** Autofill tokens by which a page marks a one-time code or a card detail. */
const FORBIDDEN_AUTOCOMPLETE = /one-time-code|cc-/i;

function getFieldValue(
  field: LoginStep["fields"][string],
  login: BankLogin,
  { loginIdField }: SiteProfile,
): string {
  if (typeof field === "string") return field;
  if (field.source === "password") return login.password;
  if (field.group === undefined || !loginIdField.format) return login.loginId;
  return (
    new RegExp(`^(?:${loginIdField.format.pattern})$`).exec(login.loginId)?.[field.group] ?? ""
  );
}

/** Guards against a page that has changed, where a wrong submission could lock the login. */
function assertCredentialForm(form: Selection, step: LoginStep): void {
  if (form.attr("method")?.toLowerCase() !== "post") {
    throw new SiteError("untrusted_target", `${step.form} would put credentials in a URL`);
  }
  for (const input of splitSelection(form.find("input"))) {
    const name = input.attr("name") ?? "";
    const field = step.fields[name];
    if (typeof field !== "object") continue;
    if (FORBIDDEN_AUTOCOMPLETE.test(input.attr("autocomplete") ?? "")) {
      throw new SiteError("unrecognized_page", `${name} asks for a one-time code or a card detail`);
    }
    if (field.source === "password" && input.attr("type")?.toLowerCase() !== "password") {
      throw new SiteError("unrecognized_page", `${name} is not a password input`);
    }
  }
}

function buildLoginRequest(visit: SiteVisit, page: Page, step: LoginStep, login: BankLogin) {
  visit.throwIfKnownPage(page);
  const elements = findForm(page.root, step) ?? visit.rejectPage(page, step.form);
  assertCredentialForm(elements.form, step);
  const values = new Map(
    Object.entries(step.fields).map(([name, field]) => [
      name,
      getFieldValue(field, login, visit.profile),
    ]),
  );
  return buildFormRequest(page, { ...elements, values });
}

/** Submits every login step but the last, and returns that step's request, which is not yet sent. */
export async function preparePasswordRequest(
  visit: SiteVisit,
  login: BankLogin,
): Promise<SiteRequest> {
  const { profile } = visit;
  if (!matchesLoginIdFormat(login.loginId, profile.loginIdField)) {
    throw new KnownPageError("wrong_login");
  }
  let request: SiteRequest = { url: new URL(profile.login.url) };
  for (const step of profile.login.steps) {
    request = buildLoginRequest(visit, await visit.openPage(request), step, login);
  }
  visit.assertSendable(request);
  return request;
}

/** Reads the reply to the password. Resolves only once the site shows its `login.success` page. */
export async function confirmLogin(visit: SiteVisit): Promise<void> {
  const { success, skippableNotices } = visit.profile.login;
  for (let noticeCount = 0; noticeCount <= visit.limits.maxSkippedNotices; noticeCount++) {
    const { page } = visit.currentContext;
    // Checked first: a rejection mistaken for a success would be retried until the login locks.
    visit.throwIfKnownPage(page);
    if (matchesPage(page, success)) return;
    const notice =
      skippableNotices.find((matcher) => matchesPage(page, matcher)) ??
      visit.rejectPage(page, success.selector);
    await visit.followSteps([notice.next]);
  }
  throw new SiteError("limit_exceeded", "The notices exceed maxSkippedNotices");
}
