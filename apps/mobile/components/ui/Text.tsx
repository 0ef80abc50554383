import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { maxFontScales, typography, type ColorName, type TextVariant } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export function Text({ variant = "body", color = "text", align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.content}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], includeFontPadding: false },
});
