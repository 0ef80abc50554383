import { formatSignedYen, formatYen } from "@tsuzuri/shared";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/constants/theme";
import { Text, type TextProps } from "./Text";

type AmountKind = "movement" | "balance";

interface AmountProps extends Omit<TextProps, "children"> {
  /** Integer yen. */
  value: number;
  /** A movement always has a sign and a colour. A balance has them only when it is negative. */
  kind?: AmountKind;
}

function getAmountColor(value: number, kind: AmountKind): ColorName {
  if (value < 0) return "outflow";
  return kind === "movement" && value > 0 ? "inflow" : "text";
}

export function Amount({
  value,
  kind = "balance",
  variant = "bodyBold",
  color = getAmountColor(value, kind),
  style,
  ...props
}: AmountProps) {
  return (
    <Text
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, style]}
      {...props}
    >
      {kind === "movement" ? formatSignedYen(value) : formatYen(value)}
    </Text>
  );
}

const styles = StyleSheet.create({
  // With a fixed line height, iOS can shrink text that fits to 4 points.
  // https://github.com/react/react-native/issues/52642
  amount: { lineHeight: undefined },
});
