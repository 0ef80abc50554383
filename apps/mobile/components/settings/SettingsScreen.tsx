import { useTranslation } from "react-i18next";
import { ListCard, Screen } from "@/components/ui";
import { AboutSection } from "./AboutSection";
import { SignOutRow } from "./SignOutRow";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      <AboutSection />
      <ListCard>
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}
