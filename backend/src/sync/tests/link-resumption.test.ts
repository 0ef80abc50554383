import { createFileAccount, linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createAlertUser } from "@test/notifications";
import { setSubscription } from "@test/premium";
import { shiftDate, toLedgerDate } from "@tsuzuri/shared";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { describe, expect, test } from "vitest";

const backend = await startFileBackend();

const getToday = () => toLedgerDate(backend.clock.now());

function advanceToTomorrow(time: string) {
  const targetTime = Date.parse(`${shiftDate(getToday(), 1)}T${time}+09:00`);
  return backend.advanceClock((targetTime - backend.clock.now().getTime()) / 1000);
}

function appendRow({ bank }, amount: number) {
  bank.appendTransaction({ id: `row${amount}`, date: getToday(), amount, description: "ローソン" });
}

/** Leaves the clock at 23:00 in Tokyo, with both links just synced. */
async function createDowngradedUser(pausedLinkOptions = {}) {
  await advanceToTomorrow("23:00");
  const { user, device, link } = await createAlertUser(backend, {
    settings: { showDetails: true },
  });
  await Promise.all(Array.from({ length: 9 }, () => createFileAccount(user)));
  const pausedLink = await linkAccount(backend, user, pausedLinkOptions);
  await setSubscription(backend, user, { status: "expired" });
  const listPushTexts = () => device.listPushes().map(({ title, body }) => title + body);
  return { user, activeLink: link, pausedLink, listPushTexts };
}

describe.each([
  ["subscribing", ({ user }) => setSubscription(backend, user)],
  [
    "choosing it",
    ({ user, pausedLink }) =>
      user.api.chooseActiveAccounts({ body: { accountIds: [pausedLink.id] } }),
  ],
  [
    "deleting another link",
    ({ user, activeLink }) => user.api.deleteAccount({ params: activeLink.params }),
  ],
])("a link resumed by %s", (_name, resumeLink) => {
  test("runs its missed sync at once", async () => {
    const fixture = await createDowngradedUser();
    await backend.advanceClock(secondsInDay);
    await resumeLink(fixture);
    await backend.advanceClock(0);
    expect(fixture.pausedLink.bank.getAttempts().attempts).toBe(2);
  });

  test("does not resend a rejected password", async () => {
    const fixture = await createDowngradedUser({ typedPassword: "wrong" });
    await backend.advanceClock(secondsInDay);
    await resumeLink(fixture);
    await backend.advanceClock(0);
    expect(fixture.pausedLink.bank.getAttempts().attempts).toBe(1);
  });
});

describe("after a lapse that spans midnight and no scheduled sync", () => {
  test("the paused link announces only rows from the day on which it resumed", async () => {
    const { user, pausedLink, listPushTexts } = await createDowngradedUser();
    appendRow(pausedLink, -111);
    await advanceToTomorrow("01:00");
    await setSubscription(backend, user);
    appendRow(pausedLink, -222);
    await pausedLink.syncAgain();
    expect(listPushTexts()).toEqual([expect.stringContaining("222")]);
  });

  test("a link that stayed active announces a row of the day before", async () => {
    const { user, activeLink, listPushTexts } = await createDowngradedUser();
    appendRow(activeLink, -111);
    await advanceToTomorrow("01:00");
    await setSubscription(backend, user);
    await activeLink.syncAgain();
    expect(listPushTexts()).toEqual([expect.stringContaining("111")]);
  });
});

test("a renewal does not mark a resumed link's rows as history", async () => {
  const { user, pausedLink, listPushTexts } = await createDowngradedUser();
  await setSubscription(backend, user);
  appendRow(pausedLink, -111);
  await backend.advanceClock(2 * secondsInHour);
  await setSubscription(backend, user, { remainingDays: 60 });
  await pausedLink.syncAgain();
  expect(listPushTexts()).toEqual([expect.stringContaining("111")]);
});
