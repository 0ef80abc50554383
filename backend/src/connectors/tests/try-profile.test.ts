import { createKomorebiProfile } from "@tsuzuri/dev-backend/stand-ins/bank/profiles/komorebi";
import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { resolveBackendPath } from "../../common/paths";
import { startStandInBank } from "./stand-in-connector";

const { bank, certificateAuthority, createLogin } = await startStandInBank({
  id: "komorebi-bank",
  type: "bank",
});

const directory = mkdtempSync(path.join(tmpdir(), "try-profile-"));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTemporaryFile(name, content) {
  writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

function runCommand({ loginId, password }, profileChanges = {}) {
  const profile = {
    ...createKomorebiProfile(bank.origins.primary),
    institutionIds: ["bank-0005"],
    ...profileChanges,
  };
  const profilePath = writeTemporaryFile("profile.json", JSON.stringify(profile));
  const commandArguments = [
    "--import",
    "tsx",
    resolveBackendPath("src/cli/try-profile.ts"),
    profilePath,
  ];
  const env = { NODE_EXTRA_CA_CERTS: writeTemporaryFile("ca.pem", certificateAuthority) };
  return new Promise((resolve) => {
    const child = execFile(process.execPath, commandArguments, { env }, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
    child.stdin.end(`${loginId}\n${password}\n`);
  });
}

describe("with a working profile and login, the command", () => {
  let result;
  beforeAll(async () => {
    const login = createLogin({
      loginId: "1019876543",
      password: " marker password ",
      balance: 412_650,
    });
    result = await runCommand(login.credentials);
  });

  test("prints the sub-accounts and exits with 0", () => {
    expect(result).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/普通預金.*\nBalance: ¥412,650/),
    });
  });

  test("prints neither the ID nor the password", () => {
    expect(result.output).not.toMatch(/9876543|marker/);
  });
});

test("the command names the selector that matched nothing", async () => {
  const login = createLogin({ loginId: "1010000002" });
  expect(await runCommand(login.credentials, { logout: { link: "#exit" } })).toEqual({
    exitCode: 1,
    output: expect.stringContaining("Logout: Nothing matches #exit"),
  });
});

test("the command sends nothing for an institution that is not in the catalogue", async () => {
  const login = createLogin({ loginId: "1010000003" });
  const { output } = await runCommand(login.credentials, { institutionIds: ["bank-5"] });
  expect(output).toContain("not in the catalogue: bank-5");
  expect(login.getAttempts().attempts).toBe(0);
});
