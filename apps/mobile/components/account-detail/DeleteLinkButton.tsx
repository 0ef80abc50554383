import type { LinkedAccount } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { DeleteButton } from "@/components/transactions/DeleteButton";
import { useToast } from "@/components/ui";
import { useLeaveScreen } from "@/hooks/useLeaveScreen";

export function DeleteLinkButton({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const leaveScreen = useLeaveScreen();

  return (
    <DeleteButton
      label={t("accountDetail.delete.action")}
      operationName="deleteAccount"
      id={account.id}
      title={t("accountDetail.delete.title", { name: account.displayName })}
      message={t("accountDetail.delete.message")}
      confirmLabel={t("accountDetail.delete.confirm")}
      onDeleted={() => {
        showToast(t("accountDetail.delete.done"));
        leaveScreen();
      }}
    />
  );
}
