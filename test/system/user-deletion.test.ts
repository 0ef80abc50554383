import { dumpDatabase } from "@test/database-dump";
import { startFileBackend } from "@test/file-backend";
import { addTransientData, createFullHousehold } from "@test/household";
import { users } from "@tsuzuri/backend/auth/tables";
import { beforeEach, expect, test } from "vitest";

/** Every other table must get a row from the household, so a new table cannot skip these tests. */
const TABLES_WITHOUT_USER_DATA = ["offers", "sync_leases", "worker_heartbeats"];
/** Counters by IP address and by bank login, which name no user and last a day at most. */
const THROTTLING_TABLES = ["login_attempts", "rate_limit_counters"];

const backend = await startFileBackend();

async function listTables({ isEmpty }) {
  const { $client } = backend.db;
  const { rows: tables } = await $client.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1) order by 1",
    [TABLES_WITHOUT_USER_DATA],
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await $client.query(`select from "${tablename}" limit 1`);
    if ((rowCount === 0) === isEmpty) tableNames.push(tablename);
  }
  return tableNames;
}

let user, ids;
beforeEach(async () => {
  await backend.db.delete(users);
  ({ user, ids } = await createFullHousehold(backend));
  await addTransientData(backend, user);
});

const deleteUser = () => user.api.deleteMe({ body: { password: user.password } });

test("the household has a row in every table", async () => {
  expect(await listTables({ isEmpty: true })).toEqual([]);
});

test("deletion at once empties every table but the anonymous counters", async () => {
  await deleteUser();
  expect(await listTables({ isEmpty: false })).toEqual(THROTTLING_TABLES);
});

test("after deletion no row in any schema holds the user's address or ids", async () => {
  await deleteUser();
  const dump = await dumpDatabase(backend.db);
  expect([user.email, ...Object.values(ids)].filter((value) => dump.includes(value))).toEqual([]);
});

test("a day after deletion the counters are gone too", async () => {
  await deleteUser();
  await backend.advanceClock(86_400);
  expect(await listTables({ isEmpty: false })).toEqual([]);
});

test("deletion leaves another user's rows in every table", async () => {
  await addTransientData(backend, (await createFullHousehold(backend)).user);
  await deleteUser();
  expect(await listTables({ isEmpty: true })).toEqual([]);
});
