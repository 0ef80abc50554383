import type { AccountTotals } from "@tsuzuri/shared";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount, Card, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";

export function AccountTotalsCard({
  totals,
  children,
}: PropsWithChildren<{ totals: AccountTotals }>) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.figures}>
        {(["assets", "debt"] as const).map((name) => (
          <View key={name} style={styles.figure}>
            <Text variant="caption" color="textMuted">
              {t(`accounts.${name}`)}
            </Text>
            <Amount value={totals[name]} variant="heading" />
          </View>
        ))}
      </View>
      {totals.unknownBalanceCount > 0 && (
        <Text variant="small" color="textMuted">
          {t("accounts.omittedBalances", { count: totals.unknownBalanceCount })}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: "45%" },
});
