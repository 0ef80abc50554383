import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FallbackScreen } from "@/components/navigation/FallbackScreen";
import { Button, EmptyState, ListCard, ListRow, Screen, Section } from "@/components/ui";
import { useCategories, useCategoriesQuery } from "@/hooks/useCategories";
import { useLeaveScreen } from "@/hooks/useLeaveScreen";
import { CategoryActions } from "./CategoryActions";
import { CategoryIcon } from "./CategoryIcon";
import { NewCategorySheet } from "./NewCategorySheet";

export function CategoryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCategoriesQuery();
  const leaveScreen = useLeaveScreen();
  const { findCategory, listSubcategories, getCategoryName } = useCategories();
  const [isAdding, setIsAdding] = useState(false);
  const category = findCategory(id);
  const subcategories = listSubcategories(id);

  if (!category) return <FallbackScreen title={t("categories.category")} query={query} />;
  return (
    <Screen
      title={t("categories.category")}
      footer={
        <Button
          label={t("categories.addSubcategory")}
          icon="add"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <ListCard>
        <ListRow
          leading={<CategoryIcon categoryId={id} />}
          title={getCategoryName(id)}
          subtitle={t(`categories.kinds.${category.kind}`)}
          trailing={<CategoryActions category={category} onDeleted={leaveScreen} />}
        />
      </ListCard>
      <Section title={t("categories.subcategories")}>
        {subcategories.length === 0 ? (
          <EmptyState
            icon="pricetags-outline"
            title={t("categories.noSubcategories")}
            message={t("categories.subcategoriesHint")}
          />
        ) : (
          <ListCard>
            {subcategories.map((subcategory) => (
              <ListRow
                key={subcategory.id}
                title={getCategoryName(subcategory.id)}
                trailing={<CategoryActions category={subcategory} />}
              />
            ))}
          </ListCard>
        )}
      </Section>
      {isAdding && <NewCategorySheet parentId={id} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
