import { useEffect, useEffectEvent, useRef } from "react";
import { useSyncAccounts } from "@/components/accounts/useSyncAccounts";
import { useAccounts } from "@/hooks/useAccounts";
import { canSync } from "@/lib/account-status";

/** Syncs a link as soon as a purchase or a new choice ends its read-only state. */
export function useReactivatedAccountSync(): void {
  const accounts = useAccounts().data?.items;
  const syncAccounts = useEffectEvent(useSyncAccounts().syncAccounts);
  const readOnlyIds = useRef<string[]>([]);

  useEffect(() => {
    if (accounts === undefined) return;
    const dueAccounts = accounts
      .filter(({ id }) => readOnlyIds.current.includes(id))
      .filter((account) => canSync(account) && account.nextSyncAllowedAt === null);
    readOnlyIds.current = accounts.filter(({ readOnly }) => readOnly).map(({ id }) => id);
    if (dueAccounts.length > 0) void syncAccounts(dueAccounts);
  }, [accounts]);
}
