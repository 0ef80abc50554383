import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Subscription } from "@tsuzuri/shared";
import { useApi, useServices } from "@/context/runtime";
import type { BillingStatus } from "@/lib/billing";
import { createGeneralKey } from "@/lib/query-keys";

const SUBSCRIPTION_KEY = createGeneralKey("getSubscription");

/** The server's last answer, which is persisted. `data` is null for a user who never subscribed. */
export function useSubscription() {
  const api = useApi();
  return useQuery({
    queryKey: SUBSCRIPTION_KEY,
    queryFn: () => api.getSubscription(),
    select: ({ subscription }) => subscription,
  });
}

/** Returns a function that posts the store's answer to the server and reloads the subscription. */
export function useRegisterPurchase(): (status: BillingStatus) => Promise<Subscription> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { billing } = useServices();

  return async (status) => {
    const subscription = await api.registerPurchase({ body: { ...status, store: billing.store } });
    // Refetching alone would reuse a first fetch that started before the purchase was registered.
    await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_KEY });
    await queryClient.refetchQueries({ queryKey: SUBSCRIPTION_KEY }, { throwOnError: true });
    return subscription;
  };
}
