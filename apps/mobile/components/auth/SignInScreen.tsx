import { zodResolver } from "@hookform/resolvers/zod";
import { signInSchema } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Banner, Button, Screen, SubmitButton } from "@/components/ui";
import { useApi, useServices, useSessionManager } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useAppSelector } from "@/store";
import { CodeEntryScreen } from "./CodeEntryScreen";
import { CurrentPasswordField, EmailField } from "./fields";

type SignInValues = z.infer<typeof signInSchema>;

export function SignInScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const sessionManager = useSessionManager();
  const { deviceName } = useServices();
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);
  const [challenge, setChallenge] = useState<{ challengeId: string; values: SignInValues } | null>(
    null,
  );
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });

  async function submitPassword(values: SignInValues) {
    const result = await api.signIn({ body: { ...values, deviceName } });
    if ("token" in result) await sessionManager.start(result);
    else setChallenge({ challengeId: result.challengeId, values });
  }

  async function submitCode(challengeId: string, code: string) {
    await sessionManager.start(
      await api.completeSignIn({ body: { challengeId, code, deviceName } }),
    );
  }

  const submission = useFormSubmit(form, submitPassword);

  if (challenge !== null) {
    return (
      <CodeEntryScreen
        title={t("auth.signIn.codeTitle")}
        email={challenge.values.email}
        onSubmit={(code) => submitCode(challenge.challengeId, code)}
        onResend={() => submitPassword(challenge.values)}
        onBack={() => setChallenge(null)}
      />
    );
  }
  return (
    <Screen
      title={t("auth.signIn.title")}
      footer={<SubmitButton label={t("auth.signIn.title")} submission={submission} />}
    >
      {hasSessionExpired && <Banner message={t("auth.signIn.sessionExpired")} />}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        label={t("auth.reset.link")}
        variant="text"
        onPress={() => router.navigate("/reset-password")}
      />
    </Screen>
  );
}
