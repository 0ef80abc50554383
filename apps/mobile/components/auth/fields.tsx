import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@tsuzuri/shared";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormTextField, type FormTextFieldProps } from "@/components/ui";
import { fonts, spacing, typography } from "@/constants/theme";

type PresetProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  "label"
> & { label?: string };

const PASSWORD_LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

export function EmailField<Values extends FieldValues, Output>(props: PresetProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("auth.fields.email")}
      invalidMessage={t("auth.fields.emailInvalid")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: PresetProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      isSecret
      label={t("auth.fields.password")}
      invalidMessage={t("auth.errors.wrong_password")}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: PresetProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      isSecret
      label={t("auth.fields.newPassword")}
      hint={t("auth.fields.passwordHint", PASSWORD_LIMITS)}
      invalidMessage={t("auth.fields.passwordInvalid", PASSWORD_LIMITS)}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(props: PresetProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      autoFocus
      label={t("auth.fields.code")}
      hint={t("auth.fields.codeHint")}
      invalidMessage={t("auth.fields.codeInvalid")}
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: "center",
  },
});
