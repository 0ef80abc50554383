import { TintedIcon } from "@/components/ui";
import { useCategoryColor } from "@/hooks/useCategoryColor";
import { getCategoryAppearance } from "@/lib/category-appearance";

interface CategoryIconProps {
  /** A top-level category. */
  categoryId: string;
  size?: number;
}

export function CategoryIcon({ categoryId, size }: CategoryIconProps) {
  const getCategoryColor = useCategoryColor();
  const { icon } = getCategoryAppearance(categoryId);
  return <TintedIcon name={icon} tint={getCategoryColor(categoryId)} size={size} />;
}
