import { Pressable, StyleSheet, View } from "react-native";
import { G } from "react-native-svg";
import { Bar, VictoryBar } from "victory-native";
import { Divider, Icon, Text } from "@/components/ui";
import { opacities, radius, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useLanguage } from "@/hooks/useLanguage";
import { ChartFrame } from "./ChartFrame";
import { ChartPath, TickLabel } from "./primitives";
import { formatCompactYen } from "./ticks";

export const BAR_CHART_HEIGHT = 124;
const LABEL_HEIGHT = 24;

interface BarItem {
  label: string;
  accessibilityLabel: string;
  /** Null if the plan hides the value. */
  value: number | null;
  isSelected: boolean;
  onPress: () => void;
}

/** Each bar's whole column is a button. Labels replace an axis, which would narrow the columns. */
export function BarChart({ label, bars }: { label: string; bars: BarItem[] }) {
  const colors = useColors();
  const language = useLanguage();
  // A negative value has a label and no bar.
  const data = bars.map(({ value }, index) => ({ x: index, y: Math.max(value ?? 0, 0) }));
  const selectedIndex = bars.findIndex(({ isSelected }) => isSelected);
  const values = data.map(({ y }) => y);
  const valueLabels = bars.map(({ value }) =>
    value === null ? "" : formatCompactYen(value, language),
  );

  function renderPlot(width: number) {
    return (
      <VictoryBar
        standalone={false}
        width={width}
        height={BAR_CHART_HEIGHT}
        padding={{ top: LABEL_HEIGHT, bottom: LABEL_HEIGHT }}
        domain={{ x: [-0.5, bars.length - 0.5], y: [0, Math.max(...values, 1)] }}
        labels={valueLabels}
        labelComponent={<TickLabel dy={-spacing.xs} textAnchor="middle" />}
        data={data}
        barWidth={spacing.xl}
        cornerRadius={{ top: radius.badge }}
        groupComponent={<G />}
        dataComponent={<Bar pathComponent={<ChartPath />} />}
        style={{
          data: {
            fill: ({ index }) => (index === selectedIndex ? colors.primary : colors.primaryMuted),
            strokeWidth: 0,
          },
        }}
      />
    );
  }

  return (
    <View>
      <ChartFrame label={label} height={BAR_CHART_HEIGHT}>
        {renderPlot}
      </ChartFrame>
      <View style={styles.baseline}>
        <Divider />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map((bar) => (
          <Pressable
            key={bar.label}
            role="radio"
            aria-label={bar.accessibilityLabel}
            aria-checked={bar.isSelected}
            onPress={bar.onPress}
            style={({ pressed }) => [
              styles.column,
              pressed && { backgroundColor: colors.surfacePressed, opacity: opacities.pressed },
            ]}
          >
            {bar.value === null && <Icon name="lock-closed" size={14} />}
            <Text
              variant={bar.isSelected ? "smallBold" : "small"}
              color={bar.isSelected ? "primary" : "textMuted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
            >
              {bar.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  baseline: {
    position: "absolute",
    top: BAR_CHART_HEIGHT - LABEL_HEIGHT,
    left: spacing.sm,
    right: spacing.sm,
  },
  columns: { flexDirection: "row" },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.md,
    borderRadius: radius.badge,
  },
});
