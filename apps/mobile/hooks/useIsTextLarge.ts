import { useWindowDimensions } from "react-native";

/** The narrowest window, at the default text size, in which a row fits a name beside an amount. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** True when the system's text size is too large for rows of two columns, which then stack. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
