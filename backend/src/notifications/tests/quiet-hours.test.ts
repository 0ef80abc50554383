import { startFileBackend } from "@test/file-backend";
import { createAlertUser, listAlertMail } from "@test/notifications";
import { addHours } from "date-fns/addHours";
import { expect, test } from "vitest";
import { getQuietHoursEnd } from "../worker/delivery-policy";

const backend = await startFileBackend();
const tokyoTimeFormat = new Intl.DateTimeFormat("en-GB", {
  timeStyle: "short",
  timeZone: "Asia/Tokyo",
});

/** The quiet hours began an hour ago and end in two hours. */
function createUserInQuietHours() {
  const now = backend.clock.now();
  const [start, end] = [-1, 2].map((hours) => tokyoTimeFormat.format(addHours(now, hours)));
  return createAlertUser(backend, { settings: { quietHours: { start, end } } });
}

test.each([
  ["22:00", "07:00", "21:59", null],
  ["22:00", "07:00", "22:00", "2027-01-08T07:00+09:00"],
  ["22:00", "07:00", "06:59", "2027-01-07T07:00+09:00"],
  ["22:00", "07:00", "07:00", null],
  ["09:00", "17:00", "12:00", "2027-01-07T17:00+09:00"],
  ["09:00", "17:00", "08:00", null],
  ["09:00", "17:00", "18:00", null],
])("quiet hours from %s to %s, seen at %s in Tokyo, end at %s", (start, end, time, expectedEnd) => {
  const now = new Date(`2027-01-07T${time}+09:00`);

  expect(getQuietHoursEnd({ start, end }, now)).toEqual(expectedEnd && new Date(expectedEnd));
});

test("a push is held during quiet hours and sent when they end", async () => {
  const { device, syncNewRows } = await createUserInQuietHours();
  await syncNewRows({});
  await backend.advanceClock(3600);
  expect(device.listPushes()).toEqual([]);

  await backend.advanceClock(3600);

  expect(device.listPushes()).toHaveLength(1);
});

test("turning quiet hours off releases the held pushes", async () => {
  const { user, device, syncNewRows } = await createUserInQuietHours();
  await syncNewRows({});

  await user.api.updateAlertSettings({ body: { quietHours: null } });
  await backend.advanceClock(0);

  expect(device.listPushes()).toHaveLength(1);
});

test("quiet hours do not hold an e-mail", async () => {
  const { user, syncNewRows } = await createUserInQuietHours();

  await syncNewRows({ amount: -150_000 });

  expect(listAlertMail(backend, user)).toHaveLength(1);
});

test("quiet hours do not hold a test push", async () => {
  const { user, device } = await createUserInQuietHours();

  await user.api.sendTestNotice({ body: { medium: "push" } });
  await backend.advanceClock(0);

  expect(device.listPushes()).toHaveLength(1);
});
