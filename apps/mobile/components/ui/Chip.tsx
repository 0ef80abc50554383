import type { PropsWithChildren } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { opacities, radius, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  /** A radio is one of several choices. A button opens a sheet, and its label states its value. */
  role?: "button" | "radio";
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role = "button",
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
}: ChipProps) {
  const colors = useColors();
  const { foreground, background } = isSelected
    ? colors.tones.info
    : { foreground: colors.text, background: colors.surface };
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "radio" ? isSelected : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && { opacity: opacities.pressed }]}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: background, borderColor: isSelected ? colors.primary : colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={16} tint={foreground} />}
        <Text
          variant={isSelected ? "label" : "caption"}
          numberOfLines={1}
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tint={foreground} />}
      </View>
    </Pressable>
  );
}

/** A single line of chips that scrolls horizontally, across the screen's padding. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
