import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UnsentEntriesNote } from "@/components/entry/UnsentEntriesNote";
import { Amount, Skeleton, Text } from "@/components/ui";
import { spacing, typography, type ColorName } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { useIsMonthLocked } from "@/hooks/useIsMonthLocked";
import { useSpending } from "@/hooks/useSpending";
import type { LedgerFilters } from "@/lib/ledger-filters";

interface Total {
  label: string;
  value: number | undefined;
  color: ColorName;
  kind?: "movement";
}

/** Income, spending, and either their difference or the filtered expense category's total. */
export function MonthTotals({ categoryId, ...scope }: LedgerFilters & { month: string }) {
  const { t } = useTranslation();
  const { findCategory, getCategoryName } = useCategories();
  const { data: spending, error, isLoading } = useSpending(scope);
  const isLocked = useIsMonthLocked(scope.month, error);

  function renderTotal({ label, value, color, kind }: Total) {
    const placeholder = isLoading ? (
      <Skeleton width={64} height={typography.bodyBold.lineHeight} />
    ) : (
      <Text color="textMuted">—</Text>
    );
    return (
      <View accessible style={styles.total}>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {label}
        </Text>
        {value === undefined ? (
          placeholder
        ) : (
          <Amount value={value} kind={kind} color={value === 0 ? "text" : color} />
        )}
      </View>
    );
  }

  function getLastTotal(): Total {
    if (categoryId === undefined || findCategory(categoryId)?.kind !== "expense") {
      const value = spending && spending.income - spending.total;
      return { label: t("ledger.net"), value, color: "text", kind: "movement" };
    }
    const category = spending?.categories.find((total) => total.categoryId === categoryId);
    const value = spending && (category?.total ?? 0);
    return { label: getCategoryName(categoryId), value, color: "text" };
  }

  if (isLocked) return null;
  return (
    <>
      <View testID="month-totals" style={styles.row}>
        {renderTotal({ label: t("ledger.income"), value: spending?.income, color: "inflow" })}
        {renderTotal({ label: t("ledger.spending"), value: spending?.total, color: "outflow" })}
        {renderTotal(getLastTotal())}
      </View>
      <UnsentEntriesNote month={scope.month} align="center" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingHorizontal: spacing.lg },
  total: { flexGrow: 1, minWidth: "30%", maxWidth: "100%", alignItems: "center" },
});
