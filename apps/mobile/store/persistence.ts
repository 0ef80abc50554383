import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { parseStoredJson } from "@/lib/stored-json";
import type { AppStore } from ".";
import { preferencesChanged, preferencesSchema } from "./preferences";

const STORAGE_KEY = "tsuzuri.state";

const storedStateSchema = z.object({ version: z.literal(1), preferences: preferencesSchema });

/** The session is omitted: its token belongs in the secure store. */
function saveState(store: AppStore): Promise<void> {
  const { preferences } = store.getState();
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, preferences }));
}

/** Loads the stored state into `store`, and then stores each change. */
export async function startStatePersistence(store: AppStore): Promise<void> {
  const storedState = parseStoredJson(storedStateSchema, await AsyncStorage.getItem(STORAGE_KEY));
  if (storedState !== null) {
    store.dispatch(preferencesChanged(storedState.preferences));
  }
  store.subscribe(() => void saveState(store));
}
