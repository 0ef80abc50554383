import type { InstitutionType } from "@tsuzuri/shared";

export const ASSET_COLORS: Record<InstitutionType, { light: string; dark: string }> = {
  bank: { light: "#2563eb", dark: "#6ea8fe" },
  securities: { light: "#059669", dark: "#34d399" },
  emoney: { light: "#ea580c", dark: "#fb923c" },
  points: { light: "#db2777", dark: "#f472b6" },
  credit_card: { light: "#7c3aed", dark: "#a78bfa" },
  debit_card: { light: "#0891b2", dark: "#a5f3fc" },
  mobile: { light: "#b7791f", dark: "#facc15" },
  other: { light: "#64748b", dark: "#b6c2d2" },
};
