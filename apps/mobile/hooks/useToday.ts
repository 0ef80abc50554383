import { toLedgerDate } from "@tsuzuri/shared";
import { useEffect, useReducer, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "@/context/runtime";

const POLL_INTERVAL_MS = 30_000;

function subscribeToTime(onChange: () => void) {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's ledger date by the injected clock. The component re-renders when the date changes. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => toLedgerDate(clock.now()));
}

/** The time by the injected clock. The component re-renders twice a minute. */
export function useNow(): Date {
  const { clock } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => subscribeToTime(forceRender), []);
  return clock.now();
}
