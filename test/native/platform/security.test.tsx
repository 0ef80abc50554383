import AsyncStorage from "@react-native-async-storage/async-storage";
import { render } from "@testing-library/react-native";
import * as ScreenCapture from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { ScreenCaptureGuard } from "@/platform/ScreenCaptureGuard";
import { tokenStorage } from "@/platform/token-storage";

jest.mock("expo-screen-capture", () => ({
  usePreventScreenCapture: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

describe("tokenStorage", () => {
  beforeEach(() => tokenStorage.write("secret-token"));

  test("reads the written value", async () => {
    expect(await tokenStorage.read()).toBe("secret-token");
  });

  test("binds the value to this device", () => {
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("tsuzuri.session", "secret-token", {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });

  test("keeps the value out of AsyncStorage", () => {
    expect(AsyncStorage.setItem.mock.calls).toEqual([["tsuzuri.installed", "true"]]);
  });

  test("ignores a keychain value from before a reinstall", async () => {
    await AsyncStorage.clear();

    expect(await tokenStorage.read()).toBeNull();
  });

  test("removes the value", async () => {
    await tokenStorage.remove();

    expect(await tokenStorage.read()).toBeNull();
  });
});

describe("ScreenCaptureGuard", () => {
  test("each instance prevents capture under its own key", () => {
    render(
      <>
        <ScreenCaptureGuard />
        <ScreenCaptureGuard />
      </>,
    );

    expect(new Set(ScreenCapture.usePreventScreenCapture.mock.calls.flat()).size).toBe(2);
  });

  test("blurs the app switcher until it unmounts, on iOS only", () => {
    const expectedCount = Platform.select({ ios: 1, android: 0 });

    render(<ScreenCaptureGuard />).unmount();

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(expectedCount);
    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(expectedCount);
  });
});
