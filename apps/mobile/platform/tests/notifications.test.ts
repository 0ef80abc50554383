import * as Notifications from "expo-notifications";
import { beforeEach, expect, test, vi } from "vitest";
import { notificationCenter } from "../notification-center";
import { reminders } from "../reminders";

const scheduledIds = vi.hoisted(() => new Set());

vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-linking", () => ({ openSettings: vi.fn() }));
vi.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  scheduleNotificationAsync: async ({ identifier }) => scheduledIds.add(identifier),
  cancelAllScheduledNotificationsAsync: vi.fn(async () => scheduledIds.clear()),
  addNotificationResponseReceivedListener: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  dismissAllNotificationsAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

const REMINDERS = ["first", "second"].map((id) => ({
  id,
  title: "",
  body: "",
  fireAt: new Date(),
}));

beforeEach(() => scheduledIds.clear());

test("a launch tap that also reaches the listener is handled once", () => {
  const data = { transactionId: "row" };
  const response = { notification: { request: { identifier: "push", content: { data } } } };
  vi.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
  const handler = vi.fn();

  notificationCenter.onOpen(handler);
  const [listener] = vi.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;
  listener(response);

  expect(handler).toHaveBeenCalledExactlyOnceWith(data);
});

test("cancelling while reminders are being scheduled leaves none", async () => {
  await Promise.all([reminders.replaceReminders(REMINDERS), reminders.replaceReminders([])]);

  expect([...scheduledIds]).toEqual([]);
});

test("a failed replacement does not block the next", async () => {
  vi.mocked(Notifications.cancelAllScheduledNotificationsAsync).mockRejectedValueOnce(
    new Error("Unavailable"),
  );
  await expect(reminders.replaceReminders([])).rejects.toThrow("Unavailable");

  await reminders.replaceReminders(REMINDERS);

  expect([...scheduledIds]).toEqual(["first", "second"]);
});
