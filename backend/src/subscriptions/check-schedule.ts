import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { min } from "date-fns/min";
import { computeBackoffDelay } from "../common/backoff";

const CHECK_INTERVAL_HOURS = 24;
/** Relative to the expiry. A store can renew shortly before it or, after a retried charge, later. */
const CHECK_OFFSETS_MINUTES = [-60, -1, 0, 1, 15, 60, 360];
/** Apple retries a failed charge for 60 days, and Play answers for an expired token as long. */
const RECOVERY_DAYS = 60;
const MAX_RETRY_DELAY_MINUTES = 60;

/** Returns null once the subscription can no longer recover. */
export function computeNextCheckTime(expiresAt: Date, now: Date): Date | null {
  if (now > addDays(expiresAt, RECOVERY_DAYS)) return null;
  const expiryCheckTimes = CHECK_OFFSETS_MINUTES.map((offset) => addMinutes(expiresAt, offset));
  return min([
    addHours(now, CHECK_INTERVAL_HOURS),
    ...expiryCheckTimes.filter((time) => time > now),
  ]);
}

/** Backs off from one minute, without skipping the check at `expiresAt`. */
export function computeCheckRetryTime(failedCheckCount: number, expiresAt: Date, now: Date): Date {
  const delayMinutes = computeBackoffDelay(failedCheckCount, 1, MAX_RETRY_DELAY_MINUTES);
  const retryTime = addMinutes(now, delayMinutes);
  return expiresAt > now ? min([retryTime, expiresAt]) : retryTime;
}
