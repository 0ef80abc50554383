/**
 * `npm run keys:rotate`: reseals every stored login with `CREDENTIAL_PUBLIC_KEY`. It exits with 0
 * only when no login needs an old key any more.
 */
import { countLoginsByKeyId, resealLogins } from "../accounts/worker/key-rotation";
import { runDatabaseCommand } from "../common/command";
import { parseSettings } from "../common/settings";
import { computeKeyId, publicKeySetting } from "../credentials/keys";
import { createVault, vaultSettings } from "../credentials/worker/vault";

const PROGRESS_INTERVAL = 1000;

const rotationSettings = { CREDENTIAL_PUBLIC_KEY: publicKeySetting, ...vaultSettings };

await runDatabaseCommand(async (db) => {
  const settings = parseSettings(rotationSettings, process.env);
  const vault = createVault(settings);
  const newPublicKey = settings.CREDENTIAL_PUBLIC_KEY;
  const newKeyId = computeKeyId(newPublicKey);

  let resealedCount = 0;
  for await (const { accountId, outcome } of resealLogins({ db, vault, newPublicKey })) {
    if (outcome !== "resealed") {
      console.error(`Cannot reseal the login of account ${accountId}: ${outcome}.`);
      continue;
    }
    resealedCount += 1;
    if (resealedCount % PROGRESS_INTERVAL === 0) console.log(`Resealed so far: ${resealedCount}.`);
  }
  console.log(`Logins resealed with key ${newKeyId}: ${resealedCount}.`);

  const loginCounts = await countLoginsByKeyId(db);
  loginCounts.delete(newKeyId);
  for (const [keyId, loginCount] of loginCounts) {
    console.error(`Keep key ${keyId}. Logins that still need it: ${loginCount}.`);
  }
  for (const [index, keyId] of vault.keyIds.entries()) {
    if (keyId === newKeyId || loginCounts.has(keyId)) continue;
    console.log(`Key ${keyId}, entry ${index + 1} of CREDENTIAL_PRIVATE_KEYS, can be removed.`);
  }
  return loginCounts.size === 0 ? 0 : 1;
});
