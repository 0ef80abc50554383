import { useQuery } from "@tanstack/react-query";
import type { ServiceInfo } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { useApi } from "@/context/runtime";
import { createGeneralKey } from "@/lib/query-keys";

/** The names of the operator and the partner bank, or generic terms until they have loaded. */
export function useServiceInfo(): ServiceInfo {
  const { t } = useTranslation();
  const api = useApi();
  const { data } = useQuery({
    queryKey: createGeneralKey("getServiceInfo"),
    queryFn: () => api.getServiceInfo(),
  });
  return (
    data ?? {
      operatorName: t("auth.genericOperatorName"),
      partnerBankName: t("auth.genericPartnerBankName"),
    }
  );
}
