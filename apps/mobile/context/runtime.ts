import { createContext, useContext } from "react";
import type { Runtime } from "@/lib/runtime";

export const RuntimeContext = createContext<Runtime | null>(null);

function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error("RuntimeContext has no provider.");
  return runtime;
}

export const useServices = () => useRuntime().services;
export const useApi = () => useRuntime().api;
export const useEnqueueEntry = () => useRuntime().enqueueEntry;
export const useSessionManager = () => useRuntime().sessionManager;
