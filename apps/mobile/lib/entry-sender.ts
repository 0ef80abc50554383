import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";
import { RequestFailure, type TsuzuriClient } from "@tsuzuri/api-client";
import type { AppStore, RootState } from "@/store";
import { entryRejected, entryRemoved, entrySendStarted, type Entry } from "@/store/entry-queue";
import { selectUnsentEntries } from "@/store/selectors";
import { refreshLedger } from "./query-keys";

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** True when the API refused the entry itself, and not the session or the connection. */
function isRejection(error: unknown): error is RequestFailure {
  return (
    error instanceof RequestFailure &&
    !error.isTransient &&
    error.status !== 401 &&
    error.code !== "unexpected_response"
  );
}

function findNextEntry(state: RootState): Entry | undefined {
  const { editedEntryId } = state.entryQueue;
  return selectUnsentEntries(state).find(
    ({ entry, status }) => status !== "rejected" && entry.id !== editedEntryId,
  )?.entry;
}

/**
 * Sends the signed-in user's queued entries, one at a time. An entry leaves the queue only after
 * the server confirms it, and the server ignores a repeated id, so each is stored exactly once.
 */
export function startEntrySender(
  store: AppStore,
  api: TsuzuriClient,
  queryClient: QueryClient,
): void {
  let isSending = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to false when the entry must be sent again. */
  async function sendEntry({ receipt, ...entry }: Entry): Promise<boolean> {
    store.dispatch(entrySendStarted(entry.id));
    try {
      if (receipt) await api.createReceipt({ body: { ...entry, receipt } });
      else await api.createTransaction({ body: entry });
    } catch (error) {
      if (!isRejection(error)) return false;
      store.dispatch(entryRejected({ id: entry.id, errorCode: error.code }));
      return true;
    }
    // Refreshing first keeps the entry on screen until the stored row replaces it.
    await refreshLedger(queryClient);
    store.dispatch(entryRemoved(entry.id));
    return true;
  }

  function sendNextEntry() {
    const entry = findNextEntry(store.getState());
    if (entry === undefined || isSending || !onlineManager.isOnline()) return;
    isSending = true;
    clearTimeout(retryTimer);
    void sendEntry(entry).then(scheduleNextEntry);
  }

  function scheduleNextEntry(wasAnswered: boolean) {
    isSending = false;
    if (wasAnswered) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      sendNextEntry();
    } else {
      retryTimer = setTimeout(sendNextEntry, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  store.subscribe(sendNextEntry);
  onlineManager.subscribe(sendNextEntry);
  focusManager.subscribe(sendNextEntry);
}
