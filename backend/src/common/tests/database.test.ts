import { createTestDatabase } from "@test/database";
import { sql } from "drizzle-orm";
import { readdirSync } from "node:fs";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { connectDatabase } from "../database";
import { createLogger } from "../logger";
import { migrateDatabase } from "../migrate";
import { resolveBackendPath } from "../paths";

const database = await createTestDatabase();
afterAll(() => database.drop());

function connectForTest() {
  const db = connectDatabase(database.url, createLogger({ write: () => undefined }), 2);
  onTestFinished(() => db.$client.end());
  return db;
}

test("five instances that migrate an empty database at once apply each migration once", async () => {
  const instances = Array.from({ length: 5 }, connectForTest);
  await Promise.all(instances.map(migrateDatabase));

  const fileNames = readdirSync(resolveBackendPath("migrations"));
  const { rowCount } = await instances[0].execute(sql`select from drizzle.__drizzle_migrations`);
  expect(rowCount).toBe(fileNames.filter((name) => name.endsWith(".sql")).length);
});

test("a transaction whose BEGIN fails returns its connection to the pool", async () => {
  const db = connectForTest();
  db.$client.once("acquire", (client) => void client.end());

  await expect(db.transaction(async () => undefined)).rejects.toThrow("begin");

  expect(db.$client.totalCount).toBe(0);
});
