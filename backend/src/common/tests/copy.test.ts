import { createTestDatabase } from "@test/database";
import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { copyLines, formatCopyValues } from "../copy";
import { connectDatabase } from "../database";
import { createLogger } from "../logger";

const database = await createTestDatabase();
const db = connectDatabase(database.url, createLogger({ write: () => undefined }), 2);
afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

/** Copies the lines from `createLines` into a temporary table, and returns the stored texts. */
function copyIntoNotes(createLines) {
  return db.transaction(async (tx) => {
    await tx.execute(sql`create temporary table notes (body text unique) on commit drop`);
    const [{ pid }] = (await tx.execute(sql`select pg_backend_pid() as pid`)).rows;
    await copyLines(tx, { tableName: "notes", columnNames: ["body"], lines: createLines(pid) });
    return (await tx.execute(sql`select body from notes`)).rows.map((row) => row.body);
  });
}

function* generateNumbers(count) {
  for (let number = 0; number < count; number++) yield String(number);
}

test("text that has a meaning in COPY's format is stored unchanged", async () => {
  const texts = ["a\tb", "a\nb", "a\r\nb", "\\", "\\N", "\\.", "\n\\.\n", "", "ｾﾌﾞﾝ😀", null];

  expect(await copyIntoNotes(() => texts.map((text) => formatCopyValues([text])))).toEqual(texts);
});

test("a constraint violation among many lines rejects with PostgreSQL's error", async () => {
  const copying = copyIntoNotes(() => ["7", ...generateNumbers(200_000)]);

  await expect(copying).rejects.toMatchObject({ code: "23505" });
});

test("an error from the lines' generator leaves the connection usable", async () => {
  const copying = copyIntoNotes(function* () {
    yield* generateNumbers(20_000);
    throw new Error("Generator failed.");
  });

  await expect(copying).rejects.toThrow("Generator failed.");
  expect(await copyIntoNotes(() => ["a"])).toEqual(["a"]);
});

test("a connection that is terminated during the copy rejects", async () => {
  const copying = copyIntoNotes(function* (pid) {
    void db.$client.query("select pg_terminate_backend($1)", [pid]);
    yield* generateNumbers(5_000_000);
  });

  await expect(copying).rejects.toThrow();
});
