import { router } from "expo-router";

/** A screen that was opened by a link may have no previous screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
