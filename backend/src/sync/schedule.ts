import { addMilliseconds } from "date-fns/addMilliseconds";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { subMilliseconds } from "date-fns/subMilliseconds";
import { computeBackoffDelay } from "../common/backoff";

const SYNC_INTERVAL_MS = 6 * millisecondsInHour;
/** Subtracted at random, so that links added or recovered together drift apart. */
const SYNC_JITTER_MS = 30 * millisecondsInMinute;
const FIRST_RETRY_DELAY_MS = 15 * millisecondsInMinute;
const MAX_RETRY_DELAY_MS = 24 * millisecondsInHour;
const RETRY_JITTER_RATIO = 0.25;

export function computeScheduledSyncTime(now: Date): Date {
  return addMilliseconds(now, SYNC_INTERVAL_MS - Math.random() * SYNC_JITTER_MS);
}

/** A link that last synced at or before this time has missed a scheduled sync. */
export function computeMissedSyncCutoff(now: Date): Date {
  return subMilliseconds(now, SYNC_INTERVAL_MS - SYNC_JITTER_MS);
}

/** `failureCount` includes the failure that has just happened. */
export function computeRetryTime(failureCount: number, now: Date): Date {
  const delayMs = computeBackoffDelay(failureCount, FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
  return addMilliseconds(now, delayMs * (1 - Math.random() * RETRY_JITTER_RATIO));
}
