import { formatYen, shiftDate, toEpochDay, type BalancePoint } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Circle, G, Line } from "react-native-svg";
import { Area, VictoryArea } from "victory-native";
import { useColors } from "@/hooks/useColors";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useLanguage } from "@/hooks/useLanguage";
import { BottomAxis, estimateAxisWidth, ValueAxis, type PlotLayout } from "./axes";
import { ChartFrame } from "./ChartFrame";
import { ChartPath } from "./primitives";
import { computeDateTicks, computeYenAxis } from "./ticks";

/** One band of a stacked chart. `x` is an epoch day, and the band spans `y0` to `y`. */
interface AreaLayer {
  color: string;
  data: { x: number; y0: number; y: number }[];
}

interface AreaChartProps {
  height: number;
  /** Two or more distinct dates, in ascending order. */
  points: BalancePoint[];
  /** Drawn in place of the single area. Their sum must equal `points`. */
  layers?: AreaLayer[];
  interpolation: "linear" | "stepAfter";
  cursor: BalancePoint;
  onSelectDate: (date: string) => void;
}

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

/** Amounts over time, with a cursor that follows a touch. */
export function AreaChart({
  height,
  points,
  layers = [],
  interpolation,
  cursor,
  onSelectDate,
}: AreaChartProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { primary } = useColors();
  const language = useLanguage();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const isStacked = layers.length > 0;
  const range = { from: first.date, to: last.date };
  const dayCount = toEpochDay(range.to) - toEpochDay(range.from);
  const balances = points.map(({ balance }) => balance);
  const yenAxis = computeYenAxis(isStacked ? [0, ...balances] : balances, language);
  const padding = { top: 10, right: 12, bottom: 24, left: estimateAxisWidth(yenAxis.ticks) };
  // The fill extends towards zero, so that debt hangs from the top.
  const baseline = Math.min(Math.max(0, yenAxis.domain[0]), yenAxis.domain[1]);
  const totalLayer = {
    color: primary,
    data: points.map(({ date, balance }) => ({ x: toEpochDay(date), y0: baseline, y: balance })),
  };
  const fillOpacity = isStacked ? 0.75 : 0.12;
  const strokeWidth = isStacked ? 0 : 2;

  function selectDateAt(x: number, width: number) {
    const fraction = (x - padding.left) / (width - padding.left - padding.right);
    const dayOffset = Math.round(Math.min(Math.max(fraction, 0), 1) * dayCount);
    onSelectDate(shiftDate(range.from, dayOffset));
  }

  function renderPlot(width: number) {
    const layout: PlotLayout = {
      standalone: false,
      width,
      height,
      padding,
      domain: { x: [toEpochDay(range.from), toEpochDay(range.to)], y: yenAxis.domain },
    };
    return (
      <>
        <ValueAxis layout={layout} ticks={yenAxis.ticks} />
        <BottomAxis layout={layout} ticks={computeDateTicks(range, language)} />
        {(isStacked ? layers : [totalLayer]).map(({ color, data }) => (
          <VictoryArea
            key={color}
            {...layout}
            data={data}
            interpolation={interpolation}
            groupComponent={<G />}
            dataComponent={<Area pathComponent={<ChartPath />} />}
            style={{ data: { fill: color, fillOpacity, stroke: color, strokeWidth } }}
          />
        ))}
        <Cursor layout={layout} point={cursor} />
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
    <ChartFrame label={label} height={height} onScrub={selectDateAt}>
      {renderPlot}
    </ChartFrame>
  );
}
