import type { Transaction } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui";
import { LEDGER_BADGE_TONES, listLedgerBadges } from "@/lib/ledger-badges";

export function LedgerBadges({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  return listLedgerBadges(transaction).map((badge) => (
    <Badge key={badge} label={t(`ledger.badges.${badge}`)} tone={LEDGER_BADGE_TONES[badge]} />
  ));
}
