import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { getReceiptImageDirectory, type SignedIn } from "@tsuzuri/shared";
import { z } from "zod";
import type { AppStore } from "@/store";
import { sessionExpired, sessionStarted, signedOut, type Session } from "@/store/session";
import { removePersistedCache, startCachePersistence } from "./cache-persistence";
import { CURRENT_USER_KEY } from "./query-keys";
import type { AppServices } from "./services";
import { parseStoredJson } from "./stored-json";
import { createTokenRevoker } from "./token-revoker";

/** The token and its user are one value, so an interrupted write cannot mismatch them. */
const storedSessionSchema = z.object({
  version: z.literal(1),
  token: z.string(),
  userId: z.string(),
});

export interface SessionManager {
  /** Resumes the stored session, if there is one. Needs no network. */
  restore: () => Promise<void>;
  start: (signedIn: SignedIn) => Promise<void>;
  /** Removes everything about the user from the device. */
  end: () => Promise<void>;
  /** Like `end`, and also revokes the token, as soon as the server can be reached. */
  signOut: () => Promise<void>;
  /** Like `end`, but keeps preferences, unsent entries and receipt photos for the next sign-in. */
  expire: () => Promise<void>;
}

export function createSessionManager(
  services: AppServices,
  store: AppStore,
  queryClient: QueryClient,
): SessionManager {
  const { tokenStorage, appVersion } = services;
  const tokenRevoker = createTokenRevoker(services);
  let stopCachePersistence: (() => void) | undefined;

  onlineManager.subscribe((isOnline) => {
    if (isOnline) void tokenRevoker.revokeStoredToken();
  });

  async function activateSession({ token, userId }: Session) {
    stopCachePersistence = await startCachePersistence(queryClient, { userId, appVersion });
    store.dispatch(sessionStarted({ token, userId }));
  }

  async function closeSession(createAction: typeof signedOut | typeof sessionExpired) {
    const session = store.getState().session.current;
    if (session === null) return;
    store.dispatch(createAction({ userId: session.userId }));
    stopCachePersistence?.();
    queryClient.clear();
    await Promise.all([tokenStorage.remove(), removePersistedCache()]);
    if (createAction === signedOut) {
      services.photoStorage.removeDirectory(getReceiptImageDirectory(session.userId));
    }
  }

  return {
    async restore() {
      const session = parseStoredJson(storedSessionSchema, await tokenStorage.read());
      if (session === null) void tokenRevoker.revokeStoredToken();
      else await activateSession(session);
    },
    async start({ token, user }) {
      await closeSession(sessionExpired);
      await tokenRevoker.revokeStoredToken();
      const session = { token, userId: user.id };
      await tokenStorage.write(JSON.stringify({ version: 1, ...session }));
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      await activateSession(session);
    },
    end: () => closeSession(signedOut),
    async signOut() {
      const session = store.getState().session.current;
      if (session === null) return;
      await closeSession(signedOut);
      await tokenRevoker.storeToken(session.token);
      await tokenRevoker.revokeStoredToken();
    },
    expire: () => closeSession(sessionExpired),
  };
}
