import { createFileAccount, startLinking, uploadStatement } from "@test/accounts";
import { DISTINCT_AMOUNTS, DISTINCT_ROWS, listSortedAmounts } from "@test/generated-rows";
import { waitUntil } from "@test/polling";
import { startSplitBackend } from "@test/split-backend";
import { LOCK_APPLICATION_NAME, lockTable } from "@test/table-lock";
import { signUpUser } from "@test/users";
import { replaceDatabaseName } from "@tsuzuri/dev-backend/database-setup";
import pg from "pg";
import { afterAll, afterEach, beforeEach, describe, expect, test } from "vitest";

const backend = await startSplitBackend();
const databaseName = new URL(backend.databaseUrl).pathname.slice(1);
const serverClient = new pg.Client(replaceDatabaseName(backend.databaseUrl, "postgres"));
await serverClient.connect();
afterAll(() => serverClient.end());

const fetchStatus = async (path) => (await fetch(backend.apiUrl + path)).status;

/** Terminates the backend's connections and refuses new ones. */
async function startOutage() {
  await serverClient.query(`alter database ${databaseName} allow_connections false`);
  await waitUntil(async () => {
    const { rowCount } = await serverClient.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and usename = current_user and application_name <> $2`,
      [databaseName, LOCK_APPLICATION_NAME],
    );
    return rowCount === 0;
  });
}

async function endOutage() {
  await serverClient.query(`alter database ${databaseName} allow_connections true`);
  await waitUntil(async () => (await fetchStatus("/health")) === 200);
}

let user;
beforeEach(async () => {
  backend.logLines.length = 0;
  user = await signUpUser(backend);
});
afterEach(endOutage);

describe("while the database is down", () => {
  beforeEach(startOutage);

  test("the API is not ready", async () => {
    expect(await fetchStatus("/health")).toBe(503);
  });

  test("the API is live", async () => {
    expect(await fetchStatus("/health/live")).toBe(200);
  });
});

test("an upload that loses its connection stores nothing and can be repeated", async () => {
  const account = await createFileAccount(user);
  const lock = await lockTable(backend, "transactions");
  const upload = uploadStatement(user, account, DISTINCT_ROWS).catch((error) => error);
  await lock.waitForBlockedWrites();
  await startOutage();
  expect(await upload).toMatchObject({ status: 500, code: "internal_error" });
  await lock.release();
  await endOutage();

  await uploadStatement(user, account, DISTINCT_ROWS);
  expect((await user.api.listUploads({ params: account.params, query: {} })).items).toHaveLength(1);
  expect(await listSortedAmounts(user)).toEqual(DISTINCT_AMOUNTS);
});

test("a sync that loses its connection is repeated by the same worker", async () => {
  backend.startTakeoverWorker();
  const lock = await lockTable(backend, "transactions");
  const link = await startLinking(backend, user, { transactions: DISTINCT_ROWS });
  await lock.waitForBlockedWrites();
  await startOutage();
  await waitUntil(() => backend.logLines.some((line) => line.includes('"jobName":"sync_lane"')));
  await lock.release();
  await endOutage();

  await waitUntil(async () => (await link.getAccount()).syncState === "ok");
  expect(await listSortedAmounts(user)).toEqual(DISTINCT_AMOUNTS);
});

test("a worker that starts during an outage runs jobs once it ends", async () => {
  const link = await startLinking(backend, user, { transactions: DISTINCT_ROWS });
  await startOutage();
  backend.startWorker();
  await waitUntil(() => backend.logLines.some((line) => line.includes('"jobName":"sync_lane"')));
  await endOutage();

  await backend.advanceClock(0);
  expect((await link.getAccount()).syncState).toBe("ok");
});
