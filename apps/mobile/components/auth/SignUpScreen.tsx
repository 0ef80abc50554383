import { zodResolver } from "@hookform/resolvers/zod";
import { signUpSchema } from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, Screen, SubmitButton, useDiscardGuard } from "@/components/ui";
import { useApi, useServices, useSessionManager } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useLanguage } from "@/hooks/useLanguage";
import { ConsentFields } from "./ConsentFields";
import { EmailField, NewPasswordField } from "./fields";
import { OperatorNotice } from "./OperatorNotice";

export function SignUpScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const sessionManager = useSessionManager();
  const { deviceName } = useServices();
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      email: "",
      password: "",
      consents: { terms: false, privacy: false, bankSharing: false },
    },
  });
  const { discardDialog } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(
    form,
    async (values) =>
      sessionManager.start(await api.signUp({ body: { ...values, language, deviceName } })),
    { email_taken: "email", password_too_common: "password" },
  );

  return (
    <Screen
      title={t("auth.signUp.title")}
      footer={
        <>
          {form.formState.errors.consents && (
            <Banner tone="danger" message={t("auth.consents.allRequired")} />
          )}
          <SubmitButton label={t("auth.signUp.submit")} submission={submission} />
        </>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField control={form.control} name="password" label={t("auth.fields.password")} />
      <ConsentFields control={form.control} />
      <OperatorNotice />
      {discardDialog}
    </Screen>
  );
}
