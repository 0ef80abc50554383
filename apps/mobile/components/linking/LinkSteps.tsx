import type { SyncState } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Card, Icon, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

const STEPS = ["saveStep", "queueStep", "fetchStep", "categorizeStep"] as const;

export function LinkSteps({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();
  const colors = useColors();
  const currentStep = syncState === "pending" ? "queueStep" : "fetchStep";
  const currentIndex = STEPS.indexOf(currentStep);

  return (
    <Card accessible role="progressbar" aria-label={t(`linking.progress.${currentStep}`)}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          {index < currentIndex && <Icon name="checkmark-circle" color="inflow" />}
          {index === currentIndex && <ActivityIndicator color={colors.primary} />}
          {index > currentIndex && <Icon name="ellipse-outline" />}
          <Text
            variant={index === currentIndex ? "bodyBold" : "body"}
            color={index > currentIndex ? "textMuted" : "text"}
            style={styles.label}
          >
            {t(`linking.progress.${step}`)}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        {t("linking.progress.workingNote")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
