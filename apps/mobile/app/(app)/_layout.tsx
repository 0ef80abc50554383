import { Stack } from "expo-router";
import { useReactivatedAccountSync } from "@/components/premium/useReactivatedAccountSync";
import { useLanguageSync } from "@/hooks/useLanguageSync";
import { useNotifications } from "@/hooks/useNotifications";
import { useOfflinePrefetch } from "@/hooks/useOfflinePrefetch";
import { useSubscriptionWatcher } from "@/hooks/useSubscriptionWatcher";
import { useSyncWatcher } from "@/hooks/useSyncWatcher";

/** A screen that is opened by a link or a notification has the tabs beneath it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout() {
  useSyncWatcher();
  useSubscriptionWatcher();
  useReactivatedAccountSync();
  useLanguageSync();
  useNotifications();
  useOfflinePrefetch();
  return <Stack screenOptions={{ headerShown: false }} />;
}
