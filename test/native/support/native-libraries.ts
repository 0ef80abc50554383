/** Mocks of the native libraries for which neither jest-expo nor the library supplies one. */

const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));

const keychain = new Map();

export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "whenUnlockedThisDeviceOnly",
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
  deleteItemAsync: async (key) => void keychain.delete(key),
};

export const notifications = {
  AndroidImportance: { HIGH: "high" },
  AndroidNotificationVisibility: { PRIVATE: "private" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationReceivedListener: createListenerMock(),
  addNotificationResponseReceivedListener: createListenerMock(),
  addPushTokenListener: createListenerMock(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "android", data: "device-token" })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
};

export const visionCamera = {
  Camera: jest.fn(() => null),
  VisionCamera: { cameraPermissionStatus: "authorized", requestCameraPermission: jest.fn() },
  useCameraDevice: jest.fn(() => ({ hasTorch: true })),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: "/mock/cache/photo.jpg" }),
  }),
};

export const storeBilling = {
  store: process.env.EXPO_OS === "ios" ? "app_store" : "play",
  getPrice: async () => "¥500",
  listPurchases: async () => [],
  addListener: createListenerMock(),
};
