import { EntryQueueError } from "@/lib/entry-queue-error";
import { MAX_STORED_LENGTH } from "@/lib/stored-json";
import { rootReducer, type AppStore } from ".";
import { entryQueued, type NewEntry } from "./entry-queue";
import { saveState, serializeState } from "./persistence";
import { selectUnsentEntries } from "./selectors";

export const MAX_UNSENT_ENTRY_COUNT = 500;

/**
 * Writes the entry to storage, and only then adds it to `store`. Rejects with an `EntryQueueError`,
 * also if `stateRestoration` failed, because a write would then replace entries that were not read.
 */
export async function enqueueEntry(
  store: AppStore,
  stateRestoration: Promise<void>,
  newEntry: NewEntry,
): Promise<void> {
  const action = entryQueued(newEntry);
  const nextState = rootReducer(store.getState(), action);
  const exceedsLimit =
    selectUnsentEntries(nextState).length > MAX_UNSENT_ENTRY_COUNT ||
    serializeState(nextState).length > MAX_STORED_LENGTH;
  if (exceedsLimit) {
    const entryCount = selectUnsentEntries(store.getState()).length;
    throw new EntryQueueError("entry_queue_full", { entryCount });
  }

  try {
    await stateRestoration;
    await saveState(nextState);
  } catch {
    throw new EntryQueueError("entry_write_failed");
  }
  store.dispatch(action);
}
