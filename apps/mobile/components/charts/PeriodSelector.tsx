import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui";

const PERIODS = ["month", "quarter", "year", "all"] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_MONTH_COUNTS = { month: 1, quarter: 3, year: 12, all: undefined };

export function PeriodSelector(props: { value: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t("charts.period")}
      options={PERIODS.map((value) => ({ value, label: t(`charts.periods.${value}`) }))}
    />
  );
}
