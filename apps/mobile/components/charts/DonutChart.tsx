import { useState, type PropsWithChildren } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Svg } from "react-native-svg";
import { Slice, VictoryPie } from "victory-native";
import { Icon, type IconName } from "@/components/ui";
import { opacities, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { findSliceAt, INNER_RADIUS, layOutSlices, OUTER_RADIUS } from "./donut-geometry";
import { ChartPath, HiddenPart } from "./primitives";

const DIAMETER = 2 * OUTER_RADIUS;
const ICON_SIZE = 16;
/** A smaller slice is too narrow for its icon. */
const MIN_ICON_SHARE = 0.045;

interface DonutSlice {
  id: string;
  /** Must be positive. */
  value: number;
  color: string;
  icon: IconName;
}

interface DonutChartProps extends PropsWithChildren {
  /** Read by screen readers in place of the drawing. */
  label: string;
  slices: DonutSlice[];
  onPressSlice: (id: string) => void;
}

/** `children` are shown in the centre. */
export function DonutChart({ label, slices, onPressSlice, children }: DonutChartProps) {
  const { surface } = useColors();
  const [pressedId, setPressedId] = useState<string>();
  const layouts = layOutSlices(slices);

  function findSliceId({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    return findSliceAt(layouts, { x: locationX - OUTER_RADIUS, y: locationY - OUTER_RADIUS })?.id;
  }

  function handleRelease(event: GestureResponderEvent) {
    if (pressedId && pressedId === findSliceId(event)) onPressSlice(pressedId);
    setPressedId(undefined);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.frame}
      onStartShouldSetResponder={() => true}
      onResponderStart={(event) => setPressedId(findSliceId(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setPressedId(undefined)}
    >
      <Svg width={DIAMETER} height={DIAMETER}>
        <VictoryPie
          standalone={false}
          width={DIAMETER}
          height={DIAMETER}
          padding={0}
          innerRadius={INNER_RADIUS}
          data={slices.map(({ value }, index) => ({ x: index, y: value }))}
          colorScale={slices.map(({ color }) => color)}
          dataComponent={<Slice pathComponent={<ChartPath />} />}
          labelComponent={<HiddenPart />}
          style={{
            data: {
              stroke: surface,
              strokeWidth: 2,
              opacity: ({ index }) =>
                slices[Number(index)]?.id === pressedId ? opacities.pressed : 1,
            },
          }}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
      {layouts
        .filter(({ share }) => share >= MIN_ICON_SHARE)
        .map(({ id, icon, centroid }) => (
          <View
            key={id}
            style={[
              styles.icon,
              { transform: [{ translateX: centroid.x }, { translateY: centroid.y }] },
            ]}
          >
            <Icon name={icon} size={ICON_SIZE} tint={surface} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With the frame as the only touch target, touch locations are relative to it.
  frame: { alignSelf: "center", width: DIAMETER, height: DIAMETER, pointerEvents: "box-only" },
  center: { justifyContent: "center", padding: OUTER_RADIUS - INNER_RADIUS + spacing.xs },
  icon: {
    position: "absolute",
    top: OUTER_RADIUS - ICON_SIZE / 2,
    left: OUTER_RADIUS - ICON_SIZE / 2,
  },
});
