import { formatYen, MAX_BUDGET_YEN, shiftMonth } from "@tsuzuri/shared";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { InputBox, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useCategoryTotal } from "./useCategoryTotal";

export interface BudgetField {
  categoryId: string;
  /** The initial value. */
  amount: number | undefined;
  /** The stored budget that saving would replace, if `amount` is a suggestion. */
  currentAmount?: number;
  /** Highlights the field for review. */
  warning?: string;
}

interface BudgetInputRowProps {
  /** Of a form whose field names are category ids. */
  control: Control<Record<string, string>, unknown, Record<string, number | null>>;
  field: BudgetField;
  month: string;
}

export function BudgetInputRow({ control, field, month }: BudgetInputRowProps) {
  const { categoryId, currentAmount, warning } = field;
  const { t } = useTranslation();
  const { formatShortMonth } = useDateFormatter();
  const isTextLarge = useIsTextLarge();
  const name = useCategories().getCategoryName(categoryId);
  const previousMonth = shiftMonth(month, -1);
  const previousTotal = useCategoryTotal(categoryId, previousMonth) ?? 0;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name: categoryId });

  return (
    <View style={styles.row}>
      <View style={[styles.line, isTextLarge && styles.wrappedLine]}>
        <CategoryIcon categoryId={categoryId} size={28} />
        <View style={styles.texts}>
          <Text>{name}</Text>
          {previousTotal !== 0 && (
            <Text variant="small" color="textMuted">
              {t("budget.form.previousTotal", {
                month: formatShortMonth(previousMonth),
                amount: formatYen(previousTotal),
              })}
            </Text>
          )}
        </View>
        <View style={isTextLarge ? styles.fullWidth : styles.inputFrame}>
          <InputBox
            ref={ref}
            aria-label={name}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            isInvalid={invalid}
            isHighlighted={warning !== undefined}
            leading={<Text color="textMuted">¥</Text>}
            placeholder={t("budget.form.none")}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.input}
          />
          {currentAmount !== undefined && (
            <Text variant="small" color="textMuted" align="right">
              {t("budget.form.currentAmount", { amount: formatYen(currentAmount) })}
            </Text>
          )}
        </View>
      </View>
      {invalid && (
        <Text role="alert" variant="caption" color="danger">
          {t("budget.form.invalid", { maximum: formatYen(MAX_BUDGET_YEN) })}
        </Text>
      )}
      {warning !== undefined && (
        <Text variant="small" color="warning">
          {warning}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrappedLine: { flexWrap: "wrap" },
  texts: { flex: 1 },
  inputFrame: { width: "39%" },
  fullWidth: { width: "100%" },
  input: { paddingLeft: spacing.xs, textAlign: "right" },
});
