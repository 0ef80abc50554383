import type { ComponentType } from "react";
import type { BillingService } from "./billing";
import type { NotificationCenter, PushService, ReminderScheduler } from "./notification-services";
import type { ReceiptServices } from "./receipt-services";

/** Holds one secret string: the serialised session. */
export interface TokenStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  remove: () => Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Call once. Separate from picking, so that an oversized file need not be loaded. */
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's copy without reading it. `readBytes` also deletes it. */
  discard: () => void;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device and the build. An entry point supplies it. */
export interface AppServices extends ReceiptServices {
  apiUrl: string;
  appVersion: string;
  /** Shown in the list of signed-in devices. */
  deviceName: string | undefined;
  clock: { now: () => Date };
  tokenStorage: TokenStorage;
  billing: BillingService;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes `text` as UTF-8 and opens the share sheet. Also resolves when the user cancels. */
  shareCsvFile: (fileName: string, text: string) => Promise<void>;
  /** Deletes the app's copy of the last file that `shareCsvFile` wrote. */
  removeSharedFiles: () => void;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Blocks screenshots and screen recording for as long as it is mounted. */
  ScreenCaptureGuard: ComponentType;
  openBrowser: (url: string) => Promise<void>;
  notificationCenter: NotificationCenter;
  push: PushService;
  reminders: ReminderScheduler;
}
