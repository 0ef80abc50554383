import { startLinking } from "@test/accounts";
import { runEntry } from "@test/commands";
import { startSplitBackend } from "@test/split-backend";
import { signUpUser } from "@test/users";
import { findStoredLogin } from "@tsuzuri/backend/accounts/stored-logins";
import { storedLogins } from "@tsuzuri/backend/accounts/tables";
import { resealLogins } from "@tsuzuri/backend/accounts/worker/key-rotation";
import { users } from "@tsuzuri/backend/auth/tables";
import { parseSettings } from "@tsuzuri/backend/common/settings";
import { publicKeySetting } from "@tsuzuri/backend/credentials/keys";
import { createVault, vaultSettings } from "@tsuzuri/backend/credentials/worker/vault";
import { devKeyPair, devVault } from "@tsuzuri/dev-backend/dev-keys";
import { secondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { parseEnv } from "node:util";
import { beforeEach, describe, expect, test } from "vitest";

const backend = await startSplitBackend();
const { db } = backend;

const [oldKeyId] = devVault.keyIds;
const newKeys = parseEnv((await runEntry("backend/src/cli/generate-keys.ts")).output);
const bothKeys = {
  ...newKeys,
  CREDENTIAL_PRIVATE_KEYS: `${devKeyPair.CREDENTIAL_PRIVATE_KEYS}, ${newKeys.CREDENTIAL_PRIVATE_KEYS}`,
};
const newKeyVault = createVault(parseSettings(vaultSettings, newKeys));
const bothKeysVault = createVault(parseSettings(vaultSettings, bothKeys));

let user;
beforeEach(async () => {
  await db.delete(users);
  user = await signUpUser(backend);
});

const runRotation = (keys) =>
  runEntry("backend/src/cli/rotate-keys.ts", { ...keys, DATABASE_URL: backend.databaseUrl });

/** Stores three logins, and returns a rotation that is suspended after the first. */
async function startPartialRotation() {
  const links = await Promise.all([1, 2, 3].map(() => startLinking(backend, user)));
  const newPublicKey = publicKeySetting.parse(newKeys.CREDENTIAL_PUBLIC_KEY);
  const rotation = resealLogins({ db, vault: bothKeysVault, newPublicKey });
  await rotation.next();
  return { links, rotation };
}

/** Runs the syncs of the next day with `vault`, and returns the state of each link. */
async function syncWithVault(vault) {
  const worker = backend.startWorker({ vault });
  await backend.advanceClock(secondsInDay);
  await worker.stop();
  return (await user.api.listAccounts()).items.map((account) => account.syncState);
}

async function copyEnvelope(source, target) {
  const { envelope } = await findStoredLogin(db, source.id);
  await db.update(storedLogins).set({ envelope }).where(eq(storedLogins.accountId, target.id));
}

test.each([
  ["api.ts", "CREDENTIAL_PUBLIC_KEY"],
  ["worker.ts", "CREDENTIAL_PRIVATE_KEYS"],
])("%s refuses to start without %s", async (entry, setting) => {
  const { exitCode, output } = await runEntry(`backend/src/${entry}`, { [setting]: "" });
  expect(exitCode).toBe(1);
  expect(output).toContain(`Setting ${setting} is missing.`);
});

describe("key rotation", () => {
  test("resumes after an interruption, and every link then syncs without the old key", async () => {
    await startPartialRotation();
    const { exitCode, output } = await runRotation(bothKeys);
    expect(output).toMatch(/Logins resealed with key \w+: 2\./);
    expect(output).toContain(
      `Key ${oldKeyId}, entry 1 of CREDENTIAL_PRIVATE_KEYS, can be removed.`,
    );
    expect(exitCode).toBe(0);
    expect(await syncWithVault(newKeyVault)).toEqual(["ok", "ok", "ok"]);
  });

  test("lets every link sync while it is in progress", async () => {
    await startPartialRotation();
    expect(await syncWithVault(bothKeysVault)).toEqual(["ok", "ok", "ok"]);
  });

  test("does not overwrite a login that is re-entered while it is in progress", async () => {
    const { links, rotation } = await startPartialRotation();
    for (const { params, bank } of links) {
      bank.update({ password: "changed" });
      await user.api.setCredentials({ params, body: { ...bank.credentials, password: "changed" } });
    }
    for await (const { outcome } of rotation) expect(outcome).toBe("resealed");
    expect(await syncWithVault(bothKeysVault)).toEqual(["ok", "ok", "ok"]);
  });

  test("fails and names the old key while a login still needs it", async () => {
    await startLinking(backend, user);
    const { exitCode, output } = await runRotation(newKeys);
    expect(output).toContain(`Keep key ${oldKeyId}. Logins that still need it: 1.`);
    expect(exitCode).toBe(1);
  });

  test("refuses a public key whose private key it lacks", async () => {
    const link = await startLinking(backend, user);
    const { CREDENTIAL_PRIVATE_KEYS } = devKeyPair;
    expect((await runRotation({ ...newKeys, CREDENTIAL_PRIVATE_KEYS })).exitCode).toBe(1);
    expect((await findStoredLogin(db, link.id)).keyId).toBe(oldKeyId);
  });
});

describe("a missing private key", () => {
  test("is logged as an error and is not reported as a rejected password", async () => {
    await startLinking(backend, user);
    expect(await syncWithVault(newKeyVault)).toEqual(["institution_down"]);
    expect(backend.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level: 50, event: "credential_key_missing", keyId: oldKeyId }),
    );
  });

  test("needs nothing from the user once it is restored", async () => {
    await startLinking(backend, user);
    await syncWithVault(newKeyVault);
    expect(await syncWithVault(bothKeysVault)).toEqual(["ok"]);
  });
});

test("an envelope copied to another user's link does not log in", async () => {
  const ownerLink = await startLinking(backend, await signUpUser(backend));
  await copyEnvelope(ownerLink, await startLinking(backend, user));
  expect(await syncWithVault(devVault)).toEqual(["institution_down"]);
  expect(ownerLink.bank.getAttempts().attempts).toBe(1);
});
