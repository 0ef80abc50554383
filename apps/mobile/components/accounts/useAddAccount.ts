import { router } from "expo-router";
import { useAccounts } from "@/hooks/useAccounts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePremiumUnlock } from "@/hooks/usePremiumUnlock";

/** The props of any button that starts Add Account. At the plan's limit, the Paywall comes first. */
export function useAddAccount(navigationMethod: "push" | "replace" = "push") {
  const isOnline = useIsOnline();
  const unlockPremium = usePremiumUnlock();
  const { data } = useAccounts();
  const isAtLimit = data !== undefined && data.items.length >= (data.linkLimit ?? Infinity);
  const openAddAccount = () => router[navigationMethod]("/accounts/new");
  return {
    isDisabled: !isOnline,
    onPress: isAtLimit ? () => unlockPremium("links", openAddAccount) : openAddAccount,
  };
}
