import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

/** Replaces the navigator after a render error, so it cannot use `Screen`. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t("common.crashTitle")}
        message={t("common.unknownError")}
        action={{ label: t("common.retry"), onPress: () => void retry() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", padding: spacing.lg },
});
