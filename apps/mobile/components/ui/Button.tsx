import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { opacities, radius, sizes, spacing, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type ButtonVariant = "primary" | "secondary" | "danger" | "text" | "dangerText";

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: "onPrimary", fill: "primary" },
  secondary: { content: "primary", fill: "surface", border: "border" },
  danger: { content: "onPrimary", fill: "danger" },
  text: { content: "primary" },
  dangerText: { content: "danger" },
};

/** The next step that a banner or an empty state offers. */
export interface Action {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface ButtonProps extends Action {
  /** Defaults to `label`. Set it when several buttons share a label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        pressed && { opacity: opacities.pressed },
        isDisabled && { opacity: opacities.disabled },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <Text
        variant={isCompact ? "label" : "bodyBold"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: spacing.xs },
  label: { flexShrink: 1 },
});
