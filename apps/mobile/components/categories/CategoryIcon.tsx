import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useCategoryColor } from "@/hooks/useCategoryColor";
import { getCategoryAppearance } from "@/lib/category-appearance";

interface CategoryIconProps {
  /** A top-level category. */
  categoryId: string;
  size?: number;
}

export function CategoryIcon({ categoryId, size = 36 }: CategoryIconProps) {
  const getCategoryColor = useCategoryColor();
  const color = getCategoryColor(categoryId);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: color }]} />
      <Icon name={getCategoryAppearance(categoryId).icon} size={size / 2} tint={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  tint: { borderRadius: radius.pill, opacity: 0.14 },
});
