import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { openPaywall, type Benefit } from "@/lib/paywall";
import { useEntitlements } from "./useEntitlements";

/**
 * Returns a function that opens the Paywall on `benefit`, and calls `onUnlocked` if the user comes
 * back to this screen with premium.
 */
export function usePremiumUnlock(): (benefit: Benefit, onUnlocked: () => void) => void {
  const isFocused = useIsFocused();
  const isPremium = useEntitlements()?.plan === "premium";
  const pendingCallback = useRef<(() => void) | null>(null);

  const handleFocus = useEffectEvent(() => {
    const onUnlocked = pendingCallback.current;
    pendingCallback.current = null;
    if (isPremium) onUnlocked?.();
  });
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  return (benefit, onUnlocked) => {
    pendingCallback.current = onUnlocked;
    openPaywall(benefit);
  };
}
