import { and, count, eq, gt, ne } from "drizzle-orm";
import type { KeyObject } from "node:crypto";
import type { Database } from "../../common/database";
import { SettingsError } from "../../common/settings";
import { sealLogin } from "../../credentials/envelope";
import { computeKeyId } from "../../credentials/keys";
import { VaultError, type Vault } from "../../credentials/worker/vault";
import { accounts, storedLogins } from "../tables";

const BATCH_SIZE = 200;

interface KeyRotation {
  db: Database;
  vault: Vault;
  newPublicKey: KeyObject;
}

function loadBatch(db: Database, newKeyId: string, afterId: string | undefined) {
  return db
    .select({
      stored: storedLogins,
      owner: {
        userId: accounts.userId,
        accountId: accounts.id,
        institutionId: accounts.institutionId,
      },
    })
    .from(storedLogins)
    .innerJoin(accounts, eq(accounts.id, storedLogins.accountId))
    .where(
      and(ne(storedLogins.keyId, newKeyId), afterId ? gt(storedLogins.id, afterId) : undefined),
    )
    .orderBy(storedLogins.id)
    .limit(BATCH_SIZE);
}
type OwnedLogin = Awaited<ReturnType<typeof loadBatch>>[number];

async function resealLogin(
  { db, vault, newPublicKey }: KeyRotation,
  { stored, owner }: OwnedLogin,
) {
  try {
    const sealed = await sealLogin(await vault.openLogin(stored, owner), owner, newPublicKey);
    // A login that was re-entered meanwhile has a new id, so it is not overwritten.
    await db.update(storedLogins).set(sealed).where(eq(storedLogins.id, stored.id));
    return "resealed";
  } catch (error) {
    if (error instanceof VaultError) return error.code;
    throw error;
  }
}

/**
 * Reseals every login that is under another key, and yields each outcome. Each login is one atomic
 * update, so syncs run meanwhile and an interrupted rotation continues where it stopped.
 */
export async function* resealLogins(rotation: KeyRotation) {
  const newKeyId = computeKeyId(rotation.newPublicKey);
  if (!rotation.vault.keyIds.includes(newKeyId)) {
    throw new SettingsError("CREDENTIAL_PRIVATE_KEYS lacks the key of CREDENTIAL_PUBLIC_KEY.");
  }
  let batch = await loadBatch(rotation.db, newKeyId, undefined);
  while (batch.length > 0) {
    for (const login of batch) {
      yield { accountId: login.owner.accountId, outcome: await resealLogin(rotation, login) };
    }
    batch = await loadBatch(rotation.db, newKeyId, batch.at(-1)?.stored.id);
  }
}

export async function countLoginsByKeyId(db: Database): Promise<Map<string, number>> {
  const rows = await db
    .select({ keyId: storedLogins.keyId, loginCount: count() })
    .from(storedLogins)
    .groupBy(storedLogins.keyId);
  return new Map(rows.map(({ keyId, loginCount }) => [keyId, loginCount]));
}
