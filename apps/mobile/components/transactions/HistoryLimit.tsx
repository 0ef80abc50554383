import { RequestFailure } from "@tsuzuri/api-client";
import { FREE_HISTORY_MONTHS, toMonth } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { EmptyState, LinkBanner } from "@/components/ui";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useEntitlements } from "@/hooks/useEntitlements";
import { openPaywall } from "@/lib/paywall";

export function isHistoryLocked(error: unknown): boolean {
  return error instanceof RequestFailure && error.code === "history_locked";
}

/** Whether the plan hides all of `month`. Offline, no 402 says so and the cache may hold the month. */
export function useIsMonthLocked(month: string | undefined): boolean {
  const historyStartDate = useEntitlements()?.historyStartDate;
  if (!month || !historyStartDate) return false;
  return month < toMonth(historyStartDate);
}

export function LockedMonthNotice() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t("ledger.history.lockedTitle")}
      message={t("ledger.history.lockedMessage", { monthCount: FREE_HISTORY_MONTHS })}
      action={{ label: t("premium.seePremium"), onPress: () => openPaywall("history") }}
    />
  );
}

export function HiddenHistoryBanner({ hiddenBefore }: { hiddenBefore: string }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <LinkBanner
      icon="lock-closed"
      message={t("ledger.history.partlyHidden", { date: formatDate(hiddenBefore) })}
      onPress={() => openPaywall("history")}
    />
  );
}
