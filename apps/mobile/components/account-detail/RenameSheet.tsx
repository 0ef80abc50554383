import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_ACCOUNT_NAME_LENGTH, routes, type LinkedAccount } from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccountUpdate } from "@/components/accounts/useAccountUpdate";
import { BottomSheet, FormTextField, SubmitButton } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";

export function RenameSheet({ account, onClose }: { account: LinkedAccount; onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(routes.renameAccount.body),
    defaultValues: { displayName: account.displayName },
  });
  const rename = useAccountUpdate({
    sendUpdate: (displayName: string) =>
      api.renameAccount({ params: { id: account.id }, body: { displayName } }),
    successMessage: t("accountDetail.rename.done"),
    onSuccess: onClose,
  });
  const submission = useFormSubmit(form, ({ displayName }) => rename.mutateAsync(displayName));

  return (
    <BottomSheet
      isVisible
      title={t("accountDetail.rename.title")}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      footer={<SubmitButton label={t("common.save")} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("accountDetail.rename.label")}
        invalidMessage={t("accountDetail.rename.invalid", { maxLength: MAX_ACCOUNT_NAME_LENGTH })}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </BottomSheet>
  );
}
