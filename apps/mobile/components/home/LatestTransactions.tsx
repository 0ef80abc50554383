import { useTranslation } from "react-i18next";
import { LedgerRow } from "@/components/transactions/LedgerRow";
import { openTransactions } from "@/components/transactions/open-transactions";
import { EmptyState, ListCard, QueryContent, Section, SkeletonList } from "@/components/ui";
import { useLatestTransactions } from "@/hooks/useTransactions";

const ROW_COUNT = 5;

export function LatestTransactions() {
  const { t } = useTranslation();
  const latestQuery = useLatestTransactions({ limit: ROW_COUNT });
  return (
    <Section
      title={t("home.latest.title")}
      action={{ label: t("home.latest.seeAll"), onPress: () => openTransactions({}) }}
    >
      <QueryContent
        query={latestQuery}
        skeleton={<SkeletonList rowCount={ROW_COUNT} />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="receipt-outline"
            tone="neutral"
            title={t("home.latest.empty")}
            message={t("home.latest.emptyMessage")}
          />
        }
      >
        {({ items }) => (
          <ListCard>
            {items.map((transaction) => (
              <LedgerRow key={transaction.id} transaction={transaction} hasDate />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
