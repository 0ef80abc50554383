import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DeleteDialog } from "@/components/transactions/DeleteDialog";
import { IconButton, useToast } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useApi } from "@/context/runtime";
import { useCategories } from "@/hooks/useCategories";
import type { CatalogCategory } from "@/lib/category-catalog";
import { CategoryNameSheet } from "./CategoryNameSheet";

interface CategoryActionsProps {
  category: CatalogCategory;
  onDeleted?: () => void;
}

/** Rename and delete, for a row's trailing slot. Renders nothing for a built-in category. */
export function CategoryActions({
  category: { id, parentId, isUserDefined },
  onDeleted,
}: CategoryActionsProps) {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const { getCategoryName } = useCategories();
  const [action, setAction] = useState<"rename" | "delete" | null>(null);
  const name = getCategoryName(id);

  if (!isUserDefined) return null;
  return (
    <View style={styles.actions}>
      <IconButton
        icon="create-outline"
        color="primary"
        label={t("categories.renameItem", { name })}
        onPress={() => setAction("rename")}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t("categories.deleteItem", { name })}
        onPress={() => setAction("delete")}
      />
      {action === "rename" && (
        <CategoryNameSheet
          title={t("categories.rename")}
          initialName={name}
          saveName={(newName) => api.renameCategory({ params: { id }, body: { name: newName } })}
          onClose={() => setAction(null)}
        />
      )}
      {action === "delete" && (
        <DeleteDialog
          operationName="deleteCategory"
          id={id}
          title={t("categories.deleteTitle", { name })}
          message={
            parentId === null
              ? t("categories.deleteCategoryMessage")
              : t("categories.deleteSubcategoryMessage", { parentName: getCategoryName(parentId) })
          }
          onDeleted={() => {
            showToast(t("categories.deleted", { name }));
            onDeleted?.();
          }}
          onClose={() => setAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons extend into the row's padding, so that they do not make it taller.
  actions: { flexDirection: "row", marginVertical: -spacing.md, marginRight: -spacing.sm },
});
