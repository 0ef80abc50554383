import { Pressable, StyleSheet, View } from "react-native";
import { G } from "react-native-svg";
import { Bar, VictoryBar } from "victory-native";
import { Icon, Text } from "@/components/ui";
import { opacities, radius, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useLanguage } from "@/hooks/useLanguage";
import { estimateAxisWidth, ValueAxis, type PlotLayout } from "./axes";
import { ChartFrame } from "./ChartFrame";
import { ChartPath } from "./primitives";
import { computeYenAxis } from "./ticks";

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

/** Each bar's whole column is a button. */
export function BarChart({ label, bars }: { label: string; bars: BarItem[] }) {
  const colors = useColors();
  const language = useLanguage();
  const data = bars.map(({ value }, index) => ({ x: index, y: value ?? 0 }));
  const selectedIndex = bars.findIndex(({ isSelected }) => isSelected);
  const yenAxis = computeYenAxis([0, ...data.map(({ y }) => y)], language);
  const padding = {
    top: 10,
    right: 0,
    bottom: LABEL_HEIGHT,
    left: estimateAxisWidth(yenAxis.ticks),
  };

  function renderPlot(width: number) {
    const domain: PlotLayout["domain"] = { x: [-0.5, bars.length - 0.5], y: yenAxis.domain };
    const layout: PlotLayout = {
      standalone: false,
      width,
      height: BAR_CHART_HEIGHT,
      padding,
      domain,
    };
    return (
      <>
        <ValueAxis layout={layout} ticks={yenAxis.ticks} />
        <VictoryBar
          {...layout}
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
      </>
    );
  }

  return (
    <View>
      <ChartFrame label={label} height={BAR_CHART_HEIGHT}>
        {renderPlot}
      </ChartFrame>
      <View style={[StyleSheet.absoluteFill, styles.columns, { left: padding.left }]}>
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
  columns: { flexDirection: "row" },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.md,
    borderRadius: radius.badge,
  },
});
