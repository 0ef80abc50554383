import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAddAccount } from "@/components/accounts/useAddAccount";
import { Amount, Badge, EmptyState, QueryContent, Text } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";
import { isSyncing } from "@/hooks/useSyncWatcher";
import { SummaryCard, SummaryCardSkeleton } from "./SummaryCard";

export function AssetsCard() {
  const { t } = useTranslation();
  const accountsQuery = useAccounts();
  const addAccount = useAddAccount();
  return (
    <QueryContent
      query={accountsQuery}
      skeleton={<SummaryCardSkeleton />}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState
          icon="link"
          title={t("home.firstAccount.title")}
          message={t("home.firstAccount.message")}
          action={{ label: t("home.firstAccount.action"), ...addAccount }}
        />
      }
    >
      {({ items, totals }) => (
        <SummaryCard
          title={t("home.assets.title")}
          amount={totals.assets}
          badge={
            items.some(isSyncing) && (
              <Badge tone="info" icon="sync" label={t("home.assets.syncing")} />
            )
          }
          details={[
            { label: t("home.assets.debt"), amount: <Amount value={totals.debt} /> },
            { label: t("home.assets.net"), amount: <Amount value={totals.net} /> },
          ]}
          onPress={() => router.navigate("/accounts")}
        >
          {totals.unknownBalanceCount > 0 && (
            <Text variant="small" color="warning">
              {t("home.assets.omitted", { count: totals.unknownBalanceCount })}
            </Text>
          )}
        </SummaryCard>
      )}
    </QueryContent>
  );
}
