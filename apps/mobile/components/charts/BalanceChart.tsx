import { formatYen, shiftDate, toEpochDay, type BalancePoint } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, G, Line } from "react-native-svg";
import { Area, VictoryArea } from "victory-native";
import { Amount, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useLanguage } from "@/hooks/useLanguage";
import { BottomAxis, estimateAxisWidth, ValueAxis, type PlotLayout } from "./axes";
import { ChartFrame } from "./ChartFrame";
import { ChartPath } from "./primitives";
import { computeDateTicks, computeYenAxis } from "./ticks";

const HEIGHT = 168;

function Cursor({ layout, point }: { layout: PlotLayout; point: BalancePoint }) {
  const colors = useColors();
  const { width, height, padding, domain } = layout;
  const getFraction = (value: number, [min, max]: [number, number]) => (value - min) / (max - min);
  const bottom = height - padding.bottom;
  const plotWidth = width - padding.left - padding.right;
  const x = padding.left + getFraction(toEpochDay(point.date), domain.x) * plotWidth;
  const y = bottom - getFraction(point.balance, domain.y) * (bottom - padding.top);
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={padding.top}
        y2={bottom}
        stroke={colors.controlBorder}
        strokeDasharray="3"
      />
      <Circle cx={x} cy={y} r={5} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
    </>
  );
}

/**
 * A step chart of `points`, which need two or more distinct dates in ascending order. Touching it
 * shows that day's balance.
 */
export function BalanceChart({ points }: { points: BalancePoint[] }) {
  const { t } = useTranslation();
  const { primary } = useColors();
  const language = useLanguage();
  const { formatDate } = useDateFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const range = { from: first.date, to: last.date };
  const dayCount = toEpochDay(range.to) - toEpochDay(range.from);
  const yenAxis = computeYenAxis(
    points.map(({ balance }) => balance),
    language,
  );
  const padding = { top: 10, right: 12, bottom: 24, left: estimateAxisWidth(yenAxis.ticks) };
  const cursorDate = selectedDate ?? range.to;
  const { balance } = points.findLast(({ date }) => date <= cursorDate) ?? first;

  function selectDateAt(x: number, width: number) {
    const fraction = (x - padding.left) / (width - padding.left - padding.right);
    const dayOffset = Math.round(Math.min(Math.max(fraction, 0), 1) * dayCount);
    setSelectedDate(shiftDate(range.from, dayOffset));
  }

  function renderPlot(width: number) {
    const layout: PlotLayout = {
      standalone: false,
      width,
      height: HEIGHT,
      padding,
      domain: { x: [toEpochDay(range.from), toEpochDay(range.to)], y: yenAxis.domain },
    };
    // The fill extends towards zero, so that debt hangs from the top.
    const baseline = Math.min(Math.max(0, yenAxis.domain[0]), yenAxis.domain[1]);
    return (
      <>
        <ValueAxis layout={layout} ticks={yenAxis.ticks} />
        <BottomAxis layout={layout} ticks={computeDateTicks(range, language)} />
        <VictoryArea
          {...layout}
          data={points.map((point) => ({
            x: toEpochDay(point.date),
            y: point.balance,
            y0: baseline,
          }))}
          interpolation="stepAfter"
          groupComponent={<G />}
          dataComponent={<Area pathComponent={<ChartPath />} />}
          style={{ data: { fill: primary, fillOpacity: 0.12, stroke: primary, strokeWidth: 2 } }}
        />
        <Cursor layout={layout} point={{ date: cursorDate, balance }} />
      </>
    );
  }

  const label = t("charts.balanceSummary", {
    fromDate: formatDate(first.date),
    fromBalance: formatYen(first.balance),
    toDate: formatDate(last.date),
    toBalance: formatYen(last.balance),
  });
  return (
    <View>
      <View testID="chart-readout" style={styles.readout}>
        <Text variant="caption" color="textMuted">
          {formatDate(cursorDate)}
        </Text>
        <Amount value={balance} />
      </View>
      <ChartFrame label={label} height={HEIGHT} onScrub={selectDateAt}>
        {renderPlot}
      </ChartFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingBottom: spacing.xs,
  },
});
