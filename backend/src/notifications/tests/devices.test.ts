import { startFileBackend } from "@test/file-backend";
import { createAlertUser, registerDevice } from "@test/notifications";
import { signUpUser } from "@test/users";
import { expect, test } from "vitest";

const backend = await startFileBackend();
const RETRY_DELAY_SECONDS = 1000;

const deferNextPush = () =>
  backend.standIns.push.setFailure("ios", { reason: "Shutdown", count: 1 });

test("each of a user's devices gets the push", async () => {
  const { user, device, syncNewRows } = await createAlertUser(backend);
  const tablet = await registerDevice(backend, user, { platform: "ios" });
  const androidPhone = await registerDevice(backend, user, { platform: "android" });

  await syncNewRows({});

  for (const { listPushes } of [device, tablet, androidPhone]) expect(listPushes()).toHaveLength(1);
});

test("registering a token twice gives one push", async () => {
  const { user, device, syncNewRows } = await createAlertUser(backend);
  await registerDevice(backend, user, { token: device.token, previousToken: device.token });

  await syncNewRows({});

  expect(device.listPushes()).toHaveLength(1);
});

test("a rotated token takes over the queued pushes of the previous one", async () => {
  const { user, device, syncNewRows } = await createAlertUser(backend);
  deferNextPush();
  await syncNewRows({});

  const rotatedDevice = await registerDevice(backend, user, { previousToken: device.token });
  await backend.advanceClock(RETRY_DELAY_SECONDS);

  expect(device.listPushes()).toEqual([]);
  expect(rotatedDevice.listPushes()).toHaveLength(1);
});

test("another user's token cannot be replaced", async () => {
  const { device, syncNewRows } = await createAlertUser(backend);
  await registerDevice(backend, await signUpUser(backend), { previousToken: device.token });

  await syncNewRows({});

  expect(device.listPushes()).toHaveLength(1);
});

test("after sign-out the device gets neither queued nor new pushes", async () => {
  const { user, device, link, syncNewRows } = await createAlertUser(backend);
  deferNextPush();
  await syncNewRows({});

  await user.api.signOut();
  link.bank.appendTransaction({ date: "2027-01-07", amount: -300, description: "SHOP" });
  await backend.advanceClock(7 * 3600);

  expect(device.listPushes()).toEqual([]);
});

test("a token that a second user registers gets nothing more of the first user's", async () => {
  const { device, syncNewRows } = await createAlertUser(backend);
  deferNextPush();
  await syncNewRows({});

  await registerDevice(backend, await signUpUser(backend), { token: device.token });
  await syncNewRows({ amount: -300 });
  await backend.advanceClock(RETRY_DELAY_SECONDS);

  expect(device.listPushes()).toEqual([]);
});

test("the twenty-first device replaces the one that registered longest ago", async () => {
  const { user, device, syncNewRows } = await createAlertUser(backend);
  const laterDevices = await Promise.all(
    Array.from({ length: 20 }, () => registerDevice(backend, user)),
  );

  await syncNewRows({});

  expect(device.listPushes()).toEqual([]);
  expect(laterDevices.flatMap(({ listPushes }) => listPushes())).toHaveLength(20);
});

test("punctuation in a token reaches APNs unchanged", async () => {
  const { user, syncNewRows } = await createAlertUser(backend);
  const device = await registerDevice(backend, user, { token: "phone/1?a=[b]#100%" });

  await syncNewRows({});

  expect(device.listPushes()).toHaveLength(1);
});

test.each([
  ["an unknown platform", { platform: "web" }],
  ["an empty token", { token: "" }],
  ["a control character", { token: "a\u0000b" }],
  ["an oversized token", { token: "a".repeat(2049) }],
])("%s is refused", async (_name, options) => {
  const user = await signUpUser(backend);

  await expect(registerDevice(backend, user, options)).rejects.toMatchObject({ status: 400 });
});
