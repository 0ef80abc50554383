import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Counts the app's returns to the foreground. An effect that depends on it runs at each. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") setForegroundCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
  return foregroundCount;
}
