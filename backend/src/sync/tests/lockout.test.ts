import { linkAccount, TEST_INSTITUTION_ID } from "@test/accounts";
import { createBankLogin } from "@test/bank";
import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";

const backend = await startFileBackend();

let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

async function pullTenTimesOverOneDay({ params }) {
  for (let pullCount = 0; pullCount < 10; pullCount++) {
    await backend.advanceClock(secondsInDay / 10);
    await user.api.syncAccount({ params });
  }
}

async function enterPassword(link, password) {
  const body = { ...link.bank.credentials, password };
  await user.api.setCredentials({ params: link.params, body });
  await backend.advanceClock(0);
}

/** Links `credentials` for `userCount` new users at once, and returns those users. */
async function linkForNewUsers(credentials, userCount) {
  const users = await Promise.all(Array.from({ length: userCount }, () => signUpUser(backend)));
  const body = { institutionId: TEST_INSTITUTION_ID, ...credentials };
  await Promise.all(users.map(({ api }) => api.createAccount({ body })));
  await backend.advanceClock(0);
  return users;
}

describe("a rejected password", () => {
  test("is sent once, whatever the schedule and the user's pulls", async () => {
    const link = await linkAccount(backend, user, { typedPassword: "wrong" });
    await pullTenTimesOverOneDay(link);
    await user.api.retryAccount({ params: link.params });
    await backend.advanceClock(0);
    expect((await link.getAccount()).syncState).toBe("auth_failed");
    expect(link.bank.getAttempts()).toEqual({ attempts: 1, rejected: 1 });
  });

  test("stops a link whose password was changed at the bank", async () => {
    const link = await linkAccount(backend, user);
    link.bank.update({ password: "changed" });
    await backend.advanceClock(secondsInDay);
    await backend.advanceClock(secondsInDay);
    expect(link.bank.getAttempts()).toEqual({ attempts: 2, rejected: 1 });
  });

  test("is counted, so that the app can warn before a lock-out", async () => {
    const link = await linkAccount(backend, user, { typedPassword: "wrong" });
    await enterPassword(link, "wrong again");
    expect((await link.getAccount()).rejectionCount).toBe(2);
  });

  test("is cleared at once by the correct one", async () => {
    const link = await linkAccount(backend, user, { typedPassword: "wrong" });
    await enterPassword(link, link.bank.credentials.password);
    expect(await link.getAccount()).toMatchObject({ syncState: "ok", rejectionCount: 0 });
  });
});

describe("an unclear answer to the password", () => {
  test.each(["http_500", "disconnect", "unrecognized_page"])(
    "%s stops the link",
    async (failure) => {
      const link = await linkAccount(backend, user, { failure });
      await pullTenTimesOverOneDay(link);
      expect(await link.getAccount()).toMatchObject({
        syncState: "needs_action",
        needsActionReason: "unclear_response",
        rejectionCount: 1,
      });
      expect(link.bank.getAttempts().attempts).toBe(1);
    },
  );

  test("is retried once the user confirms", async () => {
    const link = await linkAccount(backend, user, { failure: "http_500" });
    link.bank.update({ failure: null });
    await backend.advanceClock(300);
    await user.api.retryAccount({ params: link.params });
    await backend.advanceClock(0);
    expect(await link.getAccount()).toMatchObject({ syncState: "ok", needsActionReason: null });
  });
});

describe("a page that needs the user", () => {
  test.each([
    ["password_expired", "password_expired"],
    ["needs_otp", "one_time_code"],
    ["notice", "notice_to_read"],
    ["locked", "login_locked"],
  ])("%s is reported as %s and is not retried", async (state, needsActionReason) => {
    const link = await linkAccount(backend, user, { state });
    await backend.advanceClock(2 * secondsInDay);
    expect(await link.getAccount()).toMatchObject({ syncState: "needs_action", needsActionReason });
    expect(link.bank.getAttempts().attempts).toBe(1);
  });

  test("syncs on request once it is dealt with", async () => {
    const link = await linkAccount(backend, user, { state: "notice" });
    await link.syncAgain({ state: "ok" });
    expect((await link.getAccount()).syncState).toBe("ok");
  });
});

describe("the daily limit of rejections", () => {
  async function exhaustLimit() {
    const link = await linkAccount(backend, user, { typedPassword: "wrong" });
    for (let index = 0; index < 5; index++) await enterPassword(link, `wrong-${index}`);
    return link;
  }

  test("withholds the sixth password and says why", async () => {
    const link = await exhaustLimit();
    expect((await link.getAccount()).needsActionReason).toBe("too_many_rejections");
    expect(link.bank.getAttempts()).toEqual({ attempts: 5, rejected: 5 });
  });

  test("ends after a day", async () => {
    const link = await exhaustLimit();
    await backend.advanceClock(secondsInDay);
    await enterPassword(link, link.bank.credentials.password);
    expect((await link.getAccount()).syncState).toBe("ok");
  });

  test("holds across users who submit at the same time", async () => {
    const bank = createBankLogin(backend);
    await linkForNewUsers({ ...bank.credentials, password: "wrong" }, 8);
    expect(bank.getAttempts()).toEqual({ attempts: 5, rejected: 5 });
  });

  test("survives the deletion of the user", async () => {
    const { bank } = await exhaustLimit();
    await user.api.deleteMe({ body: { password: user.password } });
    await linkForNewUsers({ ...bank.credentials, password: "wrong" }, 1);
    expect(bank.getAttempts().rejected).toBe(5);
  });

  test("does not count correct passwords that are in progress", async () => {
    const bank = createBankLogin(backend, { delayMs: 300 });
    await linkForNewUsers(bank.credentials, 8);
    expect(bank.getAttempts()).toEqual({ attempts: 8, rejected: 0 });
  });

  test("does not stop a link whose password works", async () => {
    const link = await linkAccount(backend, user);
    await linkForNewUsers({ ...link.bank.credentials, password: "wrong" }, 5);
    await link.syncAgain();
    expect((await link.getAccount()).syncState).toBe("ok");
  });

  test("holds when a password that many users share is changed", async () => {
    const bank = createBankLogin(backend);
    await linkForNewUsers(bank.credentials, 8);
    bank.update({ password: "changed" });
    await backend.advanceClock(6 * secondsInHour);
    expect(bank.getAttempts().rejected).toBe(5);
  });
});
