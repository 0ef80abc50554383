import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";

export function DataSection() {
  const { t } = useTranslation();
  const user = useCurrentUser().data;
  return (
    <Section title={t("settings.data")}>
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title={t("dataSharing.title")}
          value={user && t(user.bankSharingConsent ? "dataSharing.on" : "dataSharing.off")}
          onPress={() => router.navigate("/settings/data-sharing")}
        />
        <ListRow
          icon="download-outline"
          title={t("dataExport.title")}
          onPress={() => router.navigate("/settings/export")}
        />
      </ListCard>
    </Section>
  );
}
