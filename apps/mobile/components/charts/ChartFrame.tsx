import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Svg } from "react-native-svg";

interface ChartFrameProps {
  /** Read by screen readers in place of the drawing. */
  label: string;
  height: number;
  /** Called while a finger is down, with its position from the left edge. */
  onScrub?: (x: number, width: number) => void;
  children: (width: number) => ReactNode;
}

/** An SVG canvas as wide as its parent. */
export function ChartFrame({ label, height, onScrub, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const handleTouch = (event: GestureResponderEvent) =>
    onScrub?.(event.nativeEvent.locationX, width);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onScrub !== undefined}
      onResponderStart={handleTouch}
      onResponderMove={handleTouch}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

// With the frame as the only touch target, `locationX` is relative to it.
const styles = StyleSheet.create({ frame: { pointerEvents: "box-only", userSelect: "none" } });
