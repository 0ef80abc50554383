import { useTranslation } from "react-i18next";
import { Screen, Text } from "@/components/ui";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Text variant="display">{t("common.appName")}</Text>
    </Screen>
  );
}
