import { RequestFailure } from "@tsuzuri/api-client";
import { FREE_HISTORY_MONTHS } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Banner, EmptyState } from "@/components/ui";
import { useDateFormatter } from "@/hooks/useDateFormatter";

export function isHistoryLocked(error: unknown): boolean {
  return error instanceof RequestFailure && error.code === "history_locked";
}

export function LockedMonthNotice() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t("ledger.history.lockedTitle")}
      message={t("ledger.history.lockedMessage", { monthCount: FREE_HISTORY_MONTHS })}
    />
  );
}

export function HiddenHistoryBanner({ hiddenBefore }: { hiddenBefore: string }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <Banner
      icon="lock-closed"
      message={t("ledger.history.partlyHidden", { date: formatDate(hiddenBefore) })}
    />
  );
}
