import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import { useAppSelector } from "@/store";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector((state) => state.session.current !== null);
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t("common.notFound.title")}
        action={{
          label: t("common.notFound.action"),
          onPress: () => router.replace(isSignedIn ? "/" : "/welcome"),
        }}
      />
    </Screen>
  );
}
