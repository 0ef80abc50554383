import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SubscriptionSection } from "@/components/premium/SubscriptionSection";
import { SupportSection } from "@/components/support/SupportSection";
import { ListCard, ListRow, Screen, Section } from "@/components/ui";
import { AboutSection } from "./AboutSection";
import { DataSection } from "./DataSection";
import { LanguageRow } from "./LanguageRow";
import { LedgerSection } from "./LedgerSection";
import { SecuritySection } from "./SecuritySection";
import { SignOutRow } from "./SignOutRow";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      <SubscriptionSection />
      <Section title={t("settings.general")}>
        <ListCard>
          <ListRow
            icon="person-outline"
            title={t("profile.title")}
            onPress={() => router.navigate("/settings/profile")}
          />
          <ListRow
            icon="notifications-outline"
            title={t("notifications.title")}
            onPress={() => router.navigate("/settings/notifications")}
          />
          <LanguageRow />
        </ListCard>
      </Section>
      <LedgerSection />
      <SecuritySection />
      <DataSection />
      <SupportSection />
      <AboutSection />
      <ListCard>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title={t("security.deletion.title")}
          titleColor="danger"
          onPress={() => router.navigate("/settings/delete-account")}
        />
      </ListCard>
    </Screen>
  );
}
