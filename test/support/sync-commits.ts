/** Runs the transaction that ends a sync, with no bank and no worker involved. */
import { loadOwnedAccount } from "@tsuzuri/backend/accounts/account-access";
import { users } from "@tsuzuri/backend/auth/tables";
import type { DatabaseTransaction } from "@tsuzuri/backend/common/database";
import { storeFetchedStatements } from "@tsuzuri/backend/sync/worker/store-fetched";
import { toLedgerDate, type PushDevice } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { createFileAccount } from "./accounts";
import { registerDevice } from "./notifications";
import { setSubscription } from "./premium";
import { signUpUser } from "./users";
import type { WorkerlessBackend } from "./workerless-backend";

export const LARGE_MOVE_THRESHOLD = 100_000;

function createStatement(date: string, amounts: number[]) {
  const rows = amounts.map((amount) => {
    const rawId = randomUUID();
    return { rawId, date, amount, description: `SHOP ${rawId}`, pending: false };
  });
  return {
    rows,
    hasStableIds: true,
    period: { from: date, to: date },
    balances: [],
    omissions: [],
  };
}

/** Creates a premium user with one account, both alerts on, and a device on each of `platforms`. */
export async function createSyncTarget(
  backend: WorkerlessBackend,
  platforms: PushDevice["platform"][],
) {
  const { db, clock } = backend;
  const user = await signUpUser(backend);
  await db.update(users).set({ emailConfirmedAt: clock.now() }).where(eq(users.id, user.id));
  await setSubscription(backend, user);
  await user.api.updateAlertSettings({
    body: { newTxPush: true, showDetails: true, largeMoveThreshold: LARGE_MOVE_THRESHOLD },
  });
  const devices = await Promise.all(
    platforms.map((platform) => registerDevice(backend, user, { platform })),
  );
  const { params } = await createFileAccount(user);
  const account = await loadOwnedAccount(db, { userId: user.id, params });

  /** Stores one new row for each of `amounts`, with its notice. */
  function storeRows(tx: DatabaseTransaction, amounts: number[]) {
    const now = clock.now();
    const statement = createStatement(toLedgerDate(now), amounts);
    return storeFetchedStatements(
      tx,
      account,
      [{ key: "main", name: "Main", kind: "deposit", statement }],
      now,
    );
  }
  return { user, devices, storeRows };
}
