import { StyleSheet, View } from "react-native";
import { radius, sizes, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** Clamped to the range 0 to 1. */
  ratio: number;
  color?: ColorName;
  /** A literal colour, such as a category's. It overrides `color`. */
  tint?: string;
}

export function ProgressBar({ label, ratio, color = "primary", tint }: ProgressBarProps) {
  const colors = useColors();
  const percentage = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[styles.bar, { width: `${percentage}%`, backgroundColor: tint ?? colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.progressBar, borderRadius: radius.pill, overflow: "hidden" },
});
