interface DevConfig {
  apiUrl: string;
  /** The address of the stand-in controls. */
  controlUrl: string;
  /** Turns off the timeout of notification banners, so that a slow test cannot miss one. */
  hasPersistentBanners?: boolean;
}

declare global {
  /** Set by the browser tests, so that one export serves backends on any ports. */
  var tsuzuriDevConfig: DevConfig | undefined;
}

export const devConfig: DevConfig = globalThis.tsuzuriDevConfig ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:4000",
  controlUrl: process.env.EXPO_PUBLIC_CONTROL_URL ?? "http://127.0.0.1:4100",
};
