/** Every later release must open this dump. If a test here fails, fix the code, not the fixture. */
import { uploadStatement } from "@test/accounts";
import { readHouseholdData } from "@test/household";
import { startRestoredBackend } from "@test/restored-backend";
import { readFileSync } from "node:fs";
import pg from "pg";
import { describe, expect, test } from "vitest";
import household from "../fixtures/release-1.0.0/household.json";

const DUMP_URL = new URL("../fixtures/release-1.0.0/database.sql", import.meta.url);

async function loadDump(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFileSync(DUMP_URL, "utf8")).finally(() => client.end());
}

function openDump() {
  const { token, dumpedAt } = household;
  return startRestoredBackend({ token, startTime: new Date(dumpedAt), loadDatabase: loadDump });
}

/** Syncs the dump's rows again, with one new row. Returns the link's rows, newest first. */
async function syncNewRow(description) {
  const { linkId, bankLogin } = household;
  const newRow = { id: "new", date: "2027-01-07", amount: -450, description };
  const { runScheduledSync } = await openDump();
  return runScheduledSync(linkId, {
    ...bankLogin,
    transactions: [...bankLogin.transactions, newRow],
  });
}

describe("a database from release 1.0.0, once migrated", () => {
  test("serves the same data to the same session", async () => {
    const { api } = await openDump();
    expect(await readHouseholdData(api)).toMatchObject(household.expectedData);
  });

  test("accepts the user's password", async () => {
    const { api } = await openDump();
    expect(await api.signIn({ body: household.signIn })).toHaveProperty("challengeId");
  });

  test("syncs with its stored login and repeats no row", async () => {
    expect(await syncNewRow("ドトール")).toMatchObject([{ amount: -450 }, { amount: -150_000 }]);
  });

  test("applies its learned category to a new row", async () => {
    const { description, categoryId } = household.learnedRule;
    expect((await syncNewRow(description))[0]).toMatchObject({ description, categoryId });
  });

  test("recognises the rows of a file that it has already taken in", async () => {
    const { api } = await openDump();
    const { accountId, rows } = household.upload;
    const result = await uploadStatement({ api }, { id: accountId }, rows);
    expect(result).toMatchObject({ added: 0, unchanged: rows.length });
  });
});
