/** The app animates with the phone's native driver. react-native-web falls back to JavaScript. */
const NATIVE_DRIVER_WARNING = "Animated: `useNativeDriver` is not supported";

export function suppressNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(NATIVE_DRIVER_WARNING)) logWarning(...values);
  };
}
