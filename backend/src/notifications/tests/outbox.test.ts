import { loadDeliveries } from "@test/notifications";
import { countQueries } from "@test/query-count";
import { createSyncTarget, LARGE_MOVE_THRESHOLD } from "@test/sync-commits";
import { startWorkerlessBackend } from "@test/workerless-backend";
import { TransactionRollbackError } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";

const backend = await startWorkerlessBackend();
afterAll(() => backend.stop());

async function countSyncQueries(rowCount) {
  const { storeRows } = await createSyncTarget(backend, ["ios", "android"]);
  const amounts = Array.from({ length: rowCount }, (_, index) => -LARGE_MOVE_THRESHOLD - index);
  return countQueries(backend, (db) => db.transaction((tx) => storeRows(tx, amounts)));
}

test("a committed row has one queued delivery for each device and for e-mail", async () => {
  const { user, storeRows } = await createSyncTarget(backend, ["ios", "android"]);

  await backend.db.transaction((tx) => storeRows(tx, [-LARGE_MOVE_THRESHOLD]));

  expect(await loadDeliveries(backend, user)).toMatchObject(
    ["apns", "fcm", "mail"].map((channel) => ({ channel, state: "queued" })),
  );
});

test("a sync that rolls back leaves no notice", async () => {
  const { user, storeRows } = await createSyncTarget(backend, ["ios"]);

  const transaction = backend.db.transaction(async (tx) => {
    await storeRows(tx, [-LARGE_MOVE_THRESHOLD]);
    tx.rollback();
  });

  await expect(transaction).rejects.toThrow(TransactionRollbackError);
  expect(await user.api.countUnreadNotices()).toEqual({ unreadCount: 0 });
});

test.each([
  [1, 20],
  [21, 1000],
])("announcing %i rows takes as many queries as %i", async (smallCount, largeCount) => {
  expect(await countSyncQueries(largeCount)).toBe(await countSyncQueries(smallCount));
});
