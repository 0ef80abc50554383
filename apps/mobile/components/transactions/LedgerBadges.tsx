import type { Transaction } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { LEDGER_BADGE_TONES, listLedgerBadges } from "@/lib/ledger-badges";

export function LedgerBadges({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const badges = listLedgerBadges(transaction);
  if (badges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {badges.map((badge) => (
        <Badge key={badge} label={t(`ledger.badges.${badge}`)} tone={LEDGER_BADGE_TONES[badge]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: spacing.xs },
});
