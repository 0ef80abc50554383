import { router } from "expo-router";
import { useIsOnline } from "@/hooks/useIsOnline";

/** The props of any button that starts Add Account. */
export function useAddAccount(navigationMethod: "push" | "replace" = "push") {
  return { isDisabled: !useIsOnline(), onPress: () => router[navigationMethod]("/accounts/new") };
}
