import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "@/components/ui";
import { PageRow } from "./PageRow";

export function SupportSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("support.title")}>
      <ListCard>
        <PageRow pageName="faq" icon="help-circle-outline" />
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t("support.feedback.title")}
          onPress={() => router.navigate("/settings/feedback")}
        />
      </ListCard>
    </Section>
  );
}
