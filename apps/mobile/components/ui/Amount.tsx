import { formatSignedYen, formatYen } from "@tsuzuri/shared";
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
  ...props
}: AmountProps) {
  return (
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit {...props}>
      {kind === "movement" ? formatSignedYen(value) : formatYen(value)}
    </Text>
  );
}
