import type { PushChannelId, PushDevice, PushText } from "@tsuzuri/shared";

type Unsubscribe = () => void;

/** `undetermined` means that the system will show its prompt if the app asks. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export const REMINDER_CHANNEL_ID = "reminder";
type ChannelNames = Record<PushChannelId | typeof REMINDER_CHANNEL_ID, string>;

/** What pushes and reminders have in common on the device. */
export interface NotificationCenter {
  /** Creates or renames the Android channels. Android prompts for permission only once one exists. */
  configureChannels: (names: ChannelNames) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  /** Passes the data of each tapped notification, once, including a tap that launched the app. */
  onOpen: (handler: (data: unknown) => void) => Unsubscribe;
  /** Removes the app's notifications from the tray. */
  dismissAll: () => Promise<void>;
}

export interface PushService {
  /** Obtains this device's token from APNs or FCM. */
  registerDevice: () => Promise<PushDevice>;
  unregisterDevice: () => Promise<void>;
  onTokenChange: (handler: (device: PushDevice) => void) => Unsubscribe;
  /** Reports each push that arrives in the foreground. The system shows its banner. */
  onReceive: (handler: () => void) => Unsubscribe;
}

export interface Reminder extends PushText {
  id: string;
  fireAt: Date;
}

export interface ReminderScheduler {
  /** Cancels the scheduled reminders and schedules `reminders`. Calls take effect in order. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
}
