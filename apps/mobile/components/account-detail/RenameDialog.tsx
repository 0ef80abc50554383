import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_ACCOUNT_NAME_LENGTH, routes, type LinkedAccount } from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccountUpdate } from "@/components/accounts/useAccountUpdate";
import { ConfirmDialog, FormTextField } from "@/components/ui";
import { useApi } from "@/context/runtime";

export function RenameDialog({
  account,
  onClose,
}: {
  account: LinkedAccount;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const api = useApi();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.renameAccount.body),
    defaultValues: { displayName: account.displayName },
  });
  const rename = useAccountUpdate({
    sendUpdate: (displayName: string) =>
      api.renameAccount({ params: { id: account.id }, body: { displayName } }),
    successMessage: t("accountDetail.rename.done"),
    onSuccess: onClose,
  });
  const saveName = handleSubmit(({ displayName }) => rename.mutate(displayName));

  return (
    <ConfirmDialog
      isVisible
      title={t("accountDetail.rename.title")}
      confirmLabel={t("common.save")}
      isLoading={rename.isPending}
      error={rename.error}
      onConfirm={() => void saveName()}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t("accountDetail.rename.label")}
        invalidMessage={t("accountDetail.rename.invalid", { maxLength: MAX_ACCOUNT_NAME_LENGTH })}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void saveName()}
      />
    </ConfirmDialog>
  );
}
