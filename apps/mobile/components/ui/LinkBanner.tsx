import { Pressable, StyleSheet } from "react-native";
import { opacities, radius, sizes, spacing, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { TONE_ICONS } from "./Banner";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface LinkBannerProps {
  tone?: Tone;
  icon?: IconName;
  message: string;
  onPress: () => void;
  /** For a strip between edge-to-edge rows. */
  isEdgeToEdge?: boolean;
}

/** A compact banner that is pressable as a whole, for a prompt above a screen's main content. */
export function LinkBanner({
  tone = "info",
  icon = TONE_ICONS[tone],
  message,
  onPress,
  isEdgeToEdge = false,
}: LinkBannerProps) {
  const { foreground, background } = useColors().tones[tone];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.banner,
        isEdgeToEdge && styles.edgeToEdge,
        { backgroundColor: background },
        pressed && { opacity: opacities.pressed },
      ]}
    >
      <Icon name={icon} size={18} tint={foreground} />
      <Text variant="label" style={[styles.message, { color: foreground }]}>
        {message}
      </Text>
      <Icon name="chevron-forward" size={16} tint={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  edgeToEdge: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: 0 },
  message: { flex: 1 },
});
