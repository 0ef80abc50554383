import { Pressable, StyleSheet, View } from "react-native";
import { maxFontScales, opacities, radius, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Text } from "./Text";

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              { borderColor: colors.track },
              isSelected && { backgroundColor: colors.surface },
              pressed && { opacity: opacities.pressed },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? "primary" : "textMuted"}
              align="center"
              maxFontSizeMultiplier={maxFontScales.control}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.card },
  segment: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    borderWidth: 3,
    borderRadius: radius.card,
  },
});
