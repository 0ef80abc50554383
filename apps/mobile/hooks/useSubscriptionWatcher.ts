import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useServices } from "@/context/runtime";
import { isTransientFailure } from "@/lib/query-client";
import { useEntitlements } from "./useEntitlements";
import { useIsOnline } from "./useIsOnline";
import { useRegisterPurchase } from "./useSubscription";
import { useToday } from "./useToday";

const MAX_RETRY_COUNT = 5;

/** Posts the store's status on launch, daily and on a change. A failure keeps the last status. */
function useBillingStatusCheck(): void {
  const { billing } = useServices();
  const registerPurchase = useRegisterPurchase();
  const isOnline = useIsOnline();
  const today = useToday();
  const { mutate: checkStatus } = useMutation({
    async mutationFn() {
      const status = await billing.getStatus();
      if (status !== null) await registerPurchase(status);
    },
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientFailure(error),
  });

  useEffect(() => {
    if (isOnline) checkStatus();
  }, [checkStatus, isOnline, today]);
  useEffect(() => billing.onChange(() => checkStatus()), [billing, checkStatus]);
}

/** The plan decides what most queries return, so a change of plan invalidates all of them. */
function useRefreshOnPlanChange(): void {
  const queryClient = useQueryClient();
  const plan = useEntitlements()?.plan;
  const previousPlan = useRef(plan);

  useEffect(() => {
    const hasChanged = previousPlan.current !== undefined && previousPlan.current !== plan;
    previousPlan.current = plan;
    if (hasChanged) void queryClient.invalidateQueries();
  }, [plan, queryClient]);
}

/** Keeps the app's plan in step with the store and the clock. Mount it once, while signed in. */
export function useSubscriptionWatcher(): void {
  useBillingStatusCheck();
  useRefreshOnPlanChange();
}
