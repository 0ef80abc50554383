import { useTranslation } from "react-i18next";
import { PageRow } from "@/components/support/PageRow";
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
        <PageRow pageName="terms" icon="document-text-outline" />
        <PageRow pageName="privacy" icon="hand-left-outline" />
        <ListRow
          icon="information-circle-outline"
          title={t("settings.version")}
          value={appVersion}
        />
      </ListCard>
    </Section>
  );
}
