import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LegalLinks } from "@/components/support/LegalLinks";
import { Section, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useServices } from "@/context/runtime";

export function RenewalTerms() {
  const { t } = useTranslation();
  const { billing } = useServices();
  return (
    <Section title={t("premium.paywall.renewalTitle")}>
      <Text variant="small" color="textMuted" style={styles.terms}>
        {t("premium.paywall.renewalTerms", { storeName: t(`premium.stores.${billing.store}`) })}
      </Text>
      <LegalLinks />
    </Section>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.xs },
});
