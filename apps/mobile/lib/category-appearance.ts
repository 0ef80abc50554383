import { findBuiltInCategory } from "@tsuzuri/shared";
import { BUILT_IN_APPEARANCES, type CategoryAppearance } from "@/constants/category-appearance";

/** A user-defined category takes its hue from its UUID, so it is the same on every device. */
export function getCategoryAppearance(categoryId: string): CategoryAppearance {
  const builtInCategory = findBuiltInCategory(categoryId);
  if (builtInCategory) return BUILT_IN_APPEARANCES[builtInCategory.id];
  const hue = (parseInt(categoryId.slice(0, 8), 16) || 0) % 360;
  return { icon: "pricetag", light: `hsl(${hue}, 65%, 34%)`, dark: `hsl(${hue}, 70%, 72%)` };
}
