import type { StatementOmission } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";

export function OmissionBanners({ omissions }: { omissions: StatementOmission[] }) {
  const { t } = useTranslation();
  return omissions.map(({ reason, rowCount }) => (
    <Banner
      key={reason}
      tone="neutral"
      message={t(`uploads.omissions.${reason}`, { count: rowCount })}
    />
  ));
}
