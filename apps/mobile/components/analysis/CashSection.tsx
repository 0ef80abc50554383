import { formatYen, type Spending } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { openTransactions } from "@/components/transactions/open-transactions";
import { Amount, Card, FigureRow, ProgressBar, Section, Text } from "@/components/ui";
import type { MonthScope } from "./month-scope";

export function CashSection({ scope, spending }: { scope: MonthScope; spending: Spending }) {
  const { t } = useTranslation();
  const { cashWithdrawn, cashRecorded } = spending;
  if (cashWithdrawn === 0 && cashRecorded === 0) return null;

  const hasWithdrawals = cashWithdrawn > 0;
  const unrecordedAmount = cashWithdrawn - cashRecorded;
  const withdrawalsAction = {
    label: t("analysis.cash.seeWithdrawals"),
    onPress: () => openTransactions({ ...scope, categoryId: "cash_withdrawal" }),
  };
  return (
    <Section
      title={t("analysis.cash.title")}
      action={hasWithdrawals ? withdrawalsAction : undefined}
      footnote={t("analysis.cash.explanation")}
    >
      <Card testID="cash-totals">
        <FigureRow
          figures={[
            { label: t("analysis.cash.withdrawn"), amount: <Amount value={cashWithdrawn} /> },
            { label: t("analysis.cash.recorded"), amount: <Amount value={cashRecorded} /> },
          ]}
        />
        {hasWithdrawals && (
          <ProgressBar label={t("analysis.cash.recorded")} ratio={cashRecorded / cashWithdrawn} />
        )}
        {hasWithdrawals && unrecordedAmount > 0 && (
          <Text variant="caption" color="textMuted">
            {t("analysis.cash.unrecorded", { amount: formatYen(unrecordedAmount) })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
