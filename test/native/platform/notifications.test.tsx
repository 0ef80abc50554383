import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notificationCenter } from "@/platform/notification-center";
import { push } from "@/platform/push";
import { reminders } from "@/platform/reminders";

jest.mock("expo-application", () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));

const emitEvent = (addListener, event) => addListener.mock.lastCall[0](event);

describe("notificationCenter", () => {
  test.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "undetermined"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("maps the permission %j to %s", async (status, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(status);

    expect(await notificationCenter.getPermission()).toBe(expectedPermission);
  });

  test("creates private channels, on Android only", async () => {
    await notificationCenter.configureChannels({ transactions: "入出金" });

    const channel = { name: "入出金", importance: "high", lockscreenVisibility: "private" };
    const expectedCalls = Platform.select({ android: [["transactions", channel]], ios: [] });
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
  });

  test("reports the tap that launched the app once", () => {
    const data = { noticeId: "notice-1" };
    const response = { notification: { request: { identifier: "push-1", content: { data } } } };
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    const handleOpen = jest.fn();

    notificationCenter.onOpen(handleOpen);
    emitEvent(Notifications.addNotificationResponseReceivedListener, response);

    expect(handleOpen.mock.calls).toEqual([[data]]);
  });
});

describe("push", () => {
  test.each([
    ["android", null, "production"],
    ["ios", "development", "sandbox"],
    ["ios", "production", "production"],
    ["ios", null, "production"],
  ])(
    "registers an %s token with the entitlement %s for %s",
    async (platform, entitlement, environment) => {
      Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({
        type: platform,
        data: "token",
      });
      getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(entitlement);

      expect(await push.registerDevice()).toEqual({ platform, token: "token", environment });
    },
  );

  test("reports a changed token", async () => {
    const changedDevice = new Promise((resolve) => push.onTokenChange(resolve));

    emitEvent(Notifications.addPushTokenListener, { type: "android", data: "new-token" });

    expect(await changedDevice).toMatchObject({ token: "new-token" });
  });

  test.each([
    [{ type: "push" }, 1],
    [{ type: "date" }, 0],
    [null, 0],
  ])("reports a notification with the trigger %j %i times", (trigger, expectedCount) => {
    const handleReceive = jest.fn();
    push.onReceive(handleReceive);

    emitEvent(Notifications.addNotificationReceivedListener, { request: { trigger } });

    expect(handleReceive).toHaveBeenCalledTimes(expectedCount);
  });
});

describe("reminders", () => {
  const fireAt = new Date("2027-01-07T21:00:00+09:00");
  const createReminder = (id) => ({ id, title: "Title", body: "Body", fireAt });
  let scheduledRequests;

  beforeEach(() => {
    scheduledRequests = [];
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
      scheduledRequests.push(request),
    );
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
      scheduledRequests = [];
    });
  });

  test("schedules a reminder at its time, on the reminder channel", async () => {
    await reminders.replaceReminders([createReminder("today")]);

    expect(scheduledRequests).toMatchObject([{ trigger: { date: fireAt, channelId: "reminder" } }]);
  });

  test("the last of two concurrent replacements wins", async () => {
    await Promise.all([
      reminders.replaceReminders([createReminder("old-1"), createReminder("old-2")]),
      reminders.replaceReminders([createReminder("new")]),
    ]);

    expect(scheduledRequests).toMatchObject([{ identifier: "new" }]);
  });

  test("a failed replacement does not block the next", async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Scheduling failed."));
    await expect(reminders.replaceReminders([createReminder("old")])).rejects.toThrow();

    await reminders.replaceReminders([createReminder("new")]);

    expect(scheduledRequests).toMatchObject([{ identifier: "new" }]);
  });
});
