import type { AccountTotals } from "@tsuzuri/shared";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Amount, Card, FigureRow } from "@/components/ui";
import { UnknownBalanceNote } from "./UnknownBalanceNote";

export function AccountTotalsCard({
  totals,
  children,
}: PropsWithChildren<{ totals: AccountTotals }>) {
  const { t } = useTranslation();
  const figures = (["assets", "debt"] as const).map((name) => ({
    label: t(`accounts.totals.${name}`),
    amount: <Amount value={totals[name]} variant="heading" />,
  }));
  return (
    <Card>
      <FigureRow figures={figures} />
      <UnknownBalanceNote count={totals.unknownBalanceCount} />
      {children}
    </Card>
  );
}
