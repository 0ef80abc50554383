import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FirstAccountPrompt } from "@/components/accounts/FirstAccountPrompt";
import { UnknownBalanceNote } from "@/components/accounts/UnknownBalanceNote";
import { Amount, Badge, QueryContent } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";
import { isSyncing } from "@/lib/account-status";
import { SummaryCard, SummaryCardSkeleton } from "./SummaryCard";

export function AssetsCard() {
  const { t } = useTranslation();
  const accountsQuery = useAccounts();
  return (
    <QueryContent
      query={accountsQuery}
      skeleton={<SummaryCardSkeleton />}
      isEmpty={({ items }) => items.length === 0}
      empty={<FirstAccountPrompt />}
    >
      {({ items, totals }) => (
        <SummaryCard
          title={t("accounts.totals.assets")}
          amount={totals.assets}
          badge={
            items.some(isSyncing) && <Badge tone="info" icon="sync" label={t("accounts.syncing")} />
          }
          details={[
            { label: t("accounts.totals.debt"), amount: <Amount value={totals.debt} /> },
            { label: t("accounts.totals.net"), amount: <Amount value={totals.net} /> },
          ]}
          onPress={() => router.navigate("/accounts")}
        >
          <UnknownBalanceNote count={totals.unknownBalanceCount} />
        </SummaryCard>
      )}
    </QueryContent>
  );
}
