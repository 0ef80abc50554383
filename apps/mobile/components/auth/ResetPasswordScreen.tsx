import { zodResolver } from "@hookform/resolvers/zod";
import { routes } from "@tsuzuri/shared";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Screen, SubmitButton, Text, useToast } from "@/components/ui";
import { useApi, useServices, useSessionManager } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { CodeField, EmailField, NewPasswordField } from "./fields";
import { ResendCodeButton } from "./ResendCodeButton";

const newPasswordFormSchema = routes.completePasswordReset.body.pick({
  code: true,
  newPassword: true,
});

interface ResetChallenge {
  challengeId: string;
  email: string;
}

interface NewPasswordStepProps extends ResetChallenge {
  onResend: () => Promise<void>;
  onBack: () => void;
}

function NewPasswordStep({ challengeId, email, onResend, onBack }: NewPasswordStepProps) {
  const { t } = useTranslation();
  const api = useApi();
  const sessionManager = useSessionManager();
  const { deviceName } = useServices();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { code: "", newPassword: "" },
  });
  const submission = useFormSubmit(
    form,
    async (values) => {
      const body = { ...values, challengeId, deviceName };
      await sessionManager.start(await api.completePasswordReset({ body }));
      showToast(t("security.password.changed"));
    },
    { invalid_code: "code", password_too_common: "newPassword" },
  );

  return (
    <Screen
      title={t("auth.reset.title")}
      onBack={onBack}
      footer={<SubmitButton label={t("auth.reset.submit")} submission={submission} />}
    >
      <Text>{t("auth.reset.codeInstruction", { email })}</Text>
      <CodeField control={form.control} name="code" />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submitForm}
      />
      <ResendCodeButton onResend={onResend} />
    </Screen>
  );
}

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const [challenge, setChallenge] = useState<ResetChallenge | null>(null);
  const form = useForm({
    resolver: zodResolver(routes.requestPasswordReset.body),
    defaultValues: { email: "" },
  });

  async function requestCode({ email }: { email: string }) {
    const { challengeId } = await api.requestPasswordReset({ body: { email } });
    setChallenge({ challengeId, email });
  }

  const submission = useFormSubmit(form, requestCode);

  if (challenge !== null)
    return (
      <NewPasswordStep
        {...challenge}
        onResend={() => requestCode(challenge)}
        onBack={() => setChallenge(null)}
      />
    );
  return (
    <Screen
      title={t("auth.reset.title")}
      footer={<SubmitButton label={t("auth.code.send")} submission={submission} />}
    >
      <Text>{t("auth.reset.instruction")}</Text>
      <EmailField control={form.control} name="email" onSubmitEditing={submission.submitForm} />
    </Screen>
  );
}
