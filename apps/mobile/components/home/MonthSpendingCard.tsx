import { toMonth } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { UnsentEntriesNote } from "@/components/entry/UnsentEntriesNote";
import { openTransactions } from "@/components/transactions/open-transactions";
import { Amount, QueryContent } from "@/components/ui";
import { useBudgetComparison } from "@/hooks/useBudgets";
import { useSpending } from "@/hooks/useSpending";
import { useToday } from "@/hooks/useToday";
import { BudgetRow } from "./BudgetRow";
import { SummaryCard, SummaryCardSkeleton } from "./SummaryCard";

export function MonthSpendingCard() {
  const { t } = useTranslation();
  const month = toMonth(useToday());
  const spendingQuery = useSpending({ month });
  const comparison = useBudgetComparison(month).data;
  return (
    <QueryContent query={spendingQuery} skeleton={<SummaryCardSkeleton />}>
      {({ total, income }) => (
        <SummaryCard
          title={t("home.spendingTitle")}
          amount={total}
          details={[
            { label: t("ledger.income"), amount: <Amount value={income} kind="movement" /> },
            {
              label: t("ledger.net"),
              amount: <Amount value={income - total} kind="movement" />,
            },
          ]}
          onPress={() => openTransactions({ month })}
          footer={comparison && <BudgetRow comparison={comparison} />}
        >
          <UnsentEntriesNote month={month} />
        </SummaryCard>
      )}
    </QueryContent>
  );
}
