import type { PushDevice } from "@tsuzuri/shared";
import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import type { PushService } from "@/lib/notification-services";

async function toPushDevice({ type, data }: Notifications.DevicePushToken): Promise<PushDevice> {
  const token = String(data);
  if (type !== "ios") return { platform: "android", token, environment: "production" };
  const isSandbox = (await getIosPushNotificationServiceEnvironmentAsync()) === "development";
  return { platform: "ios", token, environment: isSandbox ? "sandbox" : "production" };
}

/** Uses the native APNs or FCM token. Expo's push service is not involved. */
export const push: PushService = {
  registerDevice: async () => toPushDevice(await Notifications.getDevicePushTokenAsync()),
  unregisterDevice: Notifications.unregisterForNotificationsAsync,
  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((token) => {
      void toPushDevice(token).then(handler);
    });
    return () => subscription.remove();
  },
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(
      ({ request: { trigger } }) => {
        if (trigger && "type" in trigger && trigger.type === "push") handler();
      },
    );
    return () => subscription.remove();
  },
};
