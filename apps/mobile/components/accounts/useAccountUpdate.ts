import { useMutation } from "@tanstack/react-query";
import type { LinkedAccount } from "@tsuzuri/shared";
import { useToast } from "@/components/ui";
import { useCacheAccounts } from "@/hooks/useAccounts";

interface AccountUpdateOptions<Input> {
  sendUpdate: (input: Input) => Promise<LinkedAccount>;
  successMessage: string;
  onSuccess: () => void;
}

/** A mutation that answers with the account. Never use it for a bank login. */
export function useAccountUpdate<Input = void>(options: AccountUpdateOptions<Input>) {
  const showToast = useToast();
  const cacheAccounts = useCacheAccounts();
  return useMutation({
    mutationFn: options.sendUpdate,
    onSuccess: (account) => {
      cacheAccounts([account]);
      showToast(options.successMessage);
      options.onSuccess();
    },
  });
}
