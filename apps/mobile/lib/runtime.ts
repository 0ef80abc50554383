import type { QueryClient } from "@tanstack/react-query";
import { createClient, type TsuzuriClient } from "@tsuzuri/api-client";
import { createStore, type AppStore } from "@/store";
import { enqueueEntry } from "@/store/enqueue-entry";
import type { NewEntry } from "@/store/entry-queue";
import { startStatePersistence } from "@/store/persistence";
import { startEntrySender } from "./entry-sender";
import { startNotificationCleanup } from "./notification-cleanup";
import { createQueryClient } from "./query-client";
import type { AppServices } from "./services";
import { createSessionManager, type SessionManager } from "./session-manager";

/** The objects that live as long as the app process. */
export interface Runtime {
  services: AppServices;
  store: AppStore;
  queryClient: QueryClient;
  api: TsuzuriClient;
  sessionManager: SessionManager;
  /** Resolves once the entry is in storage, or rejects with an `EntryQueueError`. */
  enqueueEntry: (newEntry: NewEntry) => Promise<void>;
  /** Resolves once the stored state, session and cache are loaded. */
  restoration: Promise<unknown>;
}

export function createRuntime(services: AppServices): Runtime {
  const store = createStore();
  const queryClient = createQueryClient();
  const sessionManager = createSessionManager(services, store, queryClient);
  const api = createClient({
    baseUrl: services.apiUrl,
    getToken: () => store.getState().session.current?.token ?? null,
    onSessionExpired: () => void sessionManager.expire(),
  });
  startEntrySender(store, api, queryClient);
  startNotificationCleanup(services, store);
  const stateRestoration = startStatePersistence(store);
  // If the keychain is unreadable, the app starts signed out.
  const restoration = Promise.allSettled([stateRestoration, sessionManager.restore()]);
  return {
    services,
    store,
    queryClient,
    api,
    sessionManager,
    enqueueEntry: (newEntry) => enqueueEntry(store, stateRestoration, newEntry),
    restoration,
  };
}
