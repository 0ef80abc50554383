import { groupDigits, type UploadResult } from "@tsuzuri/shared";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount, Card, Divider, IconCircle, LinkBanner, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useLatestTransactions } from "@/hooks/useTransactions";
import { openPaywall } from "@/lib/paywall";
import { useUploadPeriod } from "./useUploadPeriod";

function SummaryLine({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function UploadSummary({ fileName, result }: { fileName: string; result: UploadResult }) {
  const { t } = useTranslation();
  const period = useUploadPeriod(result);
  const { formatDate } = useDateFormatter();
  const { subAccountId } = result;
  const historyStartDate = useLatestTransactions({ subAccountId, limit: 1 }).data?.hiddenBefore;
  const hasChanges = result.added + result.updated > 0;

  return (
    <Card testID="upload-summary" aria-live="polite">
      <View style={styles.header}>
        <IconCircle name="checkmark" tone="success" />
        <View style={styles.titles}>
          <Text variant="bodyBold">
            {t(hasChanges ? "uploads.result.title" : "uploads.result.nothingNewTitle")}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {fileName}
          </Text>
        </View>
      </View>
      <Divider />
      <SummaryLine label={t("uploads.result.period")}>
        <Text>{period}</Text>
      </SummaryLine>
      {(["added", "updated", "unchanged"] as const).map((name) => (
        <SummaryLine key={name} label={t(`uploads.result.${name}`)}>
          <Text>
            {t("uploads.result.rowCount", {
              count: result[name],
              total: groupDigits(result[name]),
            })}
          </Text>
        </SummaryLine>
      ))}
      {result.balance !== null && (
        <SummaryLine label={t("uploads.result.balance")}>
          <Amount value={result.balance} />
        </SummaryLine>
      )}
      {historyStartDate && result.fromDate && result.fromDate < historyStartDate && (
        <LinkBanner
          icon="lock-closed"
          message={t("uploads.result.hiddenRows", { date: formatDate(historyStartDate) })}
          onPress={() => openPaywall("history")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
