import { z } from "zod";
import { shiftDateByMonths, toLedgerDate } from "./dates";

export const FREE_LINK_LIMIT = 10;
export const FREE_GROUP_LIMIT = 1;
export const FREE_HISTORY_MONTHS = 12;

export const planSchema = z.enum(["free", "premium"]);
export const subscriptionStatusSchema = z.enum(["active", "grace", "expired", "revoked"]);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

/** The statuses that give premium until `expiresAt`. */
export const PAID_STATUSES: SubscriptionStatus[] = ["active", "grace"];

export function isPaidStatus(status: SubscriptionStatus): boolean {
  return PAID_STATUSES.includes(status);
}

export interface SubscriptionState {
  status: SubscriptionStatus;
  /** When access ends, grace period included. */
  expiresAt: Date | string;
}

/** What a plan allows. A null limit means unlimited. */
export interface Entitlements {
  plan: z.infer<typeof planSchema>;
  premiumUntil: Date | null;
  linkLimit: number | null;
  groupLimit: number | null;
  /** The earliest visible ledger date. */
  historyStartDate: string | null;
  /** The new-transaction push and the large-movement e-mail. */
  canReceiveAlerts: boolean;
  canViewAssetBreakdown: boolean;
  hasPrioritySupport: boolean;
}

/** The single definition of the plans, used by the server and the app. */
export function getEntitlements(subscription: SubscriptionState | null, now: Date): Entitlements {
  if (subscription && isPaidStatus(subscription.status) && now < new Date(subscription.expiresAt)) {
    return {
      plan: "premium",
      premiumUntil: new Date(subscription.expiresAt),
      linkLimit: null,
      groupLimit: null,
      historyStartDate: null,
      canReceiveAlerts: true,
      canViewAssetBreakdown: true,
      hasPrioritySupport: true,
    };
  }
  return {
    plan: "free",
    premiumUntil: null,
    linkLimit: FREE_LINK_LIMIT,
    groupLimit: FREE_GROUP_LIMIT,
    historyStartDate: shiftDateByMonths(toLedgerDate(now), -FREE_HISTORY_MONTHS),
    canReceiveAlerts: false,
    canViewAssetBreakdown: false,
    hasPrioritySupport: false,
  };
}

export type PlanStatus = SubscriptionStatus | "free";

/** The status at `now`. It is `expired` from `expiresAt` on, before the store has said so. */
export function getPlanStatus(subscription: SubscriptionState | null, now: Date): PlanStatus {
  if (subscription === null) return "free";
  const hasLapsed =
    isPaidStatus(subscription.status) && getEntitlements(subscription, now).plan === "free";
  return hasLapsed ? "expired" : subscription.status;
}
