import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationCenter, NotificationPermission } from "@/lib/notification-services";

// Without a handler, the system shows nothing while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

export const notificationCenter: NotificationCenter = {
  async configureChannels(names) {
    if (Platform.OS !== "android") return;
    for (const [channelId, name] of Object.entries(names)) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      });
    }
  },
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  openSystemSettings: Linking.openSettings,
  onOpen(handler) {
    // A tap that launched the app can arrive both as the last response and through the listener.
    let lastIdentifier: string | undefined;
    function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      if (request.identifier === lastIdentifier) return;
      lastIdentifier = request.identifier;
      handler(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
  dismissAll: Notifications.dismissAllNotificationsAsync,
};
