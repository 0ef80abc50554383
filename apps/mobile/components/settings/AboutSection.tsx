import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useServiceInfo } from "@/hooks/useServiceInfo";

export function AboutSection() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const serviceInfo = useServiceInfo();
  return (
    <Section title={t("settings.about")} footnote={t("auth.operatorNotice", serviceInfo)}>
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          title={t("settings.version")}
          value={appVersion}
        />
      </ListCard>
    </Section>
  );
}
