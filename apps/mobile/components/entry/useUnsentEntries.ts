import type { Transaction } from "@tsuzuri/shared";
import { useAppSelector } from "@/store";
import type { QueuedEntry } from "@/store/entry-queue";
import { selectUnsentEntries } from "@/store/selectors";

/**
 * The queued entries to show above `transactions`, newest first. An entry that the list already has
 * is omitted: the server stored it, and only its confirmation is outstanding.
 */
export function useUnsentEntries(transactions: Transaction[]): QueuedEntry[] {
  return useAppSelector(selectUnsentEntries)
    .filter(({ entry }) => !transactions.some(({ id }) => id === entry.id))
    .reverse();
}
