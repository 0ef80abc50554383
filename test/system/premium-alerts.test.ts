import { createFileAccount, linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createAlertUser, loadDeliveries } from "@test/notifications";
import { setStorePurchase, setSubscription } from "@test/premium";
import { storeNameSchema, toLedgerDate } from "@tsuzuri/shared";
import { secondsInDay } from "date-fns/constants";
import { describe, expect, test } from "vitest";

const backend = await startFileBackend();

function createBankRow() {
  return {
    id: "new",
    date: toLedgerDate(backend.clock.now()),
    amount: -800,
    description: "ローソン",
  };
}

/** Quiet hours that begin now and last two hours. */
function createCurrentQuietHours() {
  const formatTime = (offsetMs: number) =>
    new Date(backend.clock.now().getTime() + offsetMs).toLocaleTimeString("en-GB", {
      timeZone: "Asia/Tokyo",
      timeStyle: "short",
    });
  return { start: formatTime(0), end: formatTime(7_200_000) };
}

describe.each(storeNameSchema.options)(
  "when a sync and a check of %s are due together",
  (store) => {
    test("a renewal keeps the push", async () => {
      const { user, device, link } = await createAlertUser(backend, { store });
      setStorePurchase(backend, user, { remainingDays: 60 });
      link.bank.appendTransaction(createBankRow());
      await backend.advanceClock(31 * secondsInDay);
      expect(device.listPushes()).toHaveLength(1);
    });

    test("a renewal keeps the 11th link syncing", async () => {
      const { user } = await createAlertUser(backend, { store });
      await Promise.all(Array.from({ length: 9 }, () => createFileAccount(user)));
      const extraLink = await linkAccount(backend, user);
      setStorePurchase(backend, user, { remainingDays: 60 });
      await backend.advanceClock(31 * secondsInDay);
      expect(extraLink.bank.getAttempts().attempts).toBe(2);
    });

    test("a refund stops the push", async () => {
      const { user, device, link } = await createAlertUser(backend, { store });
      setStorePurchase(backend, user, { status: "revoked" });
      link.bank.appendTransaction(createBankRow());
      await backend.advanceClock(secondsInDay);
      expect(device.listPushes()).toEqual([]);
    });
  },
);

test("subscribing again announces new rows, and none from the lapse", async () => {
  const { user, device, syncNewRows } = await createAlertUser(backend, {
    settings: { showDetails: true },
  });
  await setSubscription(backend, user, { status: "expired" });
  await syncNewRows({ amount: -111 });
  await setSubscription(backend, user);
  await syncNewRows({ amount: -222 });
  expect(device.listPushes().map(({ title, body }) => title + body)).toEqual([
    expect.stringContaining("222"),
  ]);
});

describe("a push that quiet hours hold", () => {
  async function createUserWithHeldPush() {
    const { user, syncNewRows } = await createAlertUser(backend, {
      settings: { quietHours: createCurrentQuietHours() },
    });
    await syncNewRows({});
    return user;
  }

  test("is sent after a renewal", async () => {
    const user = await createUserWithHeldPush();
    await setSubscription(backend, user, { remainingDays: 1 / 24, autoRenew: true });
    await backend.advanceClock(7200);
    expect(await loadDeliveries(backend, user)).toMatchObject([{ state: "sent" }]);
  });

  test("is dropped after a lapse, even if the user has subscribed again", async () => {
    const user = await createUserWithHeldPush();
    await setSubscription(backend, user, { status: "expired" });
    await setSubscription(backend, user);
    await backend.advanceClock(7200);
    expect(await loadDeliveries(backend, user)).toMatchObject([
      { state: "dropped", reason: "premium_lapsed" },
    ]);
  });
});
