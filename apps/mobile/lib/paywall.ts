import { RequestFailure } from "@tsuzuri/api-client";
import { router } from "expo-router";
import { z } from "zod";

/** In the order in which the Paywall lists them. */
export const benefitSchema = z.enum([
  "push",
  "mail",
  "history",
  "links",
  "groups",
  "assets",
  "support",
]);
export type Benefit = z.infer<typeof benefitSchema>;

/** Opens the Paywall with `benefit` first. A purchase returns to the current screen. */
export function openPaywall(benefit: Benefit): void {
  router.navigate({ pathname: "/paywall", params: { benefit } });
}

const BENEFITS_BY_ERROR_CODE: Partial<Record<string, Benefit>> = {
  alerts_locked: "push",
  history_locked: "history",
  link_limit_reached: "links",
  account_read_only: "links",
  group_limit_reached: "groups",
  group_read_only: "groups",
  backup_locked: "support",
};

/** Returns the benefit that lifts the plan limit that `error` reports, if it reports one. */
export function findRequiredBenefit(error: unknown): Benefit | undefined {
  return error instanceof RequestFailure ? BENEFITS_BY_ERROR_CODE[error.code] : undefined;
}

export function isHistoryLocked(error: unknown): boolean {
  return error instanceof RequestFailure && error.code === "history_locked";
}
