import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, ListRow } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useAccountUpdate } from "./useAccountUpdate";

export function RemoveLoginRow({ accountId, subtitle }: { accountId: string; subtitle?: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAccountUpdate({
    sendUpdate: () => api.removeCredentials({ params: { id: accountId } }),
    successMessage: t("accountDetail.removeLogin.done"),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow
        icon="unlink-outline"
        title={t("accountDetail.removeLogin.action")}
        subtitle={subtitle}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("accountDetail.removeLogin.title")}
        message={t("accountDetail.removeLogin.message")}
        confirmLabel={t("accountDetail.removeLogin.confirm")}
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
