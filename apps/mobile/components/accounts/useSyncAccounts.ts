import { type LinkedAccount } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui";
import { useApi, useServices } from "@/context/runtime";
import { useCacheAccounts } from "@/hooks/useAccounts";
import { useErrorText } from "@/hooks/useErrorText";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";
import { canSync, getCooldownSeconds, isSyncing } from "@/lib/account-status";
import { translateErrorCode } from "@/lib/error-text";

/** `syncAccounts` queues a sync of each eligible account, toasts the outcome and never rejects. */
export function useSyncAccounts() {
  const { t } = useTranslation();
  const api = useApi();
  const { clock } = useServices();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const cacheAccounts = useCacheAccounts();
  const refreshLedger = useRefreshLedger();
  const [isRequesting, setIsRequesting] = useState(false);

  function getSkipReason(accounts: LinkedAccount[], now: Date): string {
    if (accounts.some(isSyncing)) return t("accounts.syncing");
    const cooldowns = accounts.filter(canSync).map((account) => getCooldownSeconds(account, now));
    if (cooldowns.length === 0) return t("accounts.nothingToSync");
    return translateErrorCode(t, "sync_too_soon", { retryAfterSeconds: Math.min(...cooldowns) });
  }

  async function syncAccounts(accounts: LinkedAccount[]): Promise<void> {
    const now = clock.now();
    const dueAccounts = accounts.filter(
      (account) => canSync(account) && getCooldownSeconds(account, now) === 0,
    );
    if (dueAccounts.length === 0) {
      const hasLogin = accounts.some(({ linkMethod }) => linkMethod === "login");
      if (hasLogin) showToast(getSkipReason(accounts, now), "info");
      return refreshLedger();
    }

    setIsRequesting(true);
    const results = await Promise.allSettled(
      dueAccounts.map(({ id }) => api.syncAccount({ params: { id } })),
    );
    setIsRequesting(false);

    const queuedAccounts = results.flatMap((result) =>
      result.status === "fulfilled" ? [result.value] : [],
    );
    const failure = results.find((result) => result.status === "rejected");
    if (queuedAccounts.length > 0) showToast(t("accounts.syncStarted"));
    else showToast(getErrorText(failure?.reason), "warning");
    cacheAccounts(queuedAccounts);
  }

  return { syncAccounts, isRequesting };
}
