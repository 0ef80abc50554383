import { toMonth } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { useAddAccount } from "@/components/accounts/useAddAccount";
import { EmptyState } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useLatestTransactions } from "@/hooks/useTransactions";
import { CLEARED_FILTERS, hasActiveFilter, type LedgerFilters } from "@/lib/ledger-filters";

interface EmptyLedgerProps {
  filters: Omit<LedgerFilters, "month">;
  onChange: (changes: LedgerFilters) => void;
}

/** An empty month. The next step is the latest month that has rows, if there is one. */
export function EmptyLedger({ filters, onChange }: EmptyLedgerProps) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const addAccount = useAddAccount();
  const hasNoAccounts = useAccounts().data?.items.length === 0;
  const latestTransaction = useLatestTransactions({ ...filters, limit: 1 }).data?.items[0];
  const latestMonthAction = latestTransaction && {
    label: t("ledger.empty.showMonth", { month: formatMonth(toMonth(latestTransaction.date)) }),
    onPress: () => onChange({ month: toMonth(latestTransaction.date) }),
  };

  if (hasActiveFilter(filters)) {
    const clearAction = {
      label: t("ledger.filters.clear"),
      onPress: () => onChange(CLEARED_FILTERS),
    };
    return (
      <EmptyState
        icon="funnel-outline"
        title={t("ledger.empty.noMatchTitle")}
        message={t("ledger.empty.noFilterMatch")}
        action={latestMonthAction ?? clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title={t("ledger.empty.title")}
      message={t(hasNoAccounts ? "ledger.empty.noAccounts" : "ledger.empty.noRows")}
      action={hasNoAccounts ? { label: t("accounts.add"), ...addAccount } : latestMonthAction}
    />
  );
}
