import type { signUpSchema } from "@tsuzuri/shared";
import { Controller, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { z } from "zod";
import { LegalLinks } from "@/components/support/LegalLinks";
import { Card, Checkbox } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useServiceInfo } from "@/hooks/useServiceInfo";

const CONSENT_NAMES = ["terms", "privacy", "bankSharing"] as const;

export function ConsentFields({ control }: { control: Control<z.infer<typeof signUpSchema>> }) {
  const { t } = useTranslation();
  const serviceInfo = useServiceInfo();
  return (
    <Card style={styles.card}>
      {CONSENT_NAMES.map((consentName) => (
        <Controller
          key={consentName}
          control={control}
          name={`consents.${consentName}`}
          render={({ field, fieldState }) => (
            <Checkbox
              label={t(`auth.consents.${consentName}.label`, serviceInfo)}
              description={
                consentName === "bankSharing"
                  ? t("auth.consents.bankSharing.description")
                  : undefined
              }
              error={fieldState.invalid ? t(`auth.consents.${consentName}.required`) : undefined}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <LegalLinks />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.sm } });
