import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { DatabaseTransaction } from "../common/database";
import { HttpError } from "../common/http-error";
import { enqueueJobs } from "../common/jobs";
import type { CoreServices } from "../common/services";
import { verifySecret } from "./hashing";
import { challenges, type ChallengePurpose, type ChallengeRecord, type UserRecord } from "./tables";
import { runWithUserLock } from "./user-lock";
import { runWithUnchangedCredentials } from "./users";

export const CODE_LIFETIME_MINUTES = 10;
export const SEND_CODE_JOB = "send_code";
const MAX_CODE_ATTEMPTS = 5;

/** A signed-in user answers these without a challenge id, so each user has at most one of each. */
const SINGLETON_PURPOSES: ChallengePurpose[] = ["confirm_email", "change_email"];

class InvalidCodeError extends HttpError {
  constructor() {
    super(400, "invalid_code", "The code is wrong or has expired.");
  }
}

/** Stores a challenge, queues its mail and returns its id. */
export async function issueChallenge(
  { db, clock }: CoreServices,
  user: UserRecord,
  { purpose, recipient = user.email }: { purpose: ChallengePurpose; recipient?: string },
): Promise<string> {
  const id = randomUUID();
  const expiresAt = addMinutes(clock.now(), CODE_LIFETIME_MINUTES);
  await runWithUnchangedCredentials(db, user, async (tx) => {
    if (SINGLETON_PURPOSES.includes(purpose)) {
      await tx
        .delete(challenges)
        .where(and(eq(challenges.userId, user.id), eq(challenges.purpose, purpose)));
    }
    await tx.insert(challenges).values({ id, userId: user.id, purpose, recipient, expiresAt });
    await enqueueJobs(tx, SEND_CODE_JOB, [{ challengeId: id }]);
  });
  return id;
}

type ChallengeKey = { challengeId: string } | { userId: string };

/**
 * Consumes the challenge and runs `complete` in one transaction under the user's lock, so a
 * password change either voids the challenge or follows its effect. A wrong, expired, used or
 * unknown code gives one and the same error.
 */
export async function redeemChallenge<Result>(
  { db, clock }: CoreServices,
  { purpose, code, ...key }: ChallengeKey & { purpose: ChallengePurpose; code: string },
  complete: (tx: DatabaseTransaction, challenge: ChallengeRecord) => Promise<Result>,
): Promise<Result> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [challenge] = await db
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
    .where(
      and(
        "userId" in key ? eq(challenges.userId, key.userId) : eq(challenges.id, key.challengeId),
        eq(challenges.purpose, purpose),
        gt(challenges.expiresAt, clock.now()),
        lt(challenges.attemptCount, MAX_CODE_ATTEMPTS),
      ),
    )
    .returning();
  const isCorrect = await verifySecret(challenge?.codeHash, code);
  if (!challenge || !isCorrect) throw new InvalidCodeError();
  return runWithUserLock(db, challenge.userId, async (tx) => {
    const { rowCount } = await tx.delete(challenges).where(eq(challenges.id, challenge.id));
    if (rowCount === 0) throw new InvalidCodeError();
    return complete(tx, challenge);
  });
}
