import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Section, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useServices } from "@/context/runtime";
import { useOpenPage } from "@/hooks/useOpenPage";

export function RenewalTerms() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const openPage = useOpenPage();
  return (
    <Section title={t("premium.paywall.renewalTitle")}>
      <Text variant="small" color="textMuted" style={styles.terms}>
        {t("premium.paywall.renewalTerms", { storeName: t(`premium.stores.${billing.store}`) })}
      </Text>
      <View style={styles.links}>
        {(["terms", "privacy"] as const).map((page) => (
          <Button
            key={page}
            label={t(`premium.paywall.${page}`)}
            variant="text"
            isCompact
            onPress={() => openPage(page)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
