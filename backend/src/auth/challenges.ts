import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { HttpError } from "../common/http-error";
import { enqueueJobs } from "../common/jobs";
import type { CoreServices } from "../common/services";
import { verifySecret } from "./hashing";
import { challenges, type ChallengePurpose, type ChallengeRecord } from "./tables";
import { runWithUserLock } from "./user-lock";

export const CODE_LIFETIME_MINUTES = 10;
export const SEND_CODE_JOB = "send_code";
const MAX_CODE_ATTEMPTS = 5;

/** A signed-in user answers these without a challenge id, so each user has at most one of each. */
const SINGLETON_PURPOSES: ChallengePurpose[] = ["confirm_email", "change_email"];

/** Stores a challenge, queues its mail and returns its id. */
export async function issueChallenge(
  { db, clock }: CoreServices,
  challenge: Pick<ChallengeRecord, "userId" | "purpose" | "recipient">,
): Promise<string> {
  const { userId, purpose } = challenge;
  const id = randomUUID();
  const expiresAt = addMinutes(clock.now(), CODE_LIFETIME_MINUTES);
  await runWithUserLock(db, userId, async (tx) => {
    if (SINGLETON_PURPOSES.includes(purpose)) {
      await tx
        .delete(challenges)
        .where(and(eq(challenges.userId, userId), eq(challenges.purpose, purpose)));
    }
    await tx.insert(challenges).values({ ...challenge, id, expiresAt });
    await enqueueJobs(tx, SEND_CODE_JOB, [{ challengeId: id }]);
  });
  return id;
}

type ChallengeKey = { purpose: ChallengePurpose } & ({ challengeId: string } | { userId: string });

/** Consumes the challenge. A wrong, expired, used or unknown code gives one and the same error. */
export async function redeemChallenge(
  { db, clock }: CoreServices,
  key: ChallengeKey,
  code: string,
): Promise<ChallengeRecord> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [challenge] = await db
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
    .where(
      and(
        "userId" in key ? eq(challenges.userId, key.userId) : eq(challenges.id, key.challengeId),
        eq(challenges.purpose, key.purpose),
        gt(challenges.expiresAt, clock.now()),
        lt(challenges.attemptCount, MAX_CODE_ATTEMPTS),
      ),
    )
    .returning();
  const isCorrect = await verifySecret(challenge?.codeHash, code);
  if (challenge && isCorrect) {
    const [redeemed] = await db
      .delete(challenges)
      .where(eq(challenges.id, challenge.id))
      .returning();
    if (redeemed) return redeemed;
  }
  throw new HttpError(400, "invalid_code", "The code is wrong or has expired.");
}
