import { describe, expect, test, vi } from "vitest";
import { startStandInBank } from "./stand-in-connector";

const { createLogin } = await startStandInBank({ id: "minamo-bank", type: "bank" });

const FAILURE_CAUSES = [
  ["http_500", "http_error"],
  ["disconnect", "network_error"],
  ["unrecognized_page", "unrecognized_page"],
  ["echo_credentials", "unrecognized_page"],
];

describe("the password", () => {
  test.each([" a b ", "p&w=+%41\"'<>\\", "パス〜ﾜｰﾄﾞ🔑é", "&#128273;", "\uFEFFa\r\nb"])(
    "reaches the bank exactly as %j",
    async (text) => {
      const result = await createLogin({ loginId: text, password: text }).fetchResult();
      expect(result.outcome).toBe("ok");
    },
  );

  test("is sent once when it is wrong", async () => {
    const login = createLogin();
    login.update({ password: "changed" });
    expect(await login.fetchResult()).toEqual({ outcome: "auth_failed" });
    expect(login.getAttempts()).toEqual({ attempts: 1, rejected: 1 });
  });

  test("is not sent if the attempt cannot be recorded", async () => {
    const login = createLogin();
    const error = new Error("database unavailable");
    await expect(
      login.fetchResult({ beforePasswordSent: () => Promise.reject(error) }),
    ).rejects.toBe(error);
    expect(login.getAttempts().attempts).toBe(0);
  });

  test("is not sent during maintenance", async () => {
    const beforePasswordSent = vi.fn();
    const result = await createLogin({ state: "maintenance" }).fetchResult({ beforePasswordSent });
    expect(result).toEqual({
      outcome: "institution_down",
      isLoginAccepted: false,
      cause: "maintenance",
    });
    expect(beforePasswordSent).not.toHaveBeenCalled();
  });

  test("is not sent to an institution without a profile", async () => {
    const result = await createLogin().fetchResult({
      institution: { id: "unknown", type: "bank" },
    });
    expect(result).toMatchObject({ outcome: "institution_down", cause: "missing_profile" });
  });
});

test.each([
  ["needs_otp", "one_time_code"],
  ["password_expired", "password_expired"],
  ["secret_question", "extra_verification"],
  ["notice", "notice_to_read"],
  ["locked", "login_locked"],
])("the state %s needs action for the reason %s", async (state, reason) => {
  expect(await createLogin({ state }).fetchResult()).toEqual({ outcome: "needs_action", reason });
});

describe.each(FAILURE_CAUSES)("the failure %s", (failure, cause) => {
  test("before the password is an outage", async () => {
    const result = await createLogin({ failure, failureStage: "login_id" }).fetchResult();
    expect(result).toEqual({ outcome: "institution_down", isLoginAccepted: false, cause });
  });

  test("in reply to the password is unclear, and the password is not resent", async () => {
    const login = createLogin({ failure, failureStage: "password" });
    expect(await login.fetchResult()).toEqual({
      outcome: "needs_action",
      reason: "unclear_response",
      cause,
    });
    expect(login.getAttempts().attempts).toBe(1);
  });

  test("at the statement is an outage, not an empty statement", async () => {
    const result = await createLogin({ failure, failureStage: "statement" }).fetchResult();
    expect(result).toEqual({ outcome: "institution_down", isLoginAccepted: true, cause });
  });

  test("at the statement still ends in a logout", async () => {
    const login = createLogin({ failure, failureStage: "statement" });
    await login.fetchResult();
    expect(login.countOpenSessions()).toBe(0);
  });

  test("at the logout leaves a good result standing", async () => {
    const login = createLogin({ failure, failureStage: "logout" });
    expect((await login.fetchResult()).outcome).toBe("ok");
    expect(login.countOpenSessions()).toBe(1);
  });
});

test("a reply to the password that never comes is unclear", async () => {
  const result = await createLogin({ failure: "hang" }).fetchResult({
    limits: { requestTimeoutMs: 2000 },
  });
  expect(result).toEqual({ outcome: "needs_action", reason: "unclear_response", cause: "timeout" });
});

test("a successful fetch logs out", async () => {
  const login = createLogin();
  await login.fetchSubAccounts();
  expect(login.countOpenSessions()).toBe(0);
});
