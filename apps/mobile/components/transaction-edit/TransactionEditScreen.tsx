import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { isHistoryLocked, LockedMonthNotice } from "@/components/transactions/HistoryLimit";
import { QueryContent, Screen } from "@/components/ui";
import { useTransaction } from "@/hooks/useTransaction";
import { TransactionForm } from "./TransactionForm";

export function TransactionEditScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTransaction(id);
  const isLocked = isHistoryLocked(query.error);

  if (query.data && !isLocked) return <TransactionForm key={id} transaction={query.data} />;
  return (
    <Screen title={t("transactionEdit.title")}>
      {isLocked ? <LockedMonthNotice /> : <QueryContent query={query}>{() => null}</QueryContent>}
    </Screen>
  );
}
