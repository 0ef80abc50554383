import { RequestFailure } from "@tsuzuri/api-client";
import { expect, test } from "vitest";
import { getErrorText } from "../error-text";
import { createI18n } from "../i18n";

const { t } = createI18n("en");

function createFailure(status, code, details?) {
  return new RequestFailure(status, { code, message: "Untranslated server message", details });
}

test("finds a code in the locale file of any feature", () => {
  expect(getErrorText(t, createFailure(409, "email_taken"))).toBe(
    "This address is already registered.",
  );
});

test("rounds the wait of a rate limit up to minutes", () => {
  expect(getErrorText(t, createFailure(429, "rate_limited", { retryAfterSeconds: 61 }))).toContain(
    "2 min",
  );
});

test.each([createFailure(418, "code_of_a_later_release"), new TypeError("x is undefined")])(
  "shows the generic text for %s",
  (error) => {
    expect(getErrorText(t, error)).toBe(t("common.unknownError"));
  },
);
