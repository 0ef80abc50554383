import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { toLedgerDate } from "@tsuzuri/shared";
import { secondsInDay } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { loadOwnedAccount } from "../account-access";

const backend = await startFileBackend();

let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const createFileAccounts = (count) =>
  Promise.allSettled(Array.from({ length: count }, () => createFileAccount(user)));

async function listReadOnlyIds() {
  const { items } = await user.api.listAccounts();
  return items.filter((account) => account.readOnly).map((account) => account.id);
}

describe("the free plan", () => {
  test("answers 402 to an eleventh link", async () => {
    await createFileAccounts(10);
    await expect(linkAccount(backend, user)).rejects.toMatchObject({
      status: 402,
      code: "link_limit_reached",
    });
  });

  test("holds its limit against simultaneous requests", async () => {
    await createFileAccounts(15);
    expect((await user.api.listAccounts()).items).toHaveLength(10);
  });
});

test("new links are limited to 100 an hour", async () => {
  await createFileAccounts(100);
  await expect(createFileAccount(user)).rejects.toMatchObject({ code: "rate_limited" });
});

describe("after a downgrade with eleven links", () => {
  let oldest;
  let newest;
  beforeEach(async () => {
    await setSubscription(backend, user);
    oldest = await linkAccount(backend, user);
    await createFileAccounts(9);
    newest = await linkAccount(backend, user);
    await setSubscription(backend, user, { status: "expired" });
  });

  test("the newest is read-only", async () => {
    expect(await listReadOnlyIds()).toEqual([newest.id]);
  });

  test("only the read-only link stops syncing", async () => {
    await backend.advanceClock(secondsInDay);
    expect(oldest.bank.getAttempts().attempts).toBe(2);
    expect(newest.bank.getAttempts().attempts).toBe(1);
  });

  test("every change to the read-only link answers 402", async () => {
    const { params, bank } = newest;
    const results = await Promise.allSettled([
      user.api.syncAccount({ params }),
      user.api.setCredentials({ params, body: bank.credentials }),
      user.api.renameAccount({ params, body: { displayName: "家計" } }),
      user.api.setBalance({ params, body: { balance: 1 } }),
      uploadStatement(user, newest, [{ date: "2027-01-05", amount: -1, description: "ローソン" }]),
    ]);
    expect(results.map((result) => result.reason?.status)).toEqual([402, 402, 402, 402, 402]);
  });

  test("the read-only link's login can still be removed", async () => {
    expect((await user.api.removeCredentials({ params: newest.params })).linkMethod).toBe("file");
  });

  test("a chosen link syncs again", async () => {
    await backend.advanceClock(secondsInDay);
    await user.api.chooseActiveAccounts({ body: { accountIds: [newest.id] } });
    await backend.advanceClock(secondsInDay);
    expect(newest.bank.getAttempts().attempts).toBe(2);
  });

  test("the link left out of the choice becomes read-only", async () => {
    const { items } = await user.api.listAccounts();
    const accountIds = items.slice(1).map((account) => account.id);
    await user.api.chooseActiveAccounts({ body: { accountIds } });
    expect(await listReadOnlyIds()).toEqual([oldest.id]);
  });

  test("a choice that names another user's link answers 404 and changes nothing", async () => {
    const foreign = await createFileAccount(await signUpUser(backend));
    await expect(
      user.api.chooseActiveAccounts({ body: { accountIds: [newest.id, foreign.id] } }),
    ).rejects.toMatchObject({ status: 404 });
    expect(await listReadOnlyIds()).toEqual([newest.id]);
  });

  test("deleting a link makes the read-only one active", async () => {
    await user.api.deleteAccount({ params: oldest.params });
    expect(await listReadOnlyIds()).toEqual([]);
  });

  test("rows dated before the last day of the pause are marked as history", async () => {
    await backend.advanceClock(10 * secondsInDay);
    const record = await loadOwnedAccount(backend.db, { userId: user.id, params: newest.params });
    expect(record.silentBeforeDate).toBe(toLedgerDate(backend.clock.now()));
  });
});
