import { formatDescription, type Transaction } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LedgerBadges } from "@/components/transactions/LedgerBadges";
import { Amount, Card, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { useDateFormatter } from "@/hooks/useDateFormatter";

export function TransactionSummary({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const { formatWeekdayDate } = useDateFormatter();
  const sourceName = transaction.accountName ?? t(`ledger.sources.${transaction.source}`);
  return (
    <Card style={styles.card}>
      <Text selectable variant="bodyBold">
        {formatDescription(transaction.description) || getCategoryName(transaction.categoryId)}
      </Text>
      <Amount
        kind="movement"
        variant="display"
        value={transaction.amount}
        color={transaction.notCounted ? "textMuted" : undefined}
      />
      <View style={styles.details}>
        <Text variant="caption" color="textMuted">
          {`${formatWeekdayDate(transaction.date)} · ${sourceName}`}
        </Text>
        <LedgerBadges transaction={transaction} />
      </View>
      {transaction.pending && (
        <Text variant="small" color="textMuted">
          {t("transactionEdit.pendingHint")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
});
