import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { parseStoredJson } from "@/lib/stored-json";
import type { AppStore, RootState } from ".";
import { entriesRestored, queuedEntrySchema } from "./entry-queue";
import { notificationStateRestored, notificationStateSchema } from "./notifications";
import { preferencesChanged, preferencesSchema } from "./preferences";

const STORAGE_KEY = "tsuzuri.state";

/** Unsent entries exist nowhere else, so every later release must be able to read this version. */
const storedStateSchema = z.object({
  version: z.literal(1),
  preferences: preferencesSchema,
  queuedEntries: z.array(queuedEntrySchema).default([]),
  notifications: notificationStateSchema.prefault({ registeredToken: null, lastEntryAt: null }),
});

/** The session is omitted: its token belongs in the secure store. */
export function serializeState({ preferences, entryQueue, notifications }: RootState): string {
  const storedState: z.infer<typeof storedStateSchema> = {
    version: 1,
    preferences,
    queuedEntries: entryQueue.items,
    notifications,
  };
  return JSON.stringify(storedState);
}

export function saveState(state: RootState): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, serializeState(state));
}

/** Loads the stored state into `store`, and then stores each change. */
export async function startStatePersistence(store: AppStore): Promise<void> {
  const storedState = parseStoredJson(storedStateSchema, await AsyncStorage.getItem(STORAGE_KEY));
  if (storedState !== null) {
    store.dispatch(preferencesChanged(storedState.preferences));
    store.dispatch(entriesRestored(storedState.queuedEntries));
    store.dispatch(notificationStateRestored(storedState.notifications));
  }
  store.subscribe(() => {
    saveState(store.getState()).catch(() => {
      // `enqueueEntry` has already stored every entry, and the next change repeats this write.
    });
  });
}
