import { eq, sql } from "drizzle-orm";
import { definePreparedQuery, type Database, type DatabaseTransaction } from "../common/database";
import { HttpError } from "../common/http-error";
import { users } from "./tables";

/** The user was deleted while a request or a job was in progress. */
export class UserDeletedError extends HttpError {
  constructor() {
    super(401, "unauthenticated", "The user no longer exists.");
  }
}

const getLockQuery = definePreparedQuery((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .for("no key update")
    .prepare("lock_user"),
);

/**
 * Runs `write` in a transaction that holds the user's row lock. It serialises ledger writes,
 * plan-limit checks and deletion for one user. Do network I/O before it, never inside, and query
 * only through `tx`, since waiting for a second connection can exhaust the pool.
 */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  write: (tx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await getLockQuery(tx).execute({ userId });
    if (!user) throw new UserDeletedError();
    return write(tx);
  });
}
