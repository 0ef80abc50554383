import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useStaleDataTime } from "@/hooks/useStaleDataTime";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Shows the age of cached data while the device is offline or the server is failing. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const { background } = useColors().tones.warning;
  const { formatTimestamp } = useDateFormatter();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const staleDataTime = useStaleDataTime();

  if (isOnline && staleDataTime === null) return null;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: background }]}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <View style={styles.texts}>
        <Text variant="smallBold" color="warning">
          {t(isOnline ? "common.connection.unreachable" : "common.connection.offline")}
        </Text>
        {staleDataTime !== null && (
          <Text variant="small" color="warning">
            {t("common.connection.lastUpdated", { time: formatTimestamp(staleDataTime) })}
          </Text>
        )}
      </View>
      {isOnline && (
        <IconButton
          icon="refresh"
          label={t("common.retry")}
          color="warning"
          onPress={() => void queryClient.refetchQueries({ type: "active" })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
