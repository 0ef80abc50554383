/** Two API and two worker processes on one database. */
import {
  createFileAccount,
  startLinking,
  TEST_INSTITUTION_ID,
  uploadStatement,
} from "@test/accounts";
import { createBankLogin } from "@test/bank";
import { DISTINCT_AMOUNTS, DISTINCT_ROWS, listSortedAmounts } from "@test/generated-rows";
import { addEntry } from "@test/ledger";
import { waitUntil } from "@test/polling";
import { createApiClient, signUpUser } from "@test/users";
import { SMALL_POOL_SIZE, startWorkerlessBackend } from "@test/workerless-backend";
import { FREE_LINK_LIMIT } from "@tsuzuri/shared";
import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";

const SYNCING_USER_COUNT = 12;

const backend = await startWorkerlessBackend();
const workers = [1, 2].map(() => backend.spawnWorker({ poolSize: SMALL_POOL_SIZE }));
const apis = await Promise.all([backend.spawnApi(), backend.spawnApi()]);
await Promise.all(workers.map((worker) => worker.started));
afterAll(async () => {
  await Promise.all([...apis, ...workers].map((service) => service.kill("SIGKILL")));
  await backend.stop();
});

/** Returns one new user twice, with a client for each API process. */
async function signUpOnBothApis() {
  const user = await signUpUser(apis[0]);
  return apis.map((api) => ({ ...user, api: createApiClient(api, user.token) }));
}

/** Returns the HTTP status of each request that failed. */
async function listFailureStatuses(requests) {
  const results = await Promise.allSettled(requests);
  return results.flatMap(({ reason }) => (reason ? [reason.status] : []));
}

test("every link is synced once and ends with each row once", async () => {
  async function linkAndSync(apiIndex) {
    const user = await signUpUser(apis[apiIndex]);
    const link = await startLinking(backend, user, { transactions: DISTINCT_ROWS });
    await waitUntil(async () => (await link.getAccount()).syncState === "ok");
    return { amounts: await listSortedAmounts(user), loginCount: link.bank.getAttempts().attempts };
  }
  const results = await Promise.all(
    Array.from({ length: SYNCING_USER_COUNT }, (_, index) => linkAndSync(index % apis.length)),
  );
  expect(results).toEqual(
    Array(SYNCING_USER_COUNT).fill({ amounts: DISTINCT_AMOUNTS, loginCount: 1 }),
  );
});

test("a file uploaded to both APIs at once is stored once", async () => {
  const clients = await signUpOnBothApis();
  const account = await createFileAccount(clients[0]);
  await Promise.all(clients.map((user) => uploadStatement(user, account, DISTINCT_ROWS)));
  expect(await listSortedAmounts(clients[0])).toEqual(DISTINCT_AMOUNTS);
});

test("rows that a sync and an upload bring at once are stored once", async () => {
  const [user, uploader] = await signUpOnBothApis();
  const link = await startLinking(backend, user, { transactions: DISTINCT_ROWS });
  await uploadStatement(uploader, link, DISTINCT_ROWS);
  await waitUntil(async () => (await link.getAccount()).syncState === "ok");
  expect(await listSortedAmounts(user)).toEqual(DISTINCT_AMOUNTS);
});

test("an entry sent to both APIs at once is stored once", async () => {
  const clients = await signUpOnBothApis();
  const entry = { id: randomUUID(), amount: -700 };
  await Promise.all(clients.map((user) => addEntry(user, entry)));
  expect(await listSortedAmounts(clients[0])).toEqual([-700]);
});

test("a login sent to both APIs at once is linked once", async () => {
  const clients = await signUpOnBothApis();
  const body = { institutionId: TEST_INSTITUTION_ID, ...createBankLogin(backend).credentials };
  const requests = clients.map(({ api }) => api.createAccount({ body }));
  expect(await listFailureStatuses(requests)).toEqual([409]);
});

test("the free link limit holds across both APIs", async () => {
  const clients = await signUpOnBothApis();
  const requests = clients.flatMap((user) =>
    Array.from({ length: FREE_LINK_LIMIT }, () => createFileAccount(user)),
  );
  expect(await listFailureStatuses(requests)).toEqual(Array(FREE_LINK_LIMIT).fill(402));
});
