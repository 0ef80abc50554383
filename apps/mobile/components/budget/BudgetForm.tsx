import { zodResolver } from "@hookform/resolvers/zod";
import { sumAmounts } from "@tsuzuri/shared";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Amount, ListCard, Screen, SubmitButton, Text, useDiscardGuard } from "@/components/ui";
import { useSaveBudgets } from "@/hooks/useBudgets";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { formatBudgetInput, typedBudgetSchema } from "@/lib/budget-form";
import { BudgetInputRow, type BudgetField } from "./BudgetInputRow";

const formSchema = z.record(z.string(), typedBudgetSchema);

interface BudgetFormProps {
  title: string;
  submitLabel: string;
  month: string;
  fields: BudgetField[];
  header?: ReactNode;
  footnote?: string;
}

/** A screen that edits several categories' budgets, and returns to the Budget tab after a save. */
export function BudgetForm({
  title,
  submitLabel,
  month,
  fields,
  header,
  footnote,
}: BudgetFormProps) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const saveBudgets = useSaveBudgets(month);
  const form = useForm({
    resolver: zodResolver(formSchema),
    // Cached fields may be replaced by a refetch, which must not discard typed amounts.
    resetOptions: { keepDirtyValues: true },
    values: Object.fromEntries(
      fields.map(({ categoryId, amount }) => [categoryId, formatBudgetInput(amount)]),
    ),
  });
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  const { discardDialog, leaveScreen } = useDiscardGuard(hasChanges);
  const submission = useFormSubmit(form, async (amountsById) => {
    await saveBudgets(
      Object.entries(amountsById).map(([categoryId, amount]) => ({ categoryId, amount })),
    );
    leaveScreen(() => router.dismissTo({ pathname: "/budget", params: { month } }));
  });
  const typedAmounts = Object.values(useWatch({ control: form.control }));
  const total = sumAmounts(typedAmounts.map((text) => typedBudgetSchema.safeParse(text).data ?? 0));

  return (
    <Screen
      title={title}
      footer={
        <>
          <View testID="budget-form-total" style={styles.total}>
            <Text variant="label" color="textMuted">
              {t("budget.form.total")}
            </Text>
            <Amount value={total} variant="heading" />
          </View>
          <SubmitButton label={submitLabel} submission={submission} />
        </>
      }
    >
      {header}
      <Text variant="caption" color="textMuted">
        {t("budget.form.carryOver", { month: formatMonth(month) })}
      </Text>
      <ListCard>
        {fields.map((field) => (
          <BudgetInputRow
            key={field.categoryId}
            control={form.control}
            field={field}
            month={month}
          />
        ))}
      </ListCard>
      {footnote !== undefined && (
        <Text variant="small" color="textMuted">
          {footnote}
        </Text>
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
