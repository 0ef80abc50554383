import { toLedgerDate, type Offer } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useDateFormatter } from "@/hooks/useDateFormatter";

/** The offer's last day, and a badge if it is targeted. */
export function OfferValidity({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  // `endsAt` is exclusive, so an offer that ends at midnight ends on the previous day.
  const lastDate = toLedgerDate(new Date(Date.parse(offer.endsAt) - 1));
  return (
    <View style={styles.row}>
      <Text variant="small" color="textMuted">
        {t("offers.until", { date: formatDate(lastDate) })}
      </Text>
      {offer.targetTags.length > 0 && <Badge tone="info" label={t("offers.targeted")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
