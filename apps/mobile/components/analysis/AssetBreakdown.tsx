import type { AssetPoint } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { INSTITUTION_TYPES } from "@/components/accounts/institution-types";
import { Amount, EmptyState, ListCard, ListRow, Section } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useAssetColor } from "@/hooks/useAssetColor";
import { openPaywall } from "@/lib/paywall";
import { getTypeAssets } from "./asset-series";
import { formatShare } from "./format-share";

export function AssetBreakdown({ point }: { point: AssetPoint }) {
  const { t } = useTranslation();
  const getAssetColor = useAssetColor();
  if (point.assetsByType === null) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t("analysis.breakdown.lockedTitle")}
        message={t("analysis.breakdown.lockedMessage")}
        action={{ label: t("premium.seePremium"), onPress: () => openPaywall("assets") }}
      />
    );
  }

  const typeTotals = INSTITUTION_TYPES.map((type) => ({ type, amount: getTypeAssets(point, type) }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
  if (typeTotals.length === 0) return null;
  return (
    <Section title={t("analysis.breakdown.title")}>
      <ListCard>
        {typeTotals.map(({ type, amount }) => (
          <ListRow
            key={type}
            testID="asset-type-total"
            leading={<View style={[styles.swatch, { backgroundColor: getAssetColor(type) }]} />}
            title={t(`accounts.types.${type}`)}
            value={formatShare(amount, point.assets)}
            trailing={<Amount value={amount} align="right" style={styles.amount} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radius.badge },
  amount: { minWidth: 88 },
});
