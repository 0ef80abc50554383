import { StyleSheet, View } from "react-native";
import { radius, spacing, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Button, type Action } from "./Button";
import { IconCircle, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={[styles.box, { borderColor: colors.controlBorder }]}>
      <IconCircle name={icon} tone={tone} size={48} />
      <Text variant="bodyBold" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radius.card,
  },
  action: { minWidth: "50%", maxWidth: "100%", marginTop: spacing.sm },
});
