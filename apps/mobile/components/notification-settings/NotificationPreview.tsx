import type { PushText } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, type IconName } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export interface NotificationPreviewProps extends PushText {
  icon: IconName;
}

/** An example of a push or an e-mail, for the space under a row of a `ListCard`. */
export function NotificationPreview({ icon, title, body }: NotificationPreviewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      testID="notification-preview"
      style={[styles.preview, { backgroundColor: colors.background }]}
    >
      <View style={[styles.icon, { backgroundColor: colors.primary }]}>
        <Icon name={icon} size={18} color="onPrimary" />
      </View>
      <View style={styles.texts}>
        <Text variant="small" color="textMuted">
          {t("notifications.example.label")}
        </Text>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{body}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  icon: { padding: spacing.sm, borderRadius: radius.card },
  texts: { flex: 1 },
});
