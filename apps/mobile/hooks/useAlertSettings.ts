import { useMutation, useMutationState, useQuery, useQueryClient } from "@tanstack/react-query";
import type { AlertSettings } from "@tsuzuri/shared";
import { useApi } from "@/context/runtime";
import { createGeneralKey } from "@/lib/query-keys";
import { useErrorToast } from "./useErrorToast";

const ALERT_SETTINGS_KEY = createGeneralKey("getAlertSettings");

export function useAlertSettings() {
  const api = useApi();
  return useQuery({ queryKey: ALERT_SETTINGS_KEY, queryFn: () => api.getAlertSettings() });
}

/** The shared scope sends changes one at a time, in order. */
export function useAlertSettingsMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: ALERT_SETTINGS_KEY,
    scope: { id: "alert-settings" },
    mutationFn: (body: Partial<AlertSettings>) => api.updateAlertSettings({ body }),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: ALERT_SETTINGS_KEY });
      queryClient.setQueryData(ALERT_SETTINGS_KEY, settings);
    },
  });
}

/** For a control that saves at once. A failure is shown as a toast. */
export function useSaveAlertSettings(): (changes: Partial<AlertSettings>) => void {
  const { mutateAsync } = useAlertSettingsMutation();
  const showError = useErrorToast();
  return (changes) => {
    mutateAsync(changes).catch(showError);
  };
}

/** The changes that are being saved, so that a control moves at once and moves back on failure. */
export function usePendingAlertChanges(): Partial<AlertSettings> {
  const changeSets = useMutationState({
    filters: { mutationKey: ALERT_SETTINGS_KEY, status: "pending" },
    select: ({ state }) => state.variables as Partial<AlertSettings>,
  });
  return changeSets.reduce((merged, changes) => ({ ...merged, ...changes }), {});
}
