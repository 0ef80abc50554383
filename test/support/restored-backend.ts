import { onTestFinished } from "vitest";
import { startTestBackend } from "./backend";
import { createBankLogin } from "./bank";
import { listRows } from "./ledger";
import { createApiClient } from "./users";

/** Longer than the interval between scheduled syncs. */
const SYNC_WAIT_SECONDS = 8 * 3600;

/** Starts a backend on a dump for the calling test. `token` is a session from that dump. */
export async function startRestoredBackend({ token, ...options }) {
  const backend = await startTestBackend(options);
  onTestFinished(() => backend.stop());
  const api = createApiClient(backend, token);
  return {
    api,
    /** Gives the stand-in bank the dump's login, and returns the link's rows after its next sync. */
    async runScheduledSync(accountId, bankLogin) {
      createBankLogin(backend, bankLogin);
      await backend.advanceClock(SYNC_WAIT_SECONDS);
      return listRows({ api }, { accountId });
    },
  };
}
