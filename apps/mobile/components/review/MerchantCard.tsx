import { formatDescription, type ReviewItem } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount, Button, Card, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useDateFormatter } from "@/hooks/useDateFormatter";

interface MerchantCardProps {
  item: ReviewItem;
  isSaving: boolean;
  onSkip: () => void;
}

export function MerchantCard({
  item: { latest, count, total },
  isSaving,
  onSkip,
}: MerchantCardProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const sourceName = latest.accountName ?? t(`ledger.sources.${latest.source}`);
  const date = formatShortDate(latest.date);
  return (
    <Card testID="merchant-card" aria-live="polite" style={styles.card}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {formatDescription(latest.description) || sourceName}
      </Text>
      <View style={styles.row}>
        <View style={styles.details}>
          <Amount kind="movement" value={total} />
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {`${count > 1 ? t("review.merchants.summary", { count, date }) : date} · ${sourceName}`}
          </Text>
        </View>
        <Button
          label={t("review.merchants.skip")}
          variant="secondary"
          isCompact
          isLoading={isSaving}
          onPress={onSkip}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  details: { flex: 1 },
});
