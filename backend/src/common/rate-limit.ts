/** Fixed-window counters in PostgreSQL, so that a limit holds across API processes. */
import { addSeconds } from "date-fns/addSeconds";
import { and, eq, inArray, lte, sql } from "drizzle-orm";
import type { Queryable } from "./database";
import { TooManyRequestsError } from "./http-error";
import type { Sweep } from "./jobs";
import type { CoreServices } from "./services";
import { rateLimitCounters as counters } from "./tables";

export interface RateLimit {
  name: string;
  maxHits: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one hit for `subject`, and throws a 429 past the limit. */
  consume(subject: string): Promise<void>;
  reset(subject: string): Promise<void>;
}

/** Call the limiter outside any transaction: a rollback must not undo a hit. */
export function createRateLimiter({ db, clock }: CoreServices, limit: RateLimit): RateLimiter {
  const hasExpired = sql`${counters.resetsAt} <= ${sql.placeholder("now")}`;
  const countHit = db
    .insert(counters)
    .values({
      subject: sql.placeholder("subject"),
      name: limit.name,
      hitCount: 1,
      resetsAt: sql.placeholder("resetsAt"),
    })
    .onConflictDoUpdate({
      target: [counters.subject, counters.name],
      set: {
        hitCount: sql`case when ${hasExpired} then 1 else ${counters.hitCount} + 1 end`,
        resetsAt: sql`case when ${hasExpired} then excluded.resets_at else ${counters.resetsAt} end`,
      },
    })
    .returning({ hitCount: counters.hitCount, resetsAt: counters.resetsAt })
    .prepare("count_rate_limit_hit");

  return {
    async consume(subject) {
      const now = clock.now();
      const resetsAt = addSeconds(now, limit.windowSeconds);
      const [counter] = await countHit.execute({ subject, now, resetsAt });
      if (counter && counter.hitCount > limit.maxHits) {
        throw new TooManyRequestsError("rate_limited", counter.resetsAt, now);
      }
    },
    async reset(subject) {
      await db
        .delete(counters)
        .where(and(eq(counters.subject, subject), eq(counters.name, limit.name)));
    },
  };
}

export async function deleteRateLimitCounters(db: Queryable, subjects: string[]): Promise<void> {
  await db.delete(counters).where(inArray(counters.subject, subjects));
}

export function createRateLimitSweep({ db }: CoreServices): Sweep {
  return {
    name: "delete_expired_counters",
    frequency: "housekeeping",
    async run(now) {
      await db.delete(counters).where(lte(counters.resetsAt, now));
      return 0;
    },
  };
}
