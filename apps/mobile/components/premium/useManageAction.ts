import { useServices } from "@/context/runtime";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useSubscription } from "@/hooks/useSubscription";

/** Returns the handler that opens the store's page, or undefined if the other store bills. */
export function useManageAction(): (() => void) | undefined {
  const { billing } = useServices();
  const showError = useErrorToast();
  const isSameStore = useSubscription().data?.store === billing.store;
  return isSameStore ? () => void billing.openManagementPage().catch(showError) : undefined;
}
