import { requireNativeModule } from "expo";
import { openURL } from "expo-linking";
import { createNativeBilling, type StoreBillingModule } from "@/lib/native-billing";

export const billing = createNativeBilling({
  nativeModule: requireNativeModule<StoreBillingModule>("StoreBilling"),
  clock: { now: () => new Date() },
  openUrl: openURL,
});
