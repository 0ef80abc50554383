import appConfig from "@/app.json";
import { createApp } from "@/create-app";
import { selectUserId } from "@/store/selectors";
import { createBilling } from "./adapters/billing";
import { openBrowser } from "./adapters/browser";
import { camera } from "./adapters/camera";
import { clock } from "./adapters/clock";
import { DateTimePicker } from "./adapters/DateTimePicker";
import { pickFile } from "./adapters/file-picker";
import { push } from "./adapters/notifications/push";
import { reminders } from "./adapters/notifications/reminders";
import { notificationCenter } from "./adapters/notifications/system";
import { photoStorage, pickPhoto, recognizeText } from "./adapters/photos";
import { ScreenCaptureGuard } from "./adapters/ScreenCaptureGuard";
import { removeSharedFiles, shareCsvFile } from "./adapters/share-sheet";
import { tokenStorage } from "./adapters/token-storage";
import { devConfig } from "./config";

/** The real app with browser adapters in place of the device's. */
export const devApp = createApp({
  apiUrl: devConfig.apiUrl,
  appVersion: appConfig.expo.version,
  deviceName: "Web browser",
  clock,
  tokenStorage,
  billing: createBilling(getSignedInUserId),
  pickFile,
  camera,
  pickPhoto,
  recognizeText,
  photoStorage,
  shareCsvFile,
  removeSharedFiles,
  DateTimePicker,
  ScreenCaptureGuard,
  openBrowser,
  notificationCenter,
  push,
  reminders,
});

export function getSignedInUserId(): string | undefined {
  return selectUserId(devApp.runtime.store.getState());
}
