import { formatDescription, type Transaction } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { Amount, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { useColors } from "@/hooks/useColors";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { LedgerBadges } from "./LedgerBadges";

interface LedgerRowProps {
  transaction: Transaction;
  /** For a list without day headings. The date replaces the subcategory. */
  hasDate?: boolean;
  hasAccountName?: boolean;
}

function LedgerRowContent({ transaction, hasDate = false, hasAccountName = true }: LedgerRowProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const { formatShortDate } = useDateFormatter();
  const isTextLarge = useIsTextLarge();
  const { categoryId, subcategoryId, memo } = transaction;
  const categoryName = getCategoryName(categoryId);
  const categoryPath = subcategoryId
    ? `${categoryName} › ${getCategoryName(subcategoryId)}`
    : categoryName;

  return (
    <View style={styles.row}>
      <CategoryIcon categoryId={categoryId} />
      <View style={styles.lines}>
        <View style={!isTextLarge && styles.line}>
          <Text numberOfLines={1} style={!isTextLarge && styles.fill}>
            {formatDescription(transaction.description) || categoryName}
          </Text>
          <Amount
            kind="movement"
            value={transaction.amount}
            color={transaction.notCounted ? "textMuted" : undefined}
            style={!isTextLarge && styles.amount}
          />
        </View>
        <View style={!isTextLarge && styles.details}>
          <View style={[styles.categoryAndBadges, !isTextLarge && styles.fill]}>
            <Text variant="small" color="textMuted" numberOfLines={1}>
              {hasDate ? `${formatShortDate(transaction.date)} · ${categoryName}` : categoryPath}
            </Text>
            <LedgerBadges transaction={transaction} />
          </View>
          {hasAccountName && (
            <Text
              variant="small"
              color="textMuted"
              numberOfLines={1}
              style={!isTextLarge && styles.accountName}
            >
              {transaction.accountName ?? t(`ledger.sources.${transaction.source}`)}
            </Text>
          )}
        </View>
        {memo !== "" && (
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {memo}
          </Text>
        )}
      </View>
    </View>
  );
}

/** An edge-to-edge row that opens the transaction. */
export function LedgerRow(props: LedgerRowProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      testID="ledger-row"
      onPress={() => router.navigate(`/transactions/${props.transaction.id}`)}
      style={({ pressed }) => ({
        backgroundColor: pressed ? colors.surfacePressed : colors.surface,
      })}
    >
      <LedgerRowContent {...props} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  details: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  categoryAndBadges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
  fill: { flex: 1 },
  amount: { maxWidth: "65%" },
  accountName: { maxWidth: "45%" },
});
