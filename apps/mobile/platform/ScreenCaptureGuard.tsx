import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  usePreventScreenCapture,
} from "expo-screen-capture";
import { useEffect, useId } from "react";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export function ScreenCaptureGuard() {
  // A key for each instance, so that unmounting one guard does not release another.
  usePreventScreenCapture(useId());

  // On Android, preventing capture also blanks the app switcher's preview.
  useEffect(() => {
    if (Platform.OS !== "ios") return;
    void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return () => void disableAppSwitcherProtectionAsync();
  }, []);

  return null;
}
