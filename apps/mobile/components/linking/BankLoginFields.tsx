import { isPaymentCardNumber } from "@tsuzuri/shared";
import { useIsFocused } from "expo-router";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { ExplanationCard } from "@/components/accounts/ExplanationCard";
import { Card, FormTextField, Text } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useLanguage } from "@/hooks/useLanguage";
import type { BankLoginForm } from "./useBankLoginForm";

/** Asks the keyboard not to learn the text, and the system not to save it as this app's login. */
const PRIVATE_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  importantForAutofill: "no",
  spellCheck: false,
} satisfies TextInputProps;

const PRIVACY_TOPICS = [
  { name: "stored", icon: "lock-closed-outline" },
  { name: "never", icon: "ban-outline" },
  { name: "remove", icon: "trash-outline" },
] as const;

interface BankLoginFieldsProps {
  form: BankLoginForm;
  institutionName: string;
  onLoginIdChange?: () => void;
}

export function BankLoginFields({ form, institutionName, onLoginIdChange }: BankLoginFieldsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const { ScreenCaptureGuard } = useServices();
  const { label, format } = form.loginIdField;
  const hint = format?.hint[language];
  const isCardNumber = isPaymentCardNumber(useWatch({ control: form.control, name: "loginId" }));
  const formatMessage =
    hint === undefined
      ? t("linking.errors.invalid_login_id")
      : t("linking.login.invalidFormat", { hint });

  return (
    <>
      {isFocused && <ScreenCaptureGuard />}
      <Card>
        <Text variant="caption" color="textMuted">
          {t("linking.login.intro", { institution: institutionName })}
        </Text>
        <FormTextField
          {...PRIVATE_INPUT_PROPS}
          control={form.control}
          name="loginId"
          label={label[language]}
          hint={hint}
          invalidMessage={isCardNumber ? t("linking.errors.card_number_refused") : formatMessage}
          inputMode={format?.numeric ? "numeric" : "email"}
          returnKeyType="next"
          submitBehavior="submit"
          onChange={onLoginIdChange}
          onSubmitEditing={() => form.setFocus("password")}
        />
        <FormTextField
          {...PRIVATE_INPUT_PROPS}
          control={form.control}
          name="password"
          label={t("linking.login.password")}
          hint={t("linking.login.passwordHint")}
          invalidMessage={t("linking.login.passwordTooLong")}
          isSecret
          returnKeyType="go"
          onSubmitEditing={form.submission.submitForm}
        />
      </Card>
      <ExplanationCard
        items={PRIVACY_TOPICS.map(({ name, icon }) => ({
          icon,
          title: t(`linking.privacy.${name}Title`),
          text: t(`linking.privacy.${name}`),
        }))}
      />
    </>
  );
}
