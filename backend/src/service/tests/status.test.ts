import { linkAccount, startLinking, TEST_INSTITUTION_ID } from "@test/accounts";
import { runEntry } from "@test/commands";
import { waitUntil } from "@test/polling";
import { startSplitBackend } from "@test/split-backend";
import { createSyncTarget, LARGE_MOVE_THRESHOLD } from "@test/sync-commits";
import { signUpUser } from "@test/users";
import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { users } from "../../auth/tables";
import { createExhaustedJobSweep, retryExhaustedJobs } from "../../common/exhausted-jobs";
import { workerHeartbeats } from "../../common/tables";
import { listProblems, loadServiceStatus } from "../status";

const ALL_JOB_IDS = sql`array(select id from graphile_worker.jobs)`;

const backend = await startSplitBackend();
const { db } = backend;
const loadStatus = () => loadServiceStatus(backend);
const loadProblems = async () => listProblems(await loadStatus()).join("\n");

function backdateJobs(age) {
  return db.execute(sql`
    select graphile_worker.reschedule_jobs(${ALL_JOB_IDS}, run_at => now() - ${age}::interval)`);
}

let user;
beforeEach(async () => {
  await db.delete(users);
  await db.delete(workerHeartbeats);
  await db.execute(sql`select graphile_worker.complete_jobs(${ALL_JOB_IDS})`);
  backend.standIns.smtp.setFailure({ responseCode: null });
  // Queues one send_code job.
  user = await signUpUser(backend);
});

test("a running worker with an empty queue has no problem", async () => {
  backend.startTakeoverWorker();
  await backend.advanceClock(0);
  await waitUntil(async () => (await loadStatus()).heartbeatAgeSeconds !== null);
  expect(await loadProblems()).toBe("");
});

test("the command exits with 2 when no worker runs", async () => {
  const result = await runEntry("backend/src/cli/status.ts", { DATABASE_URL: backend.databaseUrl });
  expect(result).toEqual({ exitCode: 2, output: expect.stringContaining("No worker") });
});

test("a job that has waited ten minutes is reported with its lag", async () => {
  await backdateJobs("10 minutes");
  expect(await loadProblems()).toMatch(/send_code jobs lag by 6\d\d s/);
});

test("a link that has been due for two hours is reported by institution", async () => {
  await startLinking(backend, user);
  backend.clock.advance(7200);
  expect(await loadProblems()).toMatch(/Syncs of bank-0005 lag by 72\d\d s/);
});

test("sync failures are counted by institution and outcome", async () => {
  backend.startWorker();
  await startLinking(backend, user);
  await startLinking(backend, user, { typedPassword: "wrong" });
  await startLinking(backend, user, { state: "maintenance" });
  await linkAccount(backend, user, { institutionId: "rakuten-card" });
  expect((await loadStatus()).syncFailures).toMatchObject([
    { institutionId: TEST_INSTITUTION_ID, ok: 1, authFailed: 1, institutionDown: 1 },
  ]);
});

test.each([
  [451, [{ channel: "mail", state: "queued", reason: "EENVELOPE 451", deliveryCount: 1 }]],
  [550, [{ channel: "mail", state: "failed", reason: "EENVELOPE 550", deliveryCount: 1 }]],
  [null, []],
])("undelivered notices are listed after SMTP failure %s", async (responseCode, expectedRows) => {
  const { storeRows } = await createSyncTarget(backend, []);
  backend.standIns.smtp.setFailure({ responseCode });
  await db.transaction((tx) => storeRows(tx, [-LARGE_MOVE_THRESHOLD]));
  backend.startWorker();
  await backend.advanceClock(0);
  expect((await loadStatus()).undeliveredNotices).toMatchObject(expectedRows);
});

describe("a job with no attempts left", () => {
  const runSweep = () => createExhaustedJobSweep(backend).run(backend.clock.now());

  beforeEach(async () => {
    await db.execute(sql`select graphile_worker.permanently_fail_jobs(${ALL_JOB_IDS})`);
  });

  test("is reported", async () => {
    await runSweep();
    expect(await loadProblems()).toContain("send_code jobs with no attempts left: 1.");
  });

  test("is logged as an error", async () => {
    await runSweep();
    expect(backend.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level: 50, event: "jobs_exhausted", jobName: "send_code" }),
    );
  });

  test("runs once it is retried", async () => {
    expect(await retryExhaustedJobs(db)).toBe(1);
    backend.startWorker();
    await backend.advanceClock(0);
    expect(backend.standIns.smtp.inbox.at(-1).to).toBe(user.email);
  });

  test("is deleted after 14 days", async () => {
    await backdateJobs("15 days");
    await runSweep();
    expect((await loadStatus()).jobs).toEqual([]);
  });
});
