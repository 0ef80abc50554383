import { startFileBackend } from "@test/file-backend";
import { createLoginStore } from "@tsuzuri/dev-backend/stand-ins/bank/logins";
import { createFileStateStore } from "@tsuzuri/dev-backend/state-store";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";

const { sendControl, standIns } = await startFileBackend();

const LOGIN = { password: "secret", balance: 1000, transactions: [] };

test("a login can have any ID", async () => {
  const loginId = "山田 a/b?c#d%@example.com";
  await sendControl("PUT", `/bank/logins/${encodeURIComponent(loginId)}`, LOGIN);
  const { items } = await sendControl("GET", "/bank/logins");
  expect(items).toContainEqual(expect.objectContaining({ loginId, state: "ok" }));
});

test("replacing a login keeps its attempt counts", async () => {
  standIns.bank.recordAttempt("counted", true);
  await sendControl("PUT", "/bank/logins/counted", LOGIN);
  expect(await sendControl("GET", "/bank/logins/counted")).toEqual({ attempts: 1, rejected: 1 });
});

test("replacing a login resets what the request leaves out", async () => {
  await sendControl("PUT", "/bank/logins/replaced", { ...LOGIN, state: "maintenance" });
  await sendControl("PUT", "/bank/logins/replaced", { password: "new", transactions: [] });
  expect(standIns.bank.findLogin("replaced")).toEqual({
    password: "new",
    transactions: [],
    subAccounts: [],
  });
});

test("changing a login's state keeps the rest", async () => {
  await sendControl("PUT", "/bank/logins/patched", LOGIN);
  await sendControl("PATCH", "/bank/logins/patched", { state: "needs_otp" });
  expect(standIns.bank.findLogin("patched")).toMatchObject({ ...LOGIN, state: "needs_otp" });
});

test("an appended transaction is dated today and moves the balance", async () => {
  await sendControl("PUT", "/bank/logins/appended", LOGIN);
  await sendControl("POST", "/bank/logins/appended/transactions", {
    amount: -300,
    description: "ATM",
  });
  expect(standIns.bank.findLogin("appended")).toMatchObject({
    balance: 700,
    transactions: [{ date: "2027-01-07", amount: -300 }],
  });
});

test("changing an unknown login answers 404", async () => {
  await expect(sendControl("PATCH", "/bank/logins/unknown", {})).rejects.toThrow("404");
});

test("logins and attempt counts survive a restart", () => {
  const directory = mkdtempSync(path.join(tmpdir(), "bank-state-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const logins = createLoginStore(createFileStateStore(directory));
  logins.setLogin("kept", LOGIN);
  logins.recordAttempt("kept", false);
  expect(createLoginStore(createFileStateStore(directory)).listLogins()).toMatchObject([
    { loginId: "kept", balance: 1000, attempts: 1 },
  ]);
});
