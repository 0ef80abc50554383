import pg from "pg";

const UNIQUE_VIOLATION = "23505";

/** Returns PostgreSQL's own error, which Drizzle wraps as `cause`. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? getDatabaseError(error.cause) : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return getDatabaseError(error)?.code === UNIQUE_VIOLATION;
}
