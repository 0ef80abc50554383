import { useTranslation } from "react-i18next";
import { UnsentEntryRow } from "@/components/entry/UnsentEntryRow";
import { useUnsentEntries } from "@/components/entry/useUnsentEntries";
import { LedgerRow } from "@/components/transactions/LedgerRow";
import { openTransactions } from "@/components/transactions/open-transactions";
import { EmptyState, ListCard, QueryContent, Section, SkeletonList } from "@/components/ui";
import { useLatestTransactions } from "@/hooks/useTransactions";

const ROW_COUNT = 5;

export function LatestTransactions() {
  const { t } = useTranslation();
  const latestQuery = useLatestTransactions({ limit: ROW_COUNT });
  const transactions = latestQuery.data?.items ?? [];
  const unsentEntries = useUnsentEntries(transactions);
  const rows = [
    ...unsentEntries.map((item) => <UnsentEntryRow key={item.entry.id} item={item} />),
    ...transactions.map((transaction) => (
      <LedgerRow key={transaction.id} transaction={transaction} hasDate />
    )),
  ];

  return (
    <Section
      title={t("ledger.latest")}
      action={{ label: t("common.seeAll"), onPress: () => openTransactions({}) }}
    >
      {rows.length > 0 ? (
        <ListCard>{rows.slice(0, ROW_COUNT)}</ListCard>
      ) : (
        <QueryContent query={latestQuery} skeleton={<SkeletonList rowCount={ROW_COUNT} />}>
          {() => (
            <EmptyState
              icon="receipt-outline"
              tone="neutral"
              title={t("ledger.empty.title")}
              message={t("ledger.empty.noRows")}
            />
          )}
        </QueryContent>
      )}
    </Section>
  );
}
