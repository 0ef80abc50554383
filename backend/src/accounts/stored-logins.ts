import { matchesLoginIdFormat, type BankLogin } from "@tsuzuri/shared";
import { and, eq, ne, sql } from "drizzle-orm";
import { definePreparedQuery, type DatabaseTransaction, type Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import { sealLogin, type LoginOwner, type SealedLogin } from "../credentials/envelope";
import { hashLoginId } from "../credentials/login-id-hash";
import type { SealingKeys } from "../credentials/sealing-keys";
import type { AccountServices } from "./linked-accounts";
import { accounts, storedLogins, type StoredLoginRecord } from "./tables";

export interface LinkServices extends AccountServices {
  sealingKeys: SealingKeys;
}

interface PreparedLogin extends SealedLogin {
  owner: LoginOwner;
  loginIdHash: string;
}

/** Checks a login against its institution and seals it. The plaintext goes no further. */
export async function prepareLogin(
  { catalog, sealingKeys }: LinkServices,
  login: BankLogin,
  owner: LoginOwner,
): Promise<PreparedLogin> {
  const loginIdField = catalog.findInstitution(owner.institutionId)?.loginIdField;
  if (!loginIdField) {
    throw new HttpError(400, "login_not_supported", "This institution takes only statement files.");
  }
  if (!matchesLoginIdFormat(login.loginId, loginIdField)) {
    throw new HttpError(400, "invalid_login_id", "loginId: Not in this institution's format", {
      field: "loginId",
    });
  }
  return {
    ...(await sealLogin(login, owner, sealingKeys.CREDENTIAL_PUBLIC_KEY)),
    loginIdHash: await hashLoginId(login.loginId, owner, sealingKeys.LOGIN_ID_HASH_KEY),
    owner,
  };
}

const getLoginQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(storedLogins)
    .where(eq(storedLogins.accountId, sql.placeholder("accountId")))
    .prepare("find_stored_login"),
);

export async function findStoredLogin(
  db: Queryable,
  accountId: string,
): Promise<StoredLoginRecord | undefined> {
  const [login] = await getLoginQuery(db).execute({ accountId });
  return login;
}

/** Throws a 409 that names the user's other link with this login ID, if there is one. */
export async function assertLoginNotLinked(
  tx: DatabaseTransaction,
  { owner, loginIdHash }: PreparedLogin,
): Promise<void> {
  const [existing] = await tx
    .select({ accountId: accounts.id })
    .from(accounts)
    .innerJoin(storedLogins, eq(storedLogins.accountId, accounts.id))
    .where(
      and(
        eq(accounts.userId, owner.userId),
        ne(accounts.id, owner.accountId),
        eq(storedLogins.loginIdHash, loginIdHash),
      ),
    );
  if (existing) {
    throw new HttpError(409, "login_already_linked", "This login is already linked.", existing);
  }
}

export async function deleteStoredLogin(
  tx: DatabaseTransaction,
  accountId: string,
): Promise<StoredLoginRecord | undefined> {
  const [login] = await tx
    .delete(storedLogins)
    .where(eq(storedLogins.accountId, accountId))
    .returning();
  return login;
}

/** Replaces the account's login. Returns whether it had one. */
export async function replaceStoredLogin(
  tx: DatabaseTransaction,
  { owner, ...login }: PreparedLogin,
): Promise<boolean> {
  const previous = await deleteStoredLogin(tx, owner.accountId);
  await tx.insert(storedLogins).values({
    ...login,
    accountId: owner.accountId,
    fetchedThroughDate:
      previous?.loginIdHash === login.loginIdHash ? previous.fetchedThroughDate : null,
  });
  return previous !== undefined;
}
