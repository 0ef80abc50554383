import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";

// FlashList's setup supplies layout sizes, but also replaces the list with a removed export.
jest.dontMock("@shopify/flash-list");
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(),
}));
jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context/jest/mock").default,
  useSafeAreaInsets: () => jest.requireActual("./device").SAFE_AREA_INSETS,
}));
jest.mock("expo-secure-store", () => jest.requireActual("./native-libraries").secureStore);
jest.mock("expo-notifications", () => jest.requireActual("./native-libraries").notifications);
jest.mock(
  "react-native-vision-camera",
  () => jest.requireActual("./native-libraries").visionCamera,
);
// Only the gesture handler loads Reanimated, which is optional there and slow to compile.
jest.mock("react-native-reanimated", () => ({}));

globalThis.expo.modules.StoreBilling = jest.requireActual("./native-libraries").storeBilling;

// Hermes has only Collator, DateTimeFormat and NumberFormat.
for (const name of [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
]) {
  delete Intl[name];
}

const consoleMessages = [];
for (const level of ["error", "warn"]) {
  jest
    .spyOn(console, level)
    .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
}

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
