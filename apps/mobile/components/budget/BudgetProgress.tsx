import { formatYen } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { BudgetUsage } from "@/lib/budget-comparison";

const STATUS_COLORS = {
  withinLimit: { bar: "primary", text: "text" },
  nearLimit: { bar: "warningFill", text: "warning" },
  exceeded: { bar: "outflow", text: "outflow" },
} as const;

export function BudgetBar({ usage }: { usage: BudgetUsage }) {
  const { t } = useTranslation();
  // Any spending fills the bar of a budget of 0.
  const ratio = usage.spent / Math.max(usage.budget, 1);
  return (
    <ProgressBar label={t("budget.used")} ratio={ratio} color={STATUS_COLORS[usage.status].bar} />
  );
}

/** The bar, with the amounts spent and left beneath it. */
export function BudgetProgress({ usage }: { usage: BudgetUsage }) {
  const { t } = useTranslation();
  const { budget, spent, status } = usage;
  const amount = formatYen(Math.abs(budget - spent));
  return (
    <View style={styles.progress}>
      <BudgetBar usage={usage} />
      <View style={styles.amounts}>
        <Text variant="small" color="textMuted">
          {t("budget.spentOfBudget", { spent: formatYen(spent), budget: formatYen(budget) })}
        </Text>
        <Text variant="smallBold" color={STATUS_COLORS[status].text}>
          {t(status === "exceeded" ? "budget.amountOver" : "budget.amountLeft", { amount })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingTop: spacing.xs },
  amounts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
