import {
  getEntitlements,
  getPlanStatus,
  type Entitlements,
  type PlanStatus,
} from "@tsuzuri/shared";
import { useSubscription } from "./useSubscription";
import { useNow } from "./useToday";

/** What the plan allows now, offline too. Undefined until the subscription has loaded once. */
export function useEntitlements(): Entitlements | undefined {
  const subscription = useSubscription().data;
  const now = useNow();
  return subscription === undefined ? undefined : getEntitlements(subscription, now);
}

/** Why the user has or lacks premium. Undefined until the subscription has loaded once. */
export function usePlanStatus(): PlanStatus | undefined {
  const subscription = useSubscription().data;
  const now = useNow();
  return subscription === undefined ? undefined : getPlanStatus(subscription, now);
}
