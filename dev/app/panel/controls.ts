import { QueryClient, useMutation, useQuery } from "@tanstack/react-query";
import { errorBodySchema, MIN_SYNC_INTERVAL_SECONDS } from "@tsuzuri/shared";
import { synchronizeClock } from "../adapters/clock";
import { devConfig } from "../config";
import { devApp } from "../dev-app";

const POLL_INTERVAL_MS = 2000;

/** Separate from the app's client, whose cache is persisted and cleared on sign-out. */
export const panelQueryClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: POLL_INTERVAL_MS, retry: false } },
});

export async function sendControl<Result>(method: string, path: string, body?: unknown) {
  const response = await fetch(devConfig.controlUrl + path, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  const result: unknown = await response.json();
  if (!response.ok) throw new Error(errorBodySchema.parse(result).error.message);
  return result as Result;
}

export function useControlData<Result>(path: string): Result | undefined {
  return useQuery({ queryKey: [path], queryFn: () => sendControl<Result>("GET", path) }).data;
}

/** Runs one action at a time. An action resolves to the message that its section shows. */
export function usePanelAction() {
  return useMutation({
    mutationFn: (action: () => Promise<string>) => action(),
    onSettled: () => panelQueryClient.invalidateQueries(),
  });
}
export type PanelAction = ReturnType<typeof usePanelAction>;

export async function advanceClock(advanceSeconds: number): Promise<void> {
  await sendControl("POST", "/clock", { advanceSeconds });
  await synchronizeClock();
  await devApp.runtime.queryClient.invalidateQueries();
}

/** Skips the cooldown and syncs the signed-in user's working links. */
export async function syncLinkedAccounts(): Promise<void> {
  const { api, store } = devApp.runtime;
  if (store.getState().session.current === null) return;
  await advanceClock(MIN_SYNC_INTERVAL_SECONDS + 1);
  const { items } = await api.listAccounts();
  // File accounts, stopped links and read-only links refuse, which is expected here.
  await Promise.allSettled(items.map(({ id }) => api.syncAccount({ params: { id } })));
  await advanceClock(0);
}
