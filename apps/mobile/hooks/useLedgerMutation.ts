import { useMutation } from "@tanstack/react-query";
import type { TsuzuriClient } from "@tsuzuri/api-client";
import { useApi } from "@/context/runtime";
import { useRefreshLedger } from "./useRefreshLedger";

/** A write that stays pending until the ledger queries on screen show its result. */
export function useLedgerMutation<Result, Input = void>(
  sendRequest: (api: TsuzuriClient, input: Input) => Promise<Result>,
  onSent?: (result: Result, input: Input) => void,
) {
  const api = useApi();
  const refreshLedger = useRefreshLedger();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: (result, input) => {
      onSent?.(result, input);
      return refreshLedger();
    },
  });
}
