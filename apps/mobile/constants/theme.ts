/** Every colour and dimension of the app. LOOK.md describes how they are used. */

/** The one status scale, shared by badges, banners, bars and icons. */
export type Tone = "neutral" | "info" | "success" | "warning" | "danger";

const lightColors = {
  background: "#f3f4f6",
  surface: "#ffffff",
  surfacePressed: "#eceef2",
  border: "#dfe3e8",
  controlBorder: "#868f9e",
  text: "#111827",
  textMuted: "#5b6472",
  primary: "#2563eb",
  primaryMuted: "#b3c8f8",
  onPrimary: "#ffffff",
  outflow: "#dc2626",
  inflow: "#15803d",
  danger: "#c81e1e",
  warning: "#92400e",
  warningFill: "#d97706",
  track: "#e5e7eb",
  backdrop: "rgba(17, 24, 39, 0.5)",
  tones: {
    neutral: { foreground: "#4b5563", background: "#e9ebef" },
    info: { foreground: "#1d4ed8", background: "#e3edff" },
    success: { foreground: "#166534", background: "#dcfce7" },
    warning: { foreground: "#92400e", background: "#fef3c7" },
    danger: { foreground: "#b91c1c", background: "#fee2e2" },
  } satisfies Record<Tone, object>,
};

export type Colors = typeof lightColors;
export type ColorName = Exclude<keyof Colors, "tones">;

const darkColors: Colors = {
  background: "#0d1117",
  surface: "#181e27",
  surfacePressed: "#232b37",
  border: "#2b3442",
  controlBorder: "#6b7686",
  text: "#f3f4f6",
  textMuted: "#a3adbb",
  primary: "#6ea8fe",
  primaryMuted: "#3d5a86",
  onPrimary: "#0d1117",
  outflow: "#f98080",
  inflow: "#4ade80",
  danger: "#f98080",
  warning: "#fcd34d",
  warningFill: "#fbbf24",
  track: "#2b3442",
  backdrop: "rgba(0, 0, 0, 0.65)",
  tones: {
    neutral: { foreground: "#cbd2dc", background: "#2b3442" },
    info: { foreground: "#9cc3ff", background: "#172c4f" },
    success: { foreground: "#86efac", background: "#133524" },
    warning: { foreground: "#fcd34d", background: "#3b2c0e" },
    danger: { foreground: "#fca5a5", background: "#451a1d" },
  },
};

export const palettes = { light: lightColors, dark: darkColors };

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 4, card: 8, sheet: 16, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  progressBar: 8,
  header: 52,
  tabBar: 58,
  floatingButton: 56,
  /** Bottom padding that lets the end of a tab's content scroll clear of the floating button. */
  floatingButtonClearance: 88,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** Each weight is a separate font family, so styles never set `fontWeight`. */
export const fonts = { regular: "NotoSansJP_400Regular", bold: "NotoSansJP_600SemiBold" } as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  smallBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18 },
} as const;

/** Limits of the system's text size. `control` is for text in a box that cannot grow. */
export const maxFontScales = { content: 2, control: 1.3 } as const;

export type TextVariant = keyof typeof typography;
