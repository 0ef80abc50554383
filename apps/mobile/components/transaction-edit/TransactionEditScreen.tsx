import { RequestFailure } from "@tsuzuri/api-client";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { FallbackScreen } from "@/components/navigation/FallbackScreen";
import { LockedMonthNotice } from "@/components/transactions/HistoryLimit";
import { Screen } from "@/components/ui";
import { useTransaction } from "@/hooks/useTransaction";
import { isHistoryLocked } from "@/lib/paywall";
import { TransactionForm } from "./TransactionForm";

export function TransactionEditScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTransaction(id);
  const title = t("transactionEdit.title");
  // The cache can still hold a transaction that has been deleted.
  const isDeleted = query.error instanceof RequestFailure && query.error.code === "not_found";

  if (isHistoryLocked(query.error)) {
    return (
      <Screen title={title}>
        <LockedMonthNotice />
      </Screen>
    );
  }
  if (!query.data || isDeleted) return <FallbackScreen title={title} query={query} />;
  return <TransactionForm key={id} transaction={query.data} />;
}
