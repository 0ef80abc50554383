import { createFileAccount, startLinking, uploadStatement } from "@test/accounts";
import { listRows } from "@test/ledger";
import { waitUntil } from "@test/polling";
import { lockTable } from "@test/table-lock";
import { signUpUser } from "@test/users";
import { toLedgerDate } from "@tsuzuri/shared";
import { existsSync } from "node:fs";
import path from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { createDeployment } from "./deployment";

const ROW = { date: toLedgerDate(new Date()), amount: -450, description: "ドトール" };

const deployment = await createDeployment();
afterAll(() => deployment.destroy());
// All three migrate the empty database at once.
const [api, untrustingApi, worker] = await Promise.all([
  deployment.startApi(),
  deployment.startApi({ TRUSTED_PROXIES: "127.0.0.2" }),
  deployment.startWorker(),
]).catch(async (error) => {
  await deployment.destroy();
  throw error;
});

async function expectHttpsRefusal(response) {
  expect(response.status).toBe(403);
  expect(await response.json()).toMatchObject({ error: { code: "https_required" } });
}

test.each(["esbuild", "tsx", "vitest", "expo", "react", "smtp-server", "@tsuzuri/dev-backend"])(
  "%s is not installed",
  (packageName) => {
    expect(existsSync(path.join(deployment.directory, "node_modules", packageName))).toBe(false);
  },
);

describe("plain HTTP", () => {
  test.each(["/health", "/health/live"])("reaches %s", async (healthPath) => {
    expect((await fetch(api.directUrl + healthPath)).status).toBe(200);
  });

  test("is refused on any other route", async () => {
    await expectHttpsRefusal(await fetch(`${api.directUrl}/auth/signup`, { method: "POST" }));
  });

  test("is refused when X-Forwarded-Proto comes from an untrusted address", async () => {
    await expectHttpsRefusal(await fetch(`${untrustingApi.apiUrl}/openapi.json`));
  });
});

describe("behind the trusted proxy", () => {
  test.each(["/openapi.json", "/pages/terms"])("%s is served", async (publicPath) => {
    expect((await fetch(api.apiUrl + publicPath)).status).toBe(200);
  });

  test("a sign-up gets its code by mail", async () => {
    const { email } = await signUpUser(api);
    const findMail = () => deployment.standIns.smtp.inbox.find((mail) => mail.to === email);
    await waitUntil(() => findMail() !== undefined);
    expect(findMail().text).toMatch(/\b\d{6}\b/);
  });

  test("an uploaded statement is stored and categorised", async () => {
    const user = await signUpUser(api);
    await uploadStatement(user, await createFileAccount(user), [ROW]);
    expect(await listRows(user)).toMatchObject([{ ...ROW, categoryId: "food" }]);
  });

  test("a linked login is synced", async () => {
    const user = await signUpUser(api);
    const link = await startLinking(deployment, user, { transactions: [ROW] });
    await waitUntil(async () => (await link.getAccount()).syncState === "ok");
    expect(await listRows(user)).toMatchObject([ROW]);
  });
});

describe("operator commands", () => {
  test("status finds no problem once the worker has a heartbeat", async () => {
    await waitUntil(() => deployment.runCommand("status").status === 0);
    expect(JSON.parse(deployment.runCommand("status", "--json").stdout).problems).toEqual([]);
  });

  test.each([
    ["retry-jobs", "Jobs queued again: 0."],
    ["rotate-keys", "Setting CREDENTIAL_PUBLIC_KEY is missing."],
    ["try-profile", "Usage:"],
  ])("%s runs", (name, expectedOutput) => {
    const { stdout, stderr } = deployment.runCommand(name);
    expect(stdout + stderr).toContain(expectedOutput);
  });
});

describe("on SIGTERM", () => {
  /** Sends the signal while `child` waits for `lock`, then releases it. Returns the exit code. */
  async function stopDuringWrite(child, lock) {
    await lock.waitForBlockedWrites();
    const exitCode = child.kill("SIGTERM");
    await child.waitForEvent("process_stopping");
    await lock.release();
    return exitCode;
  }

  test("the worker finishes its sync and exits with 0", async () => {
    const lock = await lockTable(deployment, "transactions");
    const link = await startLinking(deployment, await signUpUser(api), { transactions: [ROW] });
    expect(await stopDuringWrite(worker, lock)).toBe(0);
    expect((await link.getAccount()).syncState).toBe("ok");
  });

  test("the API finishes its request and exits with 0", async () => {
    const user = await signUpUser(api);
    const account = await createFileAccount(user);
    const lock = await lockTable(deployment, "transactions");
    const upload = uploadStatement(user, account, [ROW]);
    expect(await stopDuringWrite(api, lock)).toBe(0);
    expect(await upload).toMatchObject({ added: 1 });
  });
});

test("neither process logged a warning or an error", () => {
  const logLines = [...api.logLines, ...worker.logLines];
  expect(logLines.filter((line) => !line.startsWith('{"level":30,'))).toEqual([]);
});
