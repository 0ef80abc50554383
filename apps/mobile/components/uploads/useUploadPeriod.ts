import type { Upload } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { useDateFormatter } from "@/hooks/useDateFormatter";

export function useUploadPeriod({ fromDate, toDate }: Upload): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  if (fromDate === null || toDate === null) return t("uploads.noRows");
  if (fromDate === toDate) return formatDate(fromDate);
  return t("uploads.period", { from: formatDate(fromDate), to: formatDate(toDate) });
}
