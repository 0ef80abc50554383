import { QueryClient } from "@tanstack/react-query";
import { RequestFailure } from "@tsuzuri/api-client";

/** Also the `gcTime`, so it must stay under the 24-day limit of `setTimeout`. */
export const CACHE_MAX_AGE_MS = 21 * 86_400_000;
const STALE_TIME_MS = 30_000;

export function isTransientFailure(error: unknown): error is RequestFailure {
  return error instanceof RequestFailure && error.isTransient;
}

/** One retry covers a dropped connection. After a timeout or a 429 it would only add delay. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount === 0 &&
    isTransientFailure(error) &&
    error.code !== "timeout" &&
    error.status !== 429
  );
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_MAX_AGE_MS, retry: shouldRetry },
      // Offline, a save fails at once instead of pausing. Its variables are not retained.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
