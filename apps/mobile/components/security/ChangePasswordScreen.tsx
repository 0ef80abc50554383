import { zodResolver } from "@hookform/resolvers/zod";
import { routes } from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CurrentPasswordField, NewPasswordField } from "@/components/auth/fields";
import { Screen, SubmitButton, Text, useDiscardGuard, useToast } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(routes.changePassword.body),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(
    form,
    async (body) => {
      await api.changePassword({ body });
      showToast(t("security.password.changed"));
      leaveScreen();
    },
    { wrong_password: "currentPassword", password_too_common: "newPassword" },
  );

  return (
    <Screen
      title={t("security.password.title")}
      footer={<SubmitButton label={t("common.save")} submission={submission} />}
    >
      <Text>{t("security.password.instruction")}</Text>
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label={t("security.password.current")}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submitForm}
      />
      {discardDialog}
    </Screen>
  );
}
