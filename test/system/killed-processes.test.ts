import { createFileAccount, startLinking, uploadStatement } from "@test/accounts";
import { DISTINCT_AMOUNTS, DISTINCT_ROWS, listSortedAmounts } from "@test/generated-rows";
import { startSplitBackend } from "@test/split-backend";
import { lockTable } from "@test/table-lock";
import { signUpUser, createApiClient } from "@test/users";
import { describe, expect, onTestFinished, test } from "vitest";

const ROWS_WITH_BALANCE = DISTINCT_ROWS.with(-1, { ...DISTINCT_ROWS.at(-1), balance: 50_000 });

const backend = await startSplitBackend();

describe("an API killed after it has inserted an upload's rows", () => {
  async function killApiDuringUpload() {
    const user = await signUpUser(backend);
    const account = await createFileAccount(user);
    const apiProcess = await backend.spawnApi();
    onTestFinished(() => apiProcess.kill("SIGKILL"));
    // An upload stores its balances after its rows.
    const lock = await lockTable(backend, "balances");
    const uploader = { ...user, api: createApiClient(apiProcess, user.token) };
    const upload = uploadStatement(uploader, account, ROWS_WITH_BALANCE).catch((error) => error);
    await lock.waitForBlockedWrites();
    await apiProcess.kill("SIGKILL");
    await lock.release();
    expect(await upload).toMatchObject({ code: "network_error" });
    return { user, account };
  }

  test("keeps none of them, so the repeated upload adds each once", async () => {
    const { user, account } = await killApiDuringUpload();
    const result = await uploadStatement(user, account, ROWS_WITH_BALANCE);
    expect(result).toMatchObject({ added: DISTINCT_ROWS.length, unchanged: 0 });
    expect(await listSortedAmounts(user)).toEqual(DISTINCT_AMOUNTS);
  });
});

describe("a worker killed after it has inserted a sync's rows", () => {
  async function killWorkerDuringCommit() {
    const user = await signUpUser(backend);
    const link = await startLinking(backend, user, { transactions: DISTINCT_ROWS });
    // A sync stores its login's state after its rows.
    const lock = await lockTable(backend, "stored_logins");
    const workerProcess = backend.spawnWorker();
    onTestFinished(() => workerProcess.kill("SIGKILL"));
    await lock.waitForBlockedWrites();
    await workerProcess.kill("SIGKILL");
    await lock.release();
    expect((await link.getAccount()).syncState).toBe("syncing");
    return { user, link };
  }

  test("has its sync repeated by another worker, which stores each row once", async () => {
    const { user, link } = await killWorkerDuringCommit();
    backend.startTakeoverWorker();
    await backend.advanceClock(0);
    expect((await link.getAccount()).syncState).toBe("ok");
    expect(await listSortedAmounts(user)).toEqual(DISTINCT_AMOUNTS);
  });
});
