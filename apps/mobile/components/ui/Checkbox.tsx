import { Pressable, StyleSheet, View } from "react-native";
import { opacities, sizes, spacing } from "@/constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  error,
  isDisabled = false,
}: CheckboxProps) {
  const uncheckedColor = error === undefined ? "controlBorder" : "danger";
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={error ?? description}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [
        styles.row,
        pressed && { opacity: opacities.pressed },
        isDisabled && { opacity: opacities.disabled },
      ]}
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        size={22}
        color={isChecked ? "primary" : uncheckedColor}
      />
      <View style={styles.texts}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
        {error !== undefined && (
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
