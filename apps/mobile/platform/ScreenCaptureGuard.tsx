import { usePreventScreenCapture } from "expo-screen-capture";
import { useId } from "react";

export function ScreenCaptureGuard() {
  // A key for each instance, so that unmounting one guard does not release another.
  usePreventScreenCapture(useId());
  return null;
}
