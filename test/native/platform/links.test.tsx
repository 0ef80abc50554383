import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { billing } from "@/platform/billing";
import { openBrowser } from "@/platform/browser";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

test("openBrowser uses the in-app browser", async () => {
  await openBrowser("https://api.example/pages/faq");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://api.example/pages/faq");
});

test("billing opens the management page of the native module's store", async () => {
  await billing.openManagementPage();

  const expectedHost = Platform.select({ ios: "apps.apple.com", android: "play.google.com" });
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});
