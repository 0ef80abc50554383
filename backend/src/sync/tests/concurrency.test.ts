import { startLinking } from "@test/accounts";
import { startSplitBackend } from "@test/split-backend";
import { lockTable } from "@test/table-lock";
import { signUpUser } from "@test/users";
import { secondsInDay } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { storedLogins } from "../../accounts/tables";
import { users } from "../../auth/tables";
import { transactions } from "../../transactions/tables";
import { syncLeases } from "../tables";
import { listAmounts } from "./fixtures";
import { SESSION_LIMIT, startGatedWorkers } from "./gated-connector";

const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

const backend = await startSplitBackend();

let user;
beforeEach(async () => {
  await backend.db.delete(users);
  backend.logLines.length = 0;
  user = await signUpUser(backend);
});

const DELETIONS = [
  ["link", (link) => user.api.deleteAccount({ params: link.params })],
  ["user", () => user.api.deleteMe({ body: { password: user.password } })],
];

const getSyncState = async (link) => (await link.getAccount()).syncState;

/** Starts `linkCount` first syncs and waits until those that may run are blocked. */
async function startBlockedSyncs({ linkCount = 1, typedPassword = "first", ...options } = {}) {
  const { state, openGate } = startGatedWorkers(backend, options);
  const links = [];
  for (let index = 0; index < linkCount; index++) {
    links.push(await startLinking(backend, user, { typedPassword }));
  }
  await expect
    .poll(() => state.blockedCount, POLL_OPTIONS)
    .toBe(Math.min(linkCount, SESSION_LIMIT));
  async function finishSyncs() {
    openGate();
    await backend.advanceClock(0);
  }
  return { link: links.at(-1), state, openGate, finishSyncs };
}

describe("an institution's session limit", () => {
  test("holds across workers", async () => {
    const { state, finishSyncs } = await startBlockedSyncs({ linkCount: 9, workerCount: 2 });
    await finishSyncs();
    expect(state.sentPasswords).toHaveLength(9);
    expect(state.peakSessionCount).toBe(SESSION_LIMIT);
  });

  test("does not delay another institution", async () => {
    await startBlockedSyncs({ linkCount: 9 });
    const card = await startLinking(backend, user, { institutionId: "rakuten-card" });
    await expect.poll(() => getSyncState(card), POLL_OPTIONS).toBe("ok");
  });
});

describe("during a sync", () => {
  test("a new login waits for the open session, and the old one's rejection is dropped", async () => {
    const { link, state, finishSyncs } = await startBlockedSyncs({ typedPassword: "wrong" });
    await user.api.setCredentials({ params: link.params, body: link.bank.credentials });
    await finishSyncs();
    expect(await getSyncState(link)).toBe("ok");
    expect(state.peakSessionCount).toBe(1);
  });

  test("a password that is replaced before it is sent is never sent", async () => {
    const { link, state, finishSyncs } = await startBlockedSyncs({ stage: "before_password" });
    await user.api.setCredentials({ params: link.params, body: link.bank.credentials });
    await finishSyncs();
    expect(state.sentPasswords).toEqual([link.bank.credentials.password]);
  });

  test("a password whose link is deleted before it is sent is never sent", async () => {
    const { link, state, finishSyncs } = await startBlockedSyncs({ stage: "before_password" });
    await user.api.deleteAccount({ params: link.params });
    await finishSyncs();
    expect(state.sentPasswords).toEqual([]);
  });

  test("deleting the link destroys its secret without waiting for the bank", async () => {
    const { link } = await startBlockedSyncs();
    await user.api.deleteAccount({ params: link.params });
    expect(await backend.db.$count(storedLogins)).toBe(0);
  });

  test("removing the login leaves a file account without the fetched rows", async () => {
    const { link, finishSyncs } = await startBlockedSyncs();
    await user.api.removeCredentials({ params: link.params });
    await finishSyncs();
    expect(await link.getAccount()).toMatchObject({ syncState: "ok", nextSyncAt: null });
    expect(await listAmounts(user)).toEqual([]);
  });

  test.each(DELETIONS)(
    "deleting the %s frees the lease and logs no error",
    async (_name, deleteOwner) => {
      const { link, finishSyncs } = await startBlockedSyncs();
      await deleteOwner(link);
      await finishSyncs();
      expect(await backend.db.$count(syncLeases)).toBe(0);
      expect(backend.logLines.filter((line) => line.includes("_failed"))).toEqual([]);
    },
  );

  test.each(DELETIONS)(
    "deleting the %s also deletes rows being stored",
    async (_name, deleteOwner) => {
      const { link, openGate, finishSyncs } = await startBlockedSyncs();
      const lock = await lockTable(backend, "transactions");
      openGate();
      await lock.waitForBlockedWrites(1);
      const deletion = deleteOwner(link);
      await lock.waitForBlockedWrites(2);
      await lock.release();
      await Promise.all([deletion, finishSyncs()]);
      expect(await backend.db.$count(transactions)).toBe(0);
      expect(backend.logLines.filter((line) => line.includes("_failed"))).toEqual([]);
    },
  );

  test("a jump of the clock does not interrupt it", async () => {
    const { link, openGate } = await startBlockedSyncs();
    const dueWork = backend.advanceClock(secondsInDay);
    expect(await getSyncState(link)).toBe("syncing");
    openGate();
    await dueWork;
    expect(await getSyncState(link)).toBe("ok");
  });

  test("an expired lease ends it, and its late result is dropped", async () => {
    const { link, openGate } = await startBlockedSyncs();
    await backend.db.update(syncLeases).set({ acquiredAt: new Date(0) });
    const dueWork = backend.advanceClock(0);
    await expect.poll(() => getSyncState(link), POLL_OPTIONS).toBe("needs_action");
    openGate();
    await dueWork;
    expect(await listAmounts(user)).toEqual([]);
  });
});
