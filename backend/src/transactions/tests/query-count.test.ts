import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { countQueries } from "@test/query-count";
import { signUpUser } from "@test/users";
import { shiftDate } from "@tsuzuri/shared";
import { eq, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { resolveSubAccount } from "../../accounts/sub-accounts";
import { accounts } from "../../accounts/tables";
import { runWithUserLock } from "../../auth/user-lock";
import { readStatement } from "../../statements/read-statement";
import { ingestStatements } from "../ingest";
import { listTransactions } from "../queries";
import { transactions } from "../tables";
import { createPendingRow, createPostedRow, formatFileWithIds, MIZUHO_BANK } from "./fixtures";

const backend = await startFileBackend();

function repeatDaily(dayCount, createRows) {
  const dates = Array.from({ length: dayCount }, (_, index) => shiftDate("2026-03-01", index));
  return formatFileWithIds(dates.flatMap(createRows));
}

function syncFile(db, user, { id }, file) {
  const statement = readStatement(file, { today: "2027-01-07", accountType: "bank" });
  return runWithUserLock(db, user.id, async (tx) => {
    const [account] = await tx.select().from(accounts).where(eq(accounts.id, id));
    return ingestStatements(tx, {
      account,
      statements: [{ subAccount: await resolveSubAccount(tx, account), statement }],
      origin: { kind: "sync", silentBeforeDate: null },
      now: backend.clock.now(),
    });
  });
}

/** Each day has a row that settles, one that is cancelled, and a new one that pairs. */
async function countSyncQueries(dayCount) {
  const user = await signUpUser(backend);
  const account = await createFileAccount(user);
  const inflows = repeatDaily(dayCount, (date) =>
    createPostedRow(date, 7000, "振込 ヤマダ タロウ"),
  );
  const pendingRows = repeatDaily(dayCount, (date) => [
    createPendingRow(date, -500, "ローソン"),
    createPendingRow(date, -90_000, "ホテル"),
  ]);
  const postedRows = repeatDaily(dayCount, (date) => [
    createPostedRow(date, -510, "ローソン", `purchase-${date}`),
    createPostedRow(date, -7000, "振込 ヤマダ タロウ", `transfer-${date}`),
  ]);
  await uploadStatement(user, await createFileAccount(user, MIZUHO_BANK), inflows);
  await syncFile(backend.db, user, account, pendingRows);
  return countQueries(backend, (db) => syncFile(db, user, account, postedRows));
}

async function countListQueries(rowCount) {
  const user = await signUpUser(backend);
  const file = repeatDaily(rowCount, (date) => createPostedRow(date, -500, "ローソン"));
  await uploadStatement(user, await createFileAccount(user), file);
  const caller = { userId: user.id, now: backend.clock.now() };
  return countQueries(backend, (db) => listTransactions(db, caller, { limit: 500 }));
}

test("a sync of 600 rows makes as many queries as a sync of 4", async () => {
  expect(await countSyncQueries(300)).toBe(await countSyncQueries(2));
});

test("a list of 300 rows makes as many queries as a list of 2", async () => {
  expect(await countListQueries(300)).toBe(await countListQueries(2));
});

test("a sync of known rows rewrites none of them", async () => {
  const user = await signUpUser(backend);
  const account = await createFileAccount(user);
  const file = repeatDaily(20, (date) => createPostedRow(date, -500, "ローソン", date));
  const loadRowVersions = () =>
    backend.db
      .selectDistinct({ version: sql`xmin::text` })
      .from(transactions)
      .where(eq(transactions.userId, user.id));
  await syncFile(backend.db, user, account, file);
  const expected = await loadRowVersions();

  await syncFile(backend.db, user, account, file);

  expect(await loadRowVersions()).toEqual(expected);
});
