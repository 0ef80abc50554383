import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useServiceInfo } from "@/hooks/useServiceInfo";

export function AboutSection() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { operatorName, partnerBankName } = useServiceInfo();
  return (
    <Section title={t("settings.about")}>
      <ListCard>
        <ListRow title={t("settings.operator")} value={operatorName} />
        <ListRow title={t("settings.partnerBank")} value={partnerBankName} />
        <ListRow title={t("settings.version")} value={appVersion} />
      </ListCard>
    </Section>
  );
}
