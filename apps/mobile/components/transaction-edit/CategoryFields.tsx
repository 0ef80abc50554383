import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { CategoryPicker } from "@/components/categories/CategoryPicker";
import { NewCategorySheet } from "@/components/categories/NewCategorySheet";
import { SubcategoryChips } from "@/components/categories/SubcategoryChips";
import { Button, Checkbox, PickerField } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import type { TransactionFormValues } from "@/lib/transaction-form";

export function CategoryFields() {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const [openSheet, setOpenSheet] = useState<"picker" | "newCategory" | null>(null);
  const { control } = useFormContext<TransactionFormValues>();
  const category = useController({ control, name: "categoryId" });
  const subcategory = useController({ control, name: "subcategoryId" });
  const applyToSimilar = useController({ control, name: "applyToSimilar" });
  const [direction, description] = useWatch({ control, name: ["direction", "description"] });
  const categoryId = category.field.value;

  function selectCategory(selectedId: string) {
    if (selectedId !== categoryId) subcategory.field.onChange(null);
    category.field.onChange(selectedId);
  }

  return (
    <View style={styles.fields}>
      <PickerField
        label={t("categories.category")}
        valueText={getCategoryName(categoryId)}
        leading={<CategoryIcon categoryId={categoryId} size={28} />}
        error={category.fieldState.error?.message}
        onPress={() => setOpenSheet("picker")}
      />
      {categoryId !== "uncategorised" && (
        <SubcategoryChips
          categoryId={categoryId}
          value={subcategory.field.value}
          onChange={subcategory.field.onChange}
        />
      )}
      {description.trim() !== "" && (
        <Checkbox
          label={t("transactionEdit.applyToSimilar")}
          description={t("transactionEdit.applyToSimilarHint")}
          isChecked={applyToSimilar.field.value}
          onChange={applyToSimilar.field.onChange}
        />
      )}
      <CategoryPicker
        isVisible={openSheet === "picker"}
        isInflow={direction === "inflow"}
        value={categoryId}
        onSelect={selectCategory}
        onClose={() => setOpenSheet(null)}
        footer={
          <Button
            label={t("categories.addCategory")}
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => setOpenSheet("newCategory")}
          />
        }
      />
      {openSheet === "newCategory" && (
        <NewCategorySheet
          initialKind={direction === "inflow" ? "income" : "expense"}
          onCreated={selectCategory}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.xs, marginBottom: -spacing.sm } });
