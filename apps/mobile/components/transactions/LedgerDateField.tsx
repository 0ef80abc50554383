import { FREE_HISTORY_MONTHS, getLatestEntryDate } from "@tsuzuri/shared";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useEntitlements } from "@/hooks/useEntitlements";

type LedgerDateFieldProps = Omit<
  ComponentProps<typeof DateField>,
  "label" | "mode" | "maximumDate"
>;

/** A transaction's date. If the plan hides that date, a warning replaces `hint`. */
export function LedgerDateField({ hint, isHighlighted, ...fieldProps }: LedgerDateFieldProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const historyStartDate = useEntitlements()?.historyStartDate ?? null;
  const isHidden = historyStartDate !== null && fieldProps.value < historyStartDate;
  return (
    <DateField
      {...fieldProps}
      label={t("transactionEdit.date")}
      hint={isHidden ? t("transactionEdit.hiddenDate", { monthCount: FREE_HISTORY_MONTHS }) : hint}
      isHighlighted={isHidden || isHighlighted}
      maximumDate={getLatestEntryDate(clock.now())}
    />
  );
}
