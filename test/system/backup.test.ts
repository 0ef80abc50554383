import { listDocumentedCommands } from "@test/documented-commands";
import { createFullHousehold, readHouseholdData } from "@test/household";
import { startTestBackend, TEST_START_TIME } from "@test/backend";
import { startRestoredBackend } from "@test/restored-backend";
import { exec } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, test } from "vitest";

const NEW_ROW = { date: "2027-01-07", amount: -450, description: "ドトール" };

const backupDirectory = mkdtempSync(path.join(tmpdir(), "tsuzuri-backup-"));
afterAll(() => rmSync(backupDirectory, { recursive: true }));

async function runDocumentedCommands(heading, settings) {
  for (const command of listDocumentedCommands(heading)) {
    await promisify(exec)(command, { cwd: backupDirectory, env: { ...process.env, ...settings } });
  }
}

const original = await startTestBackend({ startTime: TEST_START_TIME });
const { user, link } = await createFullHousehold(original);
const expectedData = await readHouseholdData(user.api);
await runDocumentedCommands("Backup", { DATABASE_URL: original.databaseUrl }).finally(
  original.stop,
);

function restoreBackup() {
  return startRestoredBackend({
    token: user.token,
    startTime: original.clock.now(),
    loadDatabase: (url) => runDocumentedCommands("Restore", { NEW_DATABASE_URL: url }),
  });
}

test("a restored backup serves the same data", async () => {
  const { api } = await restoreBackup();
  expect(await readHouseholdData(api)).toEqual(expectedData);
});

test("a link in a restored backup syncs with its stored login", async () => {
  const { runScheduledSync } = await restoreBackup();
  const rows = await runScheduledSync(link.id, {
    ...link.bank.credentials,
    transactions: [NEW_ROW],
  });
  expect(rows).toContainEqual(expect.objectContaining(NEW_ROW));
});
