import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createApp } from "./create-app";
import { parseApiUrl } from "./lib/api-url";
import { billing } from "./platform/billing";
import { openBrowser } from "./platform/browser";
import { camera } from "./platform/camera";
import { DateTimePicker } from "./platform/DateTimePicker";
import { pickFile } from "./platform/file-picker";
import { notificationCenter } from "./platform/notification-center";
import { push } from "./platform/push";
import { reminders } from "./platform/reminders";
import { photoStorage, pickPhoto } from "./platform/photos";
import { ScreenCaptureGuard } from "./platform/ScreenCaptureGuard";
import { removeSharedFiles, shareCsvFile } from "./platform/share-sheet";
import { recognizeText } from "./platform/text-recognition";
import { tokenStorage } from "./platform/token-storage";

const { Root } = createApp({
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  appVersion: Constants.expoConfig?.version ?? "",
  deviceName: Constants.deviceName,
  clock: { now: () => new Date() },
  tokenStorage,
  billing,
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

registerRootComponent(Root);
