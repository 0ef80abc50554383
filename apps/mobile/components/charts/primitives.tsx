/**
 * Victory clones these elements with their geometry and style. Its own primitives forward
 * accessibility props that react-native-svg does not support; `ChartFrame` labels the whole chart.
 */
import { Line, Path, Text, type LineProps, type PathProps, type TextProps } from "react-native-svg";
import { typography } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

type PathStyle = Pick<PathProps, "fill" | "fillOpacity" | "stroke" | "strokeWidth" | "opacity">;

interface ChartPathProps extends Pick<PathProps, "d" | "transform"> {
  style?: PathStyle;
}

/** The `pathComponent` of Victory's `Area`, `Bar` and `Slice`. */
export function ChartPath({ d, transform, style = {} }: ChartPathProps) {
  const { fill, fillOpacity, stroke, strokeWidth, opacity } = style;
  const paint = { fill, fillOpacity, stroke, strokeWidth, opacity };
  return <Path d={d} transform={transform} strokeLinejoin="round" {...paint} />;
}

export function GridLine({ x1, y1, x2, y2, style }: LineProps & { style?: PathStyle }) {
  return <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={style?.stroke} />;
}

interface TickLabelProps extends Pick<TextProps, "x" | "y" | "dy" | "textAnchor"> {
  text?: string;
}

export function TickLabel({ x, y, dy, textAnchor, text }: TickLabelProps) {
  const { fontFamily, fontSize } = typography.small;
  return (
    <Text
      x={x}
      y={y}
      dy={dy}
      textAnchor={textAnchor}
      fill={useColors().textMuted}
      fontFamily={fontFamily}
      fontSize={fontSize}
    >
      {text}
    </Text>
  );
}

/** Replaces a part that Victory would otherwise draw. */
export function HiddenPart() {
  return null;
}
