import { RequestFailure } from "@tsuzuri/api-client";
import type { ErrorDetails } from "@tsuzuri/shared";
import type { TFunction } from "i18next";
import * as ja from "@/locales/ja";
import { EntryQueueError } from "./entry-queue-error";

/**
 * Translates an API error code from the `errors` object of any feature's locale file. The text can
 * interpolate each of `details`, and `retryAfterMinutes` for a 429.
 */
export function translateErrorCode(t: TFunction, code: string, details: ErrorDetails = {}): string {
  const keys = Object.keys(ja).map((featureName) => `${featureName}.errors.${code}`);
  const isRateLimit = details.retryAfterSeconds !== undefined;
  const retryAfterMinutes = Math.ceil(Number(details.retryAfterSeconds) / 60);
  return t(keys, {
    replace: { ...details, retryAfterMinutes },
    defaultValue: isRateLimit
      ? t("common.rateLimited", { retryAfterMinutes })
      : t("common.unknownError"),
  });
}

export function getErrorText(t: TFunction, error: unknown): string {
  return error instanceof RequestFailure || error instanceof EntryQueueError
    ? translateErrorCode(t, error.code, error.details)
    : t("common.unknownError");
}
