import { addSeconds } from "date-fns/addSeconds";
import { and, eq, gt } from "drizzle-orm";
import { randomInt, randomUUID } from "node:crypto";
import { isRetryableMailResult, logMailFailure, type MailTransport } from "../../common/mail";
import type { CoreServices } from "../../common/services";
import { hashSecret } from "../hashing";
import { challenges, users } from "../tables";
import { composeCodeMail } from "./code-mail";

const RESEND_DELAY_SECONDS = 30;

type CodeServices = CoreServices & { mail: MailTransport };

export async function sendCode({ db, clock, logger, mail }: CodeServices, challengeId: string) {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const isThisChallenge = eq(challenges.id, challengeId);
  const [challenge] = await db
    .update(challenges)
    .set({ codeHash: await hashSecret(code) })
    .from(users)
    .where(
      and(isThisChallenge, eq(users.id, challenges.userId), gt(challenges.expiresAt, clock.now())),
    )
    .returning({ to: challenges.recipient, purpose: challenges.purpose, language: users.language });
  if (!challenge) return;

  // Each attempt carries a new code, so it must not share a Message-ID with the previous one.
  const result = await mail.send({
    id: randomUUID(),
    to: challenge.to,
    ...composeCodeMail(challenge.language, challenge.purpose, code),
  });
  logMailFailure(logger, "code_mail_failed", result);
  if (!isRetryableMailResult(result)) return;
  const resendAt = addSeconds(clock.now(), RESEND_DELAY_SECONDS);
  await db.update(challenges).set({ resendAt }).where(isThisChallenge);
}
