/** A browser cannot block capture. The marker shows tests where a phone would. */
export function ScreenCaptureGuard() {
  return <span hidden data-testid="screen-capture-guard" />;
}
