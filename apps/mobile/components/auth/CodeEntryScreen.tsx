import { zodResolver } from "@hookform/resolvers/zod";
import { verificationCodeSchema } from "@tsuzuri/shared";
import type { PropsWithChildren } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Screen, SubmitButton, Text } from "@/components/ui";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { CodeField } from "./fields";
import { ResendCodeButton } from "./ResendCodeButton";

const codeFormSchema = z.object({ code: verificationCodeSchema });

interface CodeEntryScreenProps extends PropsWithChildren {
  title: string;
  email: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  /** Returns to the previous step of the same route. */
  onBack?: () => void;
}

/** The step of a flow that asks for a mailed code. */
export function CodeEntryScreen({
  title,
  email,
  onSubmit,
  onResend,
  onBack,
  children,
}: CodeEntryScreenProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: "" } });
  const submission = useFormSubmit(form, ({ code }) => onSubmit(code), { invalid_code: "code" });
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<SubmitButton label={t("auth.code.submit")} submission={submission} />}
    >
      <Text>{t("auth.code.instruction", { email })}</Text>
      <CodeField control={form.control} name="code" onSubmitEditing={submission.submitForm} />
      <ResendCodeButton onResend={onResend} />
      {children}
    </Screen>
  );
}
