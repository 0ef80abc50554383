import { toMonth } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { LedgerRow } from "@/components/transactions/LedgerRow";
import { openTransactions } from "@/components/transactions/open-transactions";
import { EmptyState, ListCard, QueryContent, Section } from "@/components/ui";
import { useLatestTransactions } from "@/hooks/useTransactions";

const ROW_COUNT = 5;

export function AccountTransactionsSection({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const transactionsQuery = useLatestTransactions({ accountId, limit: ROW_COUNT });
  const newest = transactionsQuery.data?.items[0];
  const seeAllAction = newest && {
    label: t("common.seeAll"),
    onPress: () => openTransactions({ accountId, month: toMonth(newest.date) }),
  };

  return (
    <Section title={t("ledger.latest")} action={seeAllAction}>
      <QueryContent
        query={transactionsQuery}
        isEmpty={({ items }) => items.length === 0}
        empty={<EmptyState icon="receipt-outline" tone="neutral" title={t("ledger.empty.title")} />}
      >
        {({ items }) => (
          <ListCard>
            {items.map((transaction) => (
              <LedgerRow
                key={transaction.id}
                transaction={transaction}
                hasDate
                hasAccountName={false}
              />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
