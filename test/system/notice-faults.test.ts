import { listRows } from "@test/ledger";
import { listAlertMail } from "@test/notifications";
import { createSyncTarget, LARGE_MOVE_THRESHOLD } from "@test/sync-commits";
import { SMALL_POOL_SIZE, startWorkerlessBackend } from "@test/workerless-backend";
import { deliveries, notices } from "@tsuzuri/backend/notifications/tables";
import { and, eq, isNull, lte, or } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

const USER_COUNT = 10;
const ROWS_PER_SYNC = 20;
const FAILURE_PROBABILITY = 0.2;
/** Longer than any retry delay. */
const RETRY_JUMP_SECONDS = 20 * 60;
const WORKER_OPTIONS = { heartbeatTimeoutMs: 3000, poolSize: SMALL_POOL_SIZE };
const WAIT_OPTIONS = { timeout: 90_000, interval: 5 };

/** In each round every user syncs once, the gateways fail in this way, and one worker is killed. */
const ROUNDS = [
  { ios: "ServiceUnavailable", android: "lose_reply", smtpResponseCode: null },
  { ios: "lose_reply", android: "QUOTA_EXCEEDED", smtpResponseCode: 451 },
  { ios: "TooManyRequests", android: "UNAUTHENTICATED", smtpResponseCode: null },
  { ios: "ExpiredProviderToken", android: "INTERNAL", smtpResponseCode: 450 },
  { ios: "InternalServerError", android: "UNAVAILABLE", smtpResponseCode: null },
];

const backend = await startWorkerlessBackend();
const { db, standIns } = backend;
const workers = [backend.spawnWorker(WORKER_OPTIONS), backend.spawnWorker(WORKER_OPTIONS)];
const targets = [];

async function commitSyncs() {
  const amounts = Array.from({ length: ROWS_PER_SYNC }, (_, index) =>
    index < 2 ? -LARGE_MOVE_THRESHOLD : -100 - index,
  );
  await Promise.all(targets.map(({ storeRows }) => db.transaction((tx) => storeRows(tx, amounts))));
}

/** Kills one worker once a random number of further pushes has arrived, and starts another. */
async function replaceRandomWorker() {
  const { pushes } = standIns.push;
  const pushCountAtKill = pushes.length + randomInt(1, (USER_COUNT * ROWS_PER_SYNC) / 2);
  await vi.waitUntil(() => pushes.length >= pushCountAtKill, WAIT_OPTIONS);
  const workerIndex = randomInt(workers.length);
  await workers[workerIndex].kill("SIGKILL");
  workers[workerIndex] = backend.spawnWorker(WORKER_OPTIONS);
}

function advanceAllClocks() {
  backend.clock.advance(RETRY_JUMP_SECONDS);
  for (const worker of workers) worker.advanceClock(RETRY_JUMP_SECONDS);
}

async function drainOutbox() {
  const isQueued = eq(deliveries.state, "queued");
  async function isIdle() {
    const isRunnable = or(isNull(deliveries.dueAt), lte(deliveries.dueAt, backend.clock.now()));
    return (await db.$count(deliveries, and(isQueued, isRunnable))) === 0;
  }
  while ((await db.$count(deliveries, isQueued)) > 0) {
    advanceAllClocks();
    await vi.waitUntil(isIdle, { ...WAIT_OPTIONS, interval: 100 });
  }
}

async function loadNoticeIdsByRowId() {
  const rows = await db.select().from(notices);
  return new Map(rows.map(({ id, transactionId }) => [transactionId, id]));
}

beforeAll(async () => {
  for (let count = 0; count < USER_COUNT; count++) {
    targets.push(await createSyncTarget(backend, ["ios", "android"]));
  }
  for (const { ios, android, smtpResponseCode } of ROUNDS) {
    await Promise.all(workers.map((worker) => worker.started));
    standIns.push.setFailure("ios", { reason: ios, probability: FAILURE_PROBABILITY });
    standIns.push.setFailure("android", { reason: android, probability: FAILURE_PROBABILITY });
    standIns.smtp.setFailure({ responseCode: smtpResponseCode });
    advanceAllClocks();
    await Promise.all([commitSyncs(), replaceRandomWorker()]);
  }
  await drainOutbox();
}, 400_000);

afterAll(async () => {
  await Promise.all(workers.map((worker) => worker.kill("SIGKILL")));
  await backend.stop();
});

test("1,000 notices reach every device although workers are killed and gateways fail", async () => {
  expect(await db.$count(notices)).toBe(1000);
  for (const { user, devices } of targets) {
    const expectedRowIds = new Set((await listRows(user)).map((row) => row.id));
    for (const { listPushes } of devices) {
      expect(new Set(listPushes().map((push) => push.data.transactionId))).toEqual(expectedRowIds);
    }
  }
});

test("a repeated push carries its first collapse id", async () => {
  const { pushes } = standIns.push;
  const noticeIdsByRowId = await loadNoticeIdsByRowId();

  const mismatches = pushes.filter(
    ({ collapseId, data }) => collapseId !== noticeIdsByRowId.get(data.transactionId),
  );

  expect(pushes.length).toBeGreaterThan(2000);
  expect(mismatches).toEqual([]);
});

test("each large movement is mailed under exactly one Message-ID", async () => {
  const noticeIdsByRowId = await loadNoticeIdsByRowId();
  for (const { user } of targets) {
    const largeRows = (await listRows(user)).filter((row) => row.amount === -LARGE_MOVE_THRESHOLD);
    const expectedIds = largeRows.map((row) => `<${noticeIdsByRowId.get(row.id)}@tsuzuri.example>`);

    expect(expectedIds).toHaveLength(10);
    expect(new Set(listAlertMail(backend, user).map((mail) => mail.messageId))).toEqual(
      new Set(expectedIds),
    );
  }
});
