import { addSeconds } from "date-fns/addSeconds";
import { and, eq, gt, lte } from "drizzle-orm";
import { randomInt, randomUUID } from "node:crypto";
import { z } from "zod";
import { createRetrySweep, defineJob, type WorkerModule } from "../common/jobs";
import type { MailTransport } from "../common/mail";
import type { CoreServices } from "../common/services";
import { SEND_CODE_JOB } from "./challenges";
import { composeCodeMail } from "./code-mail";
import { hashSecret } from "./hashing";
import { getSessionCutoff } from "./sessions";
import { challenges, sessions, users } from "./tables";

const RESEND_DELAY_SECONDS = 30;

type AuthWorkerServices = CoreServices & { mail: MailTransport };

async function sendCode({ db, clock, logger, mail }: AuthWorkerServices, challengeId: string) {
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
  if (result.outcome === "sent") return;
  logger[result.outcome === "misconfigured" ? "error" : "warn"]("code_mail_failed", result);
  if (result.outcome === "rejected") return;
  const resendAt = addSeconds(clock.now(), RESEND_DELAY_SECONDS);
  await db.update(challenges).set({ resendAt }).where(isThisChallenge);
}

export function createAuthWorkerModule(services: AuthWorkerServices): WorkerModule {
  const { db } = services;
  return {
    jobs: [
      defineJob({
        name: SEND_CODE_JOB,
        lane: "mail",
        payload: z.object({ challengeId: z.uuid() }),
        run: ({ challengeId }) => sendCode(services, challengeId),
      }),
    ],
    sweeps: [
      createRetrySweep(db, SEND_CODE_JOB, (tx, now) =>
        tx
          .update(challenges)
          .set({ resendAt: null })
          .where(lte(challenges.resendAt, now))
          .returning({ challengeId: challenges.id }),
      ),
      {
        name: "delete_expired_sessions_and_codes",
        frequency: "housekeeping",
        async run(now) {
          await db.delete(challenges).where(lte(challenges.expiresAt, now));
          await db.delete(sessions).where(lte(sessions.lastUsedAt, getSessionCutoff(now)));
          return 0;
        },
      },
    ],
  };
}
