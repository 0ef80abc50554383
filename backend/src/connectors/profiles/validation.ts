import { z } from "zod";
import {
  siteProfileShapeSchema,
  type LoginStep,
  type SiteProfile,
  type StatementSource,
  type Step,
} from "./site-profile";

/** Names and labels of one-time passwords, transfer codes and card details. */
const FORBIDDEN_FIELD_PATTERNS = [
  /(?<![a-z])otp|Otp|OTP/,
  /one.?time|ワンタイム|認証コード|確認コード/i,
  /transfer.?(code|pin|pass)|乱数表|確認番号|(取引|振込|確認用|第[2二])(暗証|パスワード)/i,
  /card.?(no|num)|cc.?num|cvv|cvc|security.?code|カード ?番号|セキュリティー?コード/i,
];

function isForbiddenFieldName(name: string): boolean {
  return FORBIDDEN_FIELD_PATTERNS.some((pattern) => pattern.test(name.normalize("NFKC")));
}

/** Returns null if `pattern` is not a regular expression. */
function countCaptureGroups(pattern: string): number | null {
  try {
    // The empty alternative always matches, and a match has one entry for each group.
    return (new RegExp(`${new RegExp(pattern).source}|`).exec("")?.length ?? 1) - 1;
  } catch {
    return null;
  }
}

function listCredentialFields(steps: LoginStep[]) {
  return steps.flatMap((step, stepIndex) =>
    Object.entries(step.fields).flatMap(([name, field]) =>
      typeof field === "string" ? [] : [{ ...field, name, stepIndex }],
    ),
  );
}

function listStatementSteps({ steps, download, nextPage, previousMonth }: StatementSource): Step[] {
  return [...steps, download, nextPage, previousMonth].filter((step) => step !== undefined);
}

function* findLoginProblems({ login, loginIdField, knownPages }: SiteProfile) {
  const fields = listCredentialFields(login.steps);
  const idFields = fields.filter((field) => field.source === "loginId");
  const passwordFields = fields.filter((field) => field.source === "password");
  if (idFields.length === 0) yield "login.steps must send the login ID";
  if (passwordFields.length !== 1 || passwordFields[0]?.stepIndex !== login.steps.length - 1) {
    yield "login.steps must send the password exactly once, in the last step";
  }
  if (!knownPages.some((page) => page.meaning === "wrong_login")) {
    yield "knownPages must include a wrong_login page";
  }

  const groupCount = countCaptureGroups(loginIdField.format?.pattern ?? "");
  if (groupCount === null) {
    yield "loginIdField.format.pattern is not a regular expression";
  } else if (idFields.some(({ group = 0 }) => group > groupCount)) {
    yield "login.steps refer to a capture group that loginIdField.format.pattern lacks";
  }

  const names = [...fields.map((field) => field.name), ...Object.values(loginIdField.label)];
  for (const name of names.filter(isForbiddenFieldName)) {
    yield `"${name}" names a one-time password, a transfer code or a card detail, which are never stored`;
  }
}

function* findOriginProblems(profile: SiteProfile) {
  const steps = [
    { url: profile.login.url },
    ...profile.login.skippableNotices.map((notice) => notice.next),
    ...profile.accountList.steps,
    ...profile.subAccounts.flatMap((group) => listStatementSteps(group.statement)),
    profile.logout,
  ];
  for (const step of steps) {
    if ("url" in step && !profile.origins.includes(new URL(step.url).origin)) {
      yield `${step.url} is not on one of the profile's origins`;
    }
  }
}

function hasDateField(step: Step): boolean {
  return "form" in step && Object.values(step.fields).some((field) => typeof field !== "string");
}

function* findSubAccountProblems({ subAccounts, accountList }: SiteProfile) {
  if (new Set(subAccounts.map((group) => group.key)).size < subAccounts.length) {
    yield "subAccounts must have distinct keys";
  }
  if (accountList.isSingleUse && accountList.steps.length === 0) {
    yield "accountList.isSingleUse requires accountList.steps";
  }
  for (const { key, statement } of subAccounts) {
    if (Boolean(statement.download) === Boolean(statement.table)) {
      yield `The statement of ${key} must have either download or table`;
    }
    if (statement.nextPage && statement.previousMonth) {
      yield `The statement of ${key} cannot have both nextPage and previousMonth`;
    }
    const selectsDates =
      statement.previousMonth ?? listStatementSteps(statement).some(hasDateField);
    if (Boolean(selectsDates) !== Boolean(statement.historyMonths)) {
      yield `The statement of ${key} must have historyMonths exactly when it has a date field or previousMonth`;
    }
  }
}

/** Validates a profile's shape and then the rules that span fields. The error lists each problem. */
export function parseSiteProfile(input: unknown): SiteProfile {
  const result = siteProfileShapeSchema.safeParse(input);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const problems = [
    ...findLoginProblems(result.data),
    ...findOriginProblems(result.data),
    ...findSubAccountProblems(result.data),
  ];
  if (problems.length > 0) throw new Error(problems.join("\n"));
  return result.data;
}
