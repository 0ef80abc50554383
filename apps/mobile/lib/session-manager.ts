import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { getReceiptImageDirectory, type SignedIn } from "@tsuzuri/shared";
import { z } from "zod";
import type { AppStore } from "@/store";
import { selectIsSignedIn, selectUserId } from "@/store/selectors";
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

/** Runs every task, including after one throws or rejects. */
function runAllSettled(tasks: (() => unknown)[]) {
  return Promise.allSettled(tasks.map(async (task) => await task()));
}

export function createSessionManager(
  services: AppServices,
  store: AppStore,
  queryClient: QueryClient,
): SessionManager {
  const { tokenStorage, photoStorage, appVersion } = services;
  const tokenRevoker = createTokenRevoker(services);
  let stopCachePersistence: (() => void) | undefined;

  onlineManager.subscribe((isOnline) => {
    if (isOnline) void tokenRevoker.revokeStoredToken();
  });

  async function activateSession({ token, userId }: Session) {
    stopCachePersistence = await startCachePersistence(queryClient, { userId, appVersion });
    store.dispatch(sessionStarted({ token, userId }));
  }

  /** A removal that fails must not prevent the others, or the revocation that follows. */
  async function removeSessionData() {
    stopCachePersistence?.();
    queryClient.clear();
    await runAllSettled([tokenStorage.remove, removePersistedCache, services.removeSharedFiles]);
  }

  async function expireSession() {
    if (!selectIsSignedIn(store.getState())) return;
    store.dispatch(sessionExpired());
    await removeSessionData();
  }

  async function endSession() {
    const userId = selectUserId(store.getState());
    if (userId === undefined) return;
    store.dispatch(signedOut({ userId }));
    const removePhotos = () => photoStorage.removeDirectory(getReceiptImageDirectory(userId));
    await runAllSettled([removeSessionData, removePhotos]);
  }

  return {
    async restore() {
      const session = parseStoredJson(storedSessionSchema, await tokenStorage.read());
      if (session === null) void tokenRevoker.revokeStoredToken();
      else await activateSession(session);
    },
    async start({ token, user }) {
      await expireSession();
      await tokenRevoker.revokeStoredToken();
      const session = { token, userId: user.id };
      await tokenStorage.write(JSON.stringify({ version: 1, ...session }));
      // A late response can have refilled the cache since the previous session ended.
      queryClient.clear();
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      await activateSession(session);
    },
    end: endSession,
    async signOut() {
      const session = store.getState().session.current;
      if (session === null) return;
      await endSession();
      await tokenRevoker.storeToken(session.token);
      await tokenRevoker.revokeStoredToken();
    },
    expire: expireSession,
  };
}
