import { zodResolver } from "@hookform/resolvers/zod";
import { formatYen, MAX_BUDGET_YEN, shiftMonth } from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { openTransactions } from "@/components/transactions/open-transactions";
import {
  Amount,
  BottomSheet,
  Button,
  FigureRow,
  FormTextField,
  SubmitButton,
  Text,
} from "@/components/ui";
import { useSaveBudgets } from "@/hooks/useBudgets";
import { useCategories } from "@/hooks/useCategories";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { findBudgetAmount, type BudgetComparison } from "@/lib/budget-comparison";
import { formatBudgetInput, typedBudgetSchema } from "@/lib/budget-form";
import { useCategoryTotal } from "./useCategoryTotal";

const formSchema = z.object({ amount: typedBudgetSchema });

interface CategoryBudgetSheetProps {
  categoryId: string;
  comparison: BudgetComparison;
  onClose: () => void;
}

function CategoryTotal({ categoryId, month }: { categoryId: string; month: string }) {
  const total = useCategoryTotal(categoryId, month);
  return total === undefined ? (
    <Text color="textMuted">—</Text>
  ) : (
    <Amount value={total} color="text" />
  );
}

export function CategoryBudgetSheet({ categoryId, comparison, onClose }: CategoryBudgetSheetProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const { formatMonth, formatShortMonth } = useDateFormatter();
  const { month } = comparison.spending;
  const saveBudgets = useSaveBudgets(month);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: formatBudgetInput(findBudgetAmount(comparison, categoryId)) },
  });
  const submission = useFormSubmit(form, async ({ amount }) => {
    await saveBudgets([{ categoryId, amount }]);
    onClose();
  });

  function openRows() {
    // With unsaved input the sheet stays open, and shows again when the user returns to the tab.
    if (!form.formState.isDirty) onClose();
    openTransactions({ month, categoryId });
  }

  return (
    <BottomSheet
      isVisible
      title={getCategoryName(categoryId)}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      footer={<SubmitButton label={t("common.save")} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="amount"
        label={t("budget.form.monthlyBudget")}
        hint={t("budget.form.carryOver", { month: formatMonth(month) })}
        invalidMessage={t("budget.form.invalid", { maximum: formatYen(MAX_BUDGET_YEN) })}
        placeholder={t("budget.form.none")}
        leading={<Text color="textMuted">¥</Text>}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submission.submitForm}
      />
      <FigureRow
        figures={[month, shiftMonth(month, -1)].map((figureMonth) => ({
          label: t("budget.form.spentIn", { month: formatShortMonth(figureMonth) }),
          amount: <CategoryTotal categoryId={categoryId} month={figureMonth} />,
        }))}
      />
      <Button
        label={t("ledger.seeRows")}
        icon="receipt-outline"
        variant="secondary"
        onPress={openRows}
      />
    </BottomSheet>
  );
}
