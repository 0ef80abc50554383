import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { HiddenHistoryBanner } from "@/components/transactions/HistoryLimit";
import { Amount, Button, EmptyState, ListCard, ListRow, Section } from "@/components/ui";
import { useCategories } from "@/hooks/useCategories";
import type { BudgetComparison } from "@/lib/budget-comparison";
import { BudgetProgress } from "./BudgetProgress";
import { BudgetSummaryCard } from "./BudgetSummaryCard";
import { CategoryBudgetSheet } from "./CategoryBudgetSheet";
import { openBudgetScreen } from "./navigation";

interface BudgetOverviewProps {
  month: string;
  comparison: BudgetComparison;
}

export function BudgetOverview({ month, comparison }: BudgetOverviewProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const [editedCategoryId, setEditedCategoryId] = useState<string>();
  const { spending, budgeted, unbudgeted, unbudgetedTotal } = comparison;
  const openEditor = () => openBudgetScreen("edit", month);
  const suggestAction = {
    label: t("budget.suggest"),
    onPress: () => openBudgetScreen("questions", month),
  };
  const getRowProps = (categoryId: string) => ({
    leading: <CategoryIcon categoryId={categoryId} />,
    title: getCategoryName(categoryId),
    onPress: () => setEditedCategoryId(categoryId),
  });

  return (
    <>
      {spending.hiddenBefore && <HiddenHistoryBanner hiddenBefore={spending.hiddenBefore} />}
      {budgeted.length === 0 ? (
        <>
          <EmptyState
            icon="flag-outline"
            title={t("budget.empty.title")}
            message={t("budget.empty.message")}
            action={suggestAction}
          />
          <Button label={t("budget.empty.enter")} variant="secondary" onPress={openEditor} />
        </>
      ) : (
        <>
          <BudgetSummaryCard comparison={comparison} />
          <Button {...suggestAction} icon="people-outline" variant="secondary" />
          <Section
            title={t("budget.byCategory")}
            action={{ label: t("budget.editAll"), onPress: openEditor }}
          >
            <ListCard>
              {budgeted.map(({ categoryId, ...usage }) => (
                <ListRow
                  key={categoryId}
                  {...getRowProps(categoryId)}
                  testID="budget-row"
                  hasChevron={false}
                >
                  <BudgetProgress usage={usage} />
                </ListRow>
              ))}
            </ListCard>
          </Section>
        </>
      )}
      {unbudgeted.length > 0 && (
        <Section
          title={t("budget.unbudgeted")}
          trailing={<Amount value={unbudgetedTotal} variant="label" color="textMuted" />}
        >
          <ListCard>
            {unbudgeted.map(({ categoryId, total }) => (
              <ListRow
                key={categoryId}
                {...getRowProps(categoryId)}
                testID="unbudgeted-row"
                trailing={<Amount value={total} color="text" />}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {editedCategoryId !== undefined && (
        <CategoryBudgetSheet
          categoryId={editedCategoryId}
          comparison={comparison}
          onClose={() => setEditedCategoryId(undefined)}
        />
      )}
    </>
  );
}
