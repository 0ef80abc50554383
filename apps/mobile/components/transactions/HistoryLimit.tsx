import { FREE_HISTORY_MONTHS } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { EmptyState, LinkBanner } from "@/components/ui";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { openPaywall } from "@/lib/paywall";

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
