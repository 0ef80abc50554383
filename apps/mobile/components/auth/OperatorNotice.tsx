import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { useServiceInfo } from "@/hooks/useServiceInfo";

export function OperatorNotice() {
  const { t } = useTranslation();
  const serviceInfo = useServiceInfo();
  return (
    <Banner
      tone="neutral"
      title={t("auth.operatorNotice", serviceInfo)}
      message={t("auth.noMergeNotice", serviceInfo)}
    />
  );
}
