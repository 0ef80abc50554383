import { StyleSheet, View } from "react-native";
import { radius, spacing, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={12} tint={foreground} />}
      <Text variant="smallBold" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 6,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
