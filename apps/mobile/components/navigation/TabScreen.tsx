import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { QuickEntryButton } from "@/components/entry/QuickEntryButton";
import { NoticesButton } from "@/components/notices/NoticesButton";
import { IconButton, Screen, type ScreenProps } from "@/components/ui";

/** The frame of every tab. The tab's own `headerActions` come before the shared ones. */
export function TabScreen({ headerActions, ...props }: Omit<ScreenProps, "isTab" | "footer">) {
  const { t } = useTranslation();
  return (
    <>
      <Screen
        {...props}
        isTab
        headerActions={
          <>
            {headerActions}
            <NoticesButton />
            <IconButton
              icon="settings-outline"
              label={t("settings.title")}
              onPress={() => router.navigate("/settings")}
            />
          </>
        }
      />
      <QuickEntryButton />
    </>
  );
}
