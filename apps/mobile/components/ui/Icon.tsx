import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { radius, type ColorName, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A literal colour, such as a category's. It overrides `color`. */
  tint?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "textMuted", tint }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = "info", size = 36 }: IconCircleProps) {
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={name} size={size / 2} tint={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
