import type { BuiltInCategoryId } from "@tsuzuri/shared";
import type { IconName } from "@/components/ui";

export interface CategoryAppearance {
  icon: IconName;
  light: string;
  dark: string;
}

export const BUILT_IN_APPEARANCES: Record<BuiltInCategoryId, CategoryAppearance> = {
  food: { icon: "restaurant", light: "#ea580c", dark: "#fb923c" },
  daily_goods: { icon: "basket", light: "#4d7c0f", dark: "#a3e635" },
  shopping: { icon: "bag-handle", light: "#db2777", dark: "#f472b6" },
  hobby: { icon: "game-controller", light: "#7c3aed", dark: "#a78bfa" },
  social: { icon: "gift", light: "#be123c", dark: "#fda4af" },
  transport: { icon: "train", light: "#0284c7", dark: "#38bdf8" },
  clothing_beauty: { icon: "shirt", light: "#c026d3", dark: "#e879f9" },
  health: { icon: "medkit", light: "#e5484d", dark: "#f87171" },
  car: { icon: "car", light: "#1e40af", dark: "#93b4fd" },
  education: { icon: "school", light: "#059669", dark: "#34d399" },
  special: { icon: "diamond", light: "#86198f", dark: "#d8b4fe" },
  utilities: { icon: "flash", light: "#b7791f", dark: "#facc15" },
  communication: { icon: "wifi", light: "#4f46e5", dark: "#818cf8" },
  housing: { icon: "home", light: "#0f766e", dark: "#2dd4bf" },
  tax_social: { icon: "business", light: "#92400e", dark: "#d6a77a" },
  insurance: { icon: "umbrella", light: "#0891b2", dark: "#a5f3fc" },
  fees: { icon: "receipt", light: "#78716c", dark: "#b8b2ac" },
  card_payment: { icon: "card", light: "#475590", dark: "#aab4e6" },
  top_up: { icon: "wallet", light: "#7d7a12", dark: "#d4d16a" },
  uncategorised: { icon: "help", light: "#7b8494", dark: "#8b95a5" },
  salary: { icon: "briefcase", light: "#15803d", dark: "#4ade80" },
  other_income: { icon: "add-circle", light: "#15803d", dark: "#4ade80" },
  own_transfer: { icon: "swap-horizontal", light: "#475569", dark: "#b6c2d2" },
  cash_withdrawal: { icon: "cash", light: "#475569", dark: "#b6c2d2" },
  investment: { icon: "trending-up", light: "#475569", dark: "#b6c2d2" },
};
