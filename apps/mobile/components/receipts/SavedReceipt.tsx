import { useQuery } from "@tanstack/react-query";
import { getReceiptImageUri, sumAmounts, type Receipt } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount, Card, Divider, QueryContent, Section, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useApi, useServices } from "@/context/runtime";
import { createGeneralKey } from "@/lib/query-keys";
import { ReceiptPhoto } from "./ReceiptPhoto";

function ReceiptLines({ lines, total }: Receipt) {
  const { t } = useTranslation();
  const remainder = total - sumAmounts(lines.map(({ amount }) => amount));
  const hasRemainder = lines.length > 0 && remainder !== 0;
  const rows = hasRemainder
    ? [...lines, { name: t("receipts.lines.remainder"), amount: remainder }]
    : lines;
  return (
    <>
      {rows.map(({ name, amount }, index) => (
        <View key={index} style={styles.row}>
          <Text variant="caption" style={styles.name}>
            {name}
          </Text>
          <Amount variant="caption" value={amount} />
        </View>
      ))}
      {lines.length > 0 && <Divider />}
      <View style={styles.row}>
        <Text variant="label" style={styles.name}>
          {t("receipts.draft.total")}
        </Text>
        <Amount variant="label" value={total} />
      </View>
    </>
  );
}

/** The photo is on the device, so it is shown even when the lines cannot be loaded. */
export function SavedReceipt({ id, userId }: Pick<Receipt, "id" | "userId">) {
  const { t } = useTranslation();
  const api = useApi();
  const photoUri = useServices().photoStorage.resolveImage(getReceiptImageUri(userId, id));
  const query = useQuery({
    queryKey: createGeneralKey("getReceipt", id),
    queryFn: () => api.getReceipt({ params: { id } }),
  });
  return (
    <Section
      title={t("receipts.receipt")}
      footnote={photoUri === null ? t("receipts.photo.missing") : undefined}
    >
      <Card testID="saved-receipt" style={styles.row}>
        {photoUri !== null && <ReceiptPhoto uri={photoUri} />}
        <View style={styles.lines}>
          <QueryContent query={query}>{(receipt) => <ReceiptLines {...receipt} />}</QueryContent>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  name: { flex: 1 },
  lines: { flex: 1, gap: spacing.xs },
});
