import { createFileAccount, linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import {
  createAlertUser,
  createRowPoster,
  listAlertMail,
  loadDeliveries,
  registerDevice,
} from "@test/notifications";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { FREE_LINK_LIMIT, shiftDate, toLedgerDate } from "@tsuzuri/shared";
import { expect, test } from "vitest";

const backend = await startFileBackend();

const updateSettings = (user, body) => user.api.updateAlertSettings({ body });

/** Leaves one push waiting for its retry in 15 minutes. */
async function createQueuedPush() {
  const setup = await createAlertUser(backend);
  backend.standIns.push.setFailure("ios", { reason: "ServiceUnavailable", count: 1 });
  await setup.syncNewRows({});
  return setup;
}

test.each([{ newTxPush: true }, { largeMoveThreshold: 100_000 }])(
  "a free user cannot set %o",
  async (body) => {
    const user = await signUpUser(backend);

    await expect(updateSettings(user, body)).rejects.toMatchObject({
      status: 402,
      code: "alerts_locked",
    });
  },
);

test("a free user can set the reminder", async () => {
  const user = await signUpUser(backend);
  const body = { newTxPush: false, largeMoveThreshold: null, reminderTime: "21:00" };

  expect(await updateSettings(user, body)).toMatchObject(body);
});

test("a lapsed user can change the reminder while repeating the remembered choices", async () => {
  const { user } = await createAlertUser(backend);
  await setSubscription(backend, user, { status: "expired" });
  const body = { newTxPush: true, largeMoveThreshold: 100_000, reminderTime: "08:30" };

  expect(await updateSettings(user, body)).toMatchObject(body);
});

test("a lapsed user cannot change the threshold", async () => {
  const { user } = await createAlertUser(backend);
  await setSubscription(backend, user, { status: "expired" });

  await expect(updateSettings(user, { largeMoveThreshold: 5000 })).rejects.toMatchObject({
    status: 402,
  });
});

test("rows stored before the purchase are not announced", async () => {
  const user = await signUpUser(backend);
  const device = await registerDevice(backend, user);
  const syncNewRows = createRowPoster(backend, await linkAccount(backend, user));
  await syncNewRows({ amount: -100 });

  await setSubscription(backend, user);
  await updateSettings(user, { newTxPush: true, showDetails: true });
  await syncNewRows({ amount: -200 });

  expect(device.listPushes()).toMatchObject([{ title: expect.stringContaining("¥200") }]);
});

test.each([
  ["grace", 1],
  ["expired", 0],
  ["revoked", 0],
])("a large row in status %s gives %i pushes and e-mails", async (status, expectedCount) => {
  const { user, device, syncNewRows } = await createAlertUser(backend);
  await setSubscription(backend, user, { status });

  await syncNewRows({ amount: -150_000 });

  expect(device.listPushes()).toHaveLength(expectedCount);
  expect(listAlertMail(backend, user)).toHaveLength(expectedCount);
});

test("resubscribing restores the choices, with no backlog", async () => {
  const { user, device, syncNewRows } = await createAlertUser(backend);
  await setSubscription(backend, user, { status: "expired" });
  await syncNewRows({ amount: -150_000 });

  await setSubscription(backend, user);
  await syncNewRows({ amount: -260_000 });

  expect(device.listPushes()).toHaveLength(1);
  expect(listAlertMail(backend, user)).toMatchObject([
    { text: expect.stringContaining("260,000") },
  ]);
});

test("a queued push is dropped after a revocation", async () => {
  const { user, device } = await createQueuedPush();

  await setSubscription(backend, user, { status: "revoked" });
  await backend.advanceClock(1000);

  expect(device.listPushes()).toEqual([]);
  expect(await loadDeliveries(backend, user)).toMatchObject([
    { state: "dropped", reason: "premium_lapsed" },
  ]);
});

test("a queued push is dropped after push is turned off", async () => {
  const { user } = await createQueuedPush();

  await updateSettings(user, { newTxPush: false });
  await backend.advanceClock(1000);

  expect(await loadDeliveries(backend, user)).toMatchObject([
    { state: "dropped", reason: "turned_off" },
  ]);
});

test("a link that resumes after a downgrade announces only rows from that day on", async () => {
  const { user, device } = await createAlertUser(backend, { settings: { showDetails: true } });
  for (let count = 1; count < FREE_LINK_LIMIT; count++) await createFileAccount(user);
  const syncNewRows = createRowPoster(backend, await linkAccount(backend, user));
  await setSubscription(backend, user, { status: "expired" });
  await backend.advanceClock(5 * 86_400);

  await setSubscription(backend, user);
  await backend.advanceClock(0);
  const yesterday = shiftDate(toLedgerDate(backend.clock.now()), -1);
  await syncNewRows({ date: yesterday, amount: -150_000 }, { amount: -200 });

  expect(device.listPushes()).toMatchObject([{ title: "New withdrawal −¥200" }]);
  expect(listAlertMail(backend, user)).toEqual([]);
});
