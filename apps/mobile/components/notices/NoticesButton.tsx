import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useUnreadNoticeCount } from "@/hooks/useNotices";

const MAX_SHOWN_COUNT = 99;

export function NoticesButton() {
  const { t } = useTranslation();
  const colors = useColors();
  const count = useUnreadNoticeCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t("notices.unreadLabel", { count }) : t("notices.title")}
        onPress={() => router.navigate("/notices")}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.danger }]}>
          <Text variant="smallBold" color="onPrimary" align="center" maxFontSizeMultiplier={1}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: spacing.xxs,
    right: spacing.xxs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: "none",
  },
});
