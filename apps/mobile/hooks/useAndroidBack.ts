import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While the screen is focused and `onBack` is set, Android's back button calls it instead. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || onBack === undefined) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
