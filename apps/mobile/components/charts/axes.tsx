import { VictoryAxis } from "victory-native";
import { typography } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { GridLine, HiddenPart, TickLabel } from "./primitives";
import type { AxisTick } from "./ticks";

const LABEL_GAP = 6;
const FONT_SIZE = typography.small.fontSize;

/** The geometry that every Victory component of one chart shares. Spread it into each. */
export interface PlotLayout {
  standalone: false;
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
  domain: { x: [number, number]; y: [number, number] };
}

interface AxisProps {
  layout: PlotLayout;
  ticks: AxisTick[];
}

function createTickProps(ticks: AxisTick[]) {
  return {
    tickValues: ticks.map(({ value }) => value),
    tickFormat: (value: number) => ticks.find((tick) => tick.value === value)?.label ?? "",
    crossAxis: false,
    axisComponent: <HiddenPart />,
    tickComponent: <HiddenPart />,
  };
}

/** The left padding that a `ValueAxis` with these ticks needs. */
export function estimateAxisWidth(ticks: AxisTick[]): number {
  const estimateEms = (label: string) =>
    [...label].reduce((ems, character) => ems + (/[万億]/.test(character) ? 1 : 0.6), 0);
  return Math.max(...ticks.map(({ label }) => estimateEms(label))) * FONT_SIZE + LABEL_GAP + 2;
}

/** Labels on the left, with horizontal grid lines. */
export function ValueAxis({ layout, ticks }: AxisProps) {
  return (
    <VictoryAxis
      {...layout}
      {...createTickProps(ticks)}
      dependentAxis
      domain={layout.domain.y}
      orientation="left"
      offsetX={layout.padding.left}
      style={{ grid: { stroke: useColors().border }, tickLabels: { padding: LABEL_GAP } }}
      gridComponent={<GridLine />}
      tickLabelComponent={<TickLabel dy={FONT_SIZE / 3} />}
    />
  );
}

/** Labels along the bottom, without grid lines. */
export function BottomAxis({ layout, ticks }: AxisProps) {
  return (
    <VictoryAxis
      {...layout}
      {...createTickProps(ticks)}
      domain={layout.domain.x}
      orientation="bottom"
      offsetY={layout.padding.bottom}
      style={{ tickLabels: { padding: LABEL_GAP } }}
      gridComponent={<HiddenPart />}
      tickLabelComponent={<TickLabel dy={FONT_SIZE} />}
    />
  );
}
