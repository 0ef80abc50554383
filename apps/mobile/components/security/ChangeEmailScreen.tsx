import { zodResolver } from "@hookform/resolvers/zod";
import { routes } from "@tsuzuri/shared";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { CodeEntryScreen } from "@/components/auth/CodeEntryScreen";
import { CurrentPasswordField, EmailField } from "@/components/auth/fields";
import { Screen, SubmitButton, Text, useDiscardGuard, useToast } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useCacheUser, useCurrentUser } from "@/hooks/useCurrentUser";
import { useFormSubmit } from "@/hooks/useFormSubmit";

const emailChangeSchema = routes.requestEmailChange.body;
type EmailChange = z.infer<typeof emailChangeSchema>;

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const cacheUser = useCacheUser();
  const user = useCurrentUser().data;
  const [requestedChange, setRequestedChange] = useState<EmailChange | null>(null);
  const form = useForm({
    resolver: zodResolver(emailChangeSchema),
    defaultValues: { email: "", password: "" },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  async function requestCode(change: EmailChange) {
    await api.requestEmailChange({ body: change });
    setRequestedChange(change);
  }

  async function completeChange(code: string) {
    cacheUser(await api.completeEmailChange({ body: { code } }));
    showToast(t("security.email.changed"));
    leaveScreen();
  }

  const submission = useFormSubmit(form, requestCode, { wrong_password: "password" });

  if (requestedChange !== null) {
    return (
      <CodeEntryScreen
        title={t("security.email.title")}
        email={requestedChange.email}
        onSubmit={completeChange}
        onResend={() => requestCode(requestedChange)}
        onBack={() => setRequestedChange(null)}
      >
        {discardDialog}
      </CodeEntryScreen>
    );
  }
  return (
    <Screen
      title={t("security.email.title")}
      footer={<SubmitButton label={t("auth.code.send")} submission={submission} />}
    >
      {user && <Text>{t("security.email.instruction", { email: user.email })}</Text>}
      <EmailField
        control={form.control}
        name="email"
        label={t("security.email.newAddress")}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submission.submitForm}
      />
      {discardDialog}
    </Screen>
  );
}
