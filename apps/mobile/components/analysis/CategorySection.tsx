import { formatYen, sumAmounts, type Spending } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { DonutChart } from "@/components/charts/DonutChart";
import { openTransactions } from "@/components/transactions/open-transactions";
import { Amount, EmptyState, ListCard, ListRow, Section, Text } from "@/components/ui";
import { maxFontScales, spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { useCategoryColor } from "@/hooks/useCategoryColor";
import { getCategoryAppearance } from "@/lib/category-appearance";
import { formatShare } from "./format-share";
import type { MonthScope } from "./month-scope";

/** A longer total does not fit inside the donut at the title size. */
const MAX_TITLE_SIZE_TOTAL = 999_999;

export function CategorySection({ scope, spending }: { scope: MonthScope; spending: Spending }) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const getCategoryColor = useCategoryColor();
  if (spending.categories.length === 0) {
    return (
      <EmptyState
        icon="pie-chart-outline"
        title={t("ledger.empty.title")}
        message={t("analysis.emptyMessage")}
      />
    );
  }

  // A category whose refunds match or exceed its purchases is listed without a slice.
  const slices = spending.categories
    .filter(({ total }) => total > 0)
    .map(({ categoryId, total }) => ({
      id: categoryId,
      value: total,
      color: getCategoryColor(categoryId),
      icon: getCategoryAppearance(categoryId).icon,
    }));
  const sliceTotal = sumAmounts(slices.map(({ value }) => value));
  const openCategory = (categoryId: string) => openTransactions({ ...scope, categoryId });
  const totalVariant = Math.abs(spending.total) > MAX_TITLE_SIZE_TOTAL ? "heading" : "title";

  return (
    <Section
      title={t("analysis.categories.title")}
      action={{ label: t("ledger.seeRows"), onPress: () => openTransactions(scope) }}
    >
      <ListCard>
        {slices.length > 0 && (
          <View style={styles.chart}>
            <DonutChart
              label={t("analysis.categories.chart", { total: formatYen(spending.total) })}
              slices={slices}
              onPressSlice={openCategory}
            >
              <Text
                variant="small"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={maxFontScales.control}
              >
                {t("analysis.categories.total")}
              </Text>
              <Amount
                value={spending.total}
                variant={totalVariant}
                color="text"
                align="center"
                allowFontScaling={false}
              />
            </DonutChart>
          </View>
        )}
        {spending.categories.map(({ categoryId, total }) => (
          <ListRow
            key={categoryId}
            testID="category-total"
            leading={<CategoryIcon categoryId={categoryId} size={32} />}
            title={getCategoryName(categoryId)}
            subtitle={
              total > 0 ? formatShare(total, sliceTotal) : t("analysis.categories.refunded")
            }
            trailing={<Amount value={total} color="text" />}
            onPress={() => openCategory(categoryId)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ chart: { padding: spacing.lg } });
