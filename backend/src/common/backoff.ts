/** Doubles from `firstDelay` at `attemptCount` 1, up to `maxDelay`, in the unit of those two. */
export function computeBackoffDelay(attemptCount: number, firstDelay: number, maxDelay: number) {
  return Math.min(firstDelay * 2 ** (attemptCount - 1), maxDelay);
}
