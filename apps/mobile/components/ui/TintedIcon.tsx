import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";

interface TintedIconProps {
  name: IconName;
  /** A literal colour, such as a category's or an asset type's. */
  tint: string;
  size?: number;
}

/** An icon on a translucent circle of its own colour. */
export function TintedIcon({ name, tint, size = 36 }: TintedIconProps) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: tint }]} />
      <Icon name={name} size={size / 2} tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  circle: { borderRadius: radius.pill, opacity: 0.14 },
});
