import { createFileAccount, linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { shiftDate, toLedgerDate } from "@tsuzuri/shared";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { computeRetryTime, computeScheduledSyncTime } from "../schedule";
import { COFFEE, listAmounts } from "./fixtures";

const backend = await startFileBackend();

let user;
beforeEach(async () => {
  user = await signUpUser(backend);
  return () => user.api.deleteMe({ body: { password: user.password } });
});

function sampleDelayHours(computeTime) {
  const delays = Array.from({ length: 500 }, () => computeTime(new Date(0)).getTime() / 3_600_000);
  return { min: Math.min(...delays), max: Math.max(...delays) };
}

async function getMinutesUntilNextSync(link) {
  const { nextSyncAt } = await link.getAccount();
  return (new Date(nextSyncAt).getTime() - backend.clock.now().getTime()) / 60_000;
}

describe("a manual sync", () => {
  test("answers 429 with Retry-After within five minutes of the last sync", async () => {
    const link = await linkAccount(backend, user);
    await backend.advanceClock(100);
    const response = await fetch(`${backend.apiUrl}/accounts/${link.id}/sync`, {
      method: "POST",
      headers: { Authorization: `Bearer ${user.token}` },
    });
    expect(response.status).toBe(429);
    expect(Number(response.headers.get("Retry-After"))).toBeCloseTo(200, -2);
  });

  test("also waits five minutes after a scheduled sync", async () => {
    const link = await linkAccount(backend, user);
    await backend.advanceClock(6 * secondsInHour);
    await expect(user.api.syncAccount({ params: link.params })).rejects.toMatchObject({
      code: "sync_too_soon",
    });
  });

  test("logs in once for simultaneous requests", async () => {
    const { params, bank } = await linkAccount(backend, user);
    await backend.advanceClock(300);
    await Promise.allSettled(Array.from({ length: 5 }, () => user.api.syncAccount({ params })));
    await backend.advanceClock(0);
    expect(bank.getAttempts().attempts).toBe(2);
  });

  test("answers 404 rather than 429 to another user", async () => {
    const { params } = await linkAccount(backend, user);
    const otherUser = await signUpUser(backend);
    await expect(otherUser.api.syncAccount({ params })).rejects.toMatchObject({ status: 404 });
  });

  test("is refused for a file account", async () => {
    const { params } = await createFileAccount(user);
    await expect(user.api.syncAccount({ params })).rejects.toMatchObject({
      code: "no_stored_login",
    });
  });
});

describe("the schedule", () => {
  test("syncs four times a day", async () => {
    const link = await linkAccount(backend, user);
    for (let hour = 0; hour < 24; hour++) await backend.advanceClock(secondsInHour);
    expect(link.bank.getAttempts().attempts).toBe(1 + 4);
  });

  test("runs an overdue sync once", async () => {
    const link = await linkAccount(backend, user);
    await backend.advanceClock(30 * secondsInDay);
    expect(link.bank.getAttempts().attempts).toBe(2);
  });

  test("spreads syncs over the half hour before six hours have passed", () => {
    const { min, max } = sampleDelayHours(computeScheduledSyncTime);
    expect(min).toBeCloseTo(5.5, 1);
    expect(max).toBeCloseTo(6, 1);
  });

  test("picks up a late row dated 90 days before the last success", async () => {
    const link = await linkAccount(backend, user);
    const date = shiftDate(toLedgerDate(backend.clock.now()), -90);
    link.bank.update({ transactions: [{ ...COFFEE, date }] });
    await backend.advanceClock(30 * secondsInDay);
    expect(await listAmounts(user)).toEqual([-450]);
  });
});

describe("an outage", () => {
  test("sets institution_down and recovers without the user", async () => {
    const link = await linkAccount(backend, user, { state: "maintenance" });
    expect((await link.getAccount()).syncState).toBe("institution_down");
    link.bank.update({ state: "ok" });
    await backend.advanceClock(15 * 60);
    expect((await link.getAccount()).syncState).toBe("ok");
  });

  test("doubles the delay after each failed retry", async () => {
    const link = await linkAccount(backend, user, { state: "maintenance" });
    await backend.advanceClock(15 * 60);
    await backend.advanceClock(30 * 60);
    expect(await getMinutesUntilNextSync(link)).toBeGreaterThan(44);
  });

  test("does not lengthen the delay after a manual sync", async () => {
    const link = await linkAccount(backend, user, { state: "maintenance" });
    await link.syncAgain();
    expect(await getMinutesUntilNextSync(link)).toBeLessThanOrEqual(15);
  });

  test("caps the jittered delay at 24 hours", () => {
    const { min, max } = sampleDelayHours((now) => computeRetryTime(5000, now));
    expect(min).toBeCloseTo(18, 0);
    expect(max).toBeLessThanOrEqual(24);
  });

  test("keeps pending rows and the balance when the statement page is not understood", async () => {
    const pendingRow = { ...COFFEE, date: toLedgerDate(backend.clock.now()), pending: true };
    const link = await linkAccount(backend, user, { balance: 900, transactions: [pendingRow] });
    await link.syncAgain({ failure: "unrecognized_page", failureStage: "statement" });
    expect(await link.getAccount()).toMatchObject({ syncState: "institution_down", balance: 900 });
    expect(await listAmounts(user)).toEqual([-450]);
  });
});
