import { useMutation } from "@tanstack/react-query";
import type { LinkedAccount } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog, useToast } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useAccounts } from "@/hooks/useAccounts";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";
import { goBack } from "@/lib/navigation";

export function DeleteLinkButton({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const accountsQuery = useAccounts();
  const refreshLedger = useRefreshLedger();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => api.deleteAccount({ params: { id: account.id } }),
    onSuccess: async () => {
      setIsConfirming(false);
      goBack();
      showToast(t("accountDetail.delete.done"));
      // The list goes first, so that the queries of this account unmount before the rest refetch.
      await accountsQuery.refetch();
      await refreshLedger();
    },
  });

  return (
    <>
      <Button
        label={t("accountDetail.delete.action")}
        icon="trash-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("accountDetail.delete.title", { name: account.displayName })}
        message={t("accountDetail.delete.message")}
        confirmLabel={t("accountDetail.delete.confirm")}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
