import { linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createAlertUser, listAlertMail } from "@test/notifications";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { expect, test } from "vitest";

const backend = await startFileBackend();

const updateSettings = (user, body) => user.api.updateAlertSettings({ body });
const sendTest = (user, medium) => user.api.sendTestNotice({ body: { medium } });

test("everything is off for a new user", async () => {
  const user = await signUpUser(backend);

  expect(await user.api.getAlertSettings()).toEqual({
    newTxPush: false,
    showDetails: false,
    mutedAccountIds: [],
    quietHours: null,
    largeMoveThreshold: null,
    reminderTime: null,
  });
});

test("an omitted field keeps its value", async () => {
  const { user } = await createAlertUser(backend, { settings: { showDetails: true } });

  await updateSettings(user, { newTxPush: true, largeMoveThreshold: null, reminderTime: "21:00" });

  expect(await user.api.getAlertSettings()).toMatchObject({
    showDetails: true,
    largeMoveThreshold: null,
    reminderTime: "21:00",
  });
});

test.each([
  { largeMoveThreshold: 0 },
  { largeMoveThreshold: -1 },
  { largeMoveThreshold: 1.5 },
  { largeMoveThreshold: 1e20 },
  { reminderTime: "24:00" },
  { reminderTime: "9pm" },
  { newTxPush: "yes" },
  { quietHours: { start: "22:00", end: "22:00" } },
  { mutedAccountIds: ["not-an-id"] },
])("%o is refused", async (body) => {
  const user = await signUpUser(backend);

  await expect(updateSettings(user, body)).rejects.toMatchObject({ status: 400 });
});

test("another user's account cannot be muted", async () => {
  const { link } = await createAlertUser(backend);
  const otherUser = await signUpUser(backend);

  const request = updateSettings(otherUser, { mutedAccountIds: [link.id] });

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test("a muted account that was deleted does not block muting another", async () => {
  const { user, link } = await createAlertUser(backend);
  const otherLink = await linkAccount(backend, user);
  await updateSettings(user, { mutedAccountIds: [link.id] });
  await user.api.deleteAccount({ params: link.params });

  const settings = await updateSettings(user, { mutedAccountIds: [link.id, otherLink.id] });

  expect(settings.mutedAccountIds).toEqual([otherLink.id]);
});

test("a test push reaches the device and stays out of the list", async () => {
  const { user, device } = await createAlertUser(backend);

  await sendTest(user, "push");
  await backend.advanceClock(0);

  expect(device.listPushes()).toMatchObject([{ title: "Test notification" }]);
  expect((await user.api.listNotices({ query: {} })).items).toEqual([]);
});

test("a test e-mail reaches the confirmed address", async () => {
  const { user } = await createAlertUser(backend);

  await sendTest(user, "mail");
  await backend.advanceClock(0);

  expect(listAlertMail(backend, user)).toMatchObject([{ subject: "Tsuzuri: test email" }]);
});

test.each([
  ["push", "no_device"],
  ["mail", "email_unconfirmed"],
])("a %s test with no recipient says %s", async (medium, code) => {
  const user = await signUpUser(backend);
  await setSubscription(backend, user);

  await expect(sendTest(user, medium)).rejects.toMatchObject({ status: 409, code });
});

test("the twenty-first test in an hour is refused", async () => {
  const { user } = await createAlertUser(backend);
  await Promise.all(Array.from({ length: 20 }, () => sendTest(user, "push")));

  await expect(sendTest(user, "push")).rejects.toMatchObject({ status: 429 });
});
