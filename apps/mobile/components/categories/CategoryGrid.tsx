import type { CategoryKind } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, Pressable, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { useColors } from "@/hooks/useColors";
import { CategoryIcon } from "./CategoryIcon";

/** Fits the longest word of a built-in name at the default font scale. */
const MIN_TILE_WIDTH = 88;
const DEFAULT_COLUMN_COUNT = 4;

const OUTFLOW_KINDS: readonly CategoryKind[] = ["expense", "transfer", "income"];
const INFLOW_KINDS: readonly CategoryKind[] = ["income", "transfer", "expense"];

export interface CategoryGridProps {
  value?: string;
  onSelect: (categoryId: string) => void;
  /** Lists income first, and presents the expense categories as refunds. */
  isInflow?: boolean;
  hiddenCategoryId?: string;
  isDisabled?: boolean;
}

/** Every top-level category as a tile, grouped by kind. */
export function CategoryGrid({
  value,
  onSelect,
  isInflow = false,
  hiddenCategoryId,
  isDisabled = false,
}: CategoryGridProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { listTopLevelCategories, getCategoryName } = useCategories();
  const [columnCount, setColumnCount] = useState(DEFAULT_COLUMN_COUNT);
  const categories = listTopLevelCategories().filter(({ id }) => id !== hiddenCategoryId);

  function fitColumns(width: number) {
    const tileWidth = MIN_TILE_WIDTH * PixelRatio.getFontScale();
    setColumnCount(Math.max(2, Math.floor(width / tileWidth)));
  }

  function renderTile(categoryId: string) {
    const isSelected = categoryId === value;
    return (
      <Pressable
        key={categoryId}
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(categoryId)}
        style={({ pressed }) => [
          styles.tile,
          { width: `${Math.floor(100 / columnCount)}%` },
          isSelected && { backgroundColor: colors.tones.info.background },
          pressed && { backgroundColor: colors.track },
        ]}
      >
        <CategoryIcon categoryId={categoryId} size={40} />
        <Text variant="small" align="center" numberOfLines={2}>
          {getCategoryName(categoryId)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      role="radiogroup"
      style={styles.grid}
      onLayout={({ nativeEvent }) => fitColumns(nativeEvent.layout.width)}
    >
      {(isInflow ? INFLOW_KINDS : OUTFLOW_KINDS).map((kind) => (
        <View key={kind}>
          <Text role="heading" variant="label" color="textMuted" style={styles.heading}>
            {t(`categories.kinds.${isInflow && kind === "expense" ? "refund" : kind}`)}
          </Text>
          <View style={styles.tiles}>
            {categories
              .filter((category) => category.kind === kind)
              .map(({ id }) => renderTile(id))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: spacing.xs },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  tiles: { flexDirection: "row", flexWrap: "wrap" },
  tile: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
