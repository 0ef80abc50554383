import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { NewCategorySheet } from "./NewCategorySheet";

interface SubcategoryChipsProps {
  categoryId: string;
  value: string | null;
  /** Pressing the selected chip gives null. */
  onChange: (subcategoryId: string | null) => void;
}

export function SubcategoryChips({ categoryId, value, onChange }: SubcategoryChipsProps) {
  const { t } = useTranslation();
  const { listSubcategories, getCategoryName } = useCategories();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <View role="group" aria-label={t("categories.subcategory")} style={styles.chips}>
      {listSubcategories(categoryId).map(({ id }) => (
        <Chip
          key={id}
          role="radio"
          label={getCategoryName(id)}
          isSelected={id === value}
          onPress={() => onChange(id === value ? null : id)}
        />
      ))}
      <Chip
        icon="add"
        label={t("categories.subcategory")}
        accessibilityLabel={t("categories.addSubcategory")}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <NewCategorySheet
          parentId={categoryId}
          onCreated={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
