import { categoryKindSchema } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListCard, ListRow, QueryContent, Screen, Section, Text } from "@/components/ui";
import { useCategories, useCategoriesQuery } from "@/hooks/useCategories";
import type { CatalogCategory } from "@/lib/category-catalog";
import { CategoryIcon } from "./CategoryIcon";
import { NewCategorySheet } from "./NewCategorySheet";

function CategorySection({ title, categories }: { title: string; categories: CatalogCategory[] }) {
  const { t } = useTranslation();
  const { listSubcategories, getCategoryName } = useCategories();
  if (categories.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {categories.map(({ id }) => (
          <ListRow
            key={id}
            leading={<CategoryIcon categoryId={id} />}
            title={getCategoryName(id)}
            onPress={() => router.navigate(`/categories/${id}`)}
          >
            <Text variant="small" color="textMuted" numberOfLines={1}>
              {listSubcategories(id)
                .map((subcategory) => getCategoryName(subcategory.id))
                .join(t("common.listSeparator")) || t("categories.noSubcategories")}
            </Text>
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const query = useCategoriesQuery();
  const [isAdding, setIsAdding] = useState(false);
  const categories = useCategories().listTopLevelCategories();
  const ownCategories = categories.filter((category) => category.isUserDefined);
  const builtInCategories = categories.filter(
    ({ id, isUserDefined }) => !isUserDefined && id !== "uncategorised",
  );

  return (
    <Screen
      title={t("categories.title")}
      footer={
        <Button label={t("categories.addCategory")} icon="add" onPress={() => setIsAdding(true)} />
      }
    >
      <QueryContent query={query}>
        {() => (
          <>
            <CategorySection title={t("categories.custom")} categories={ownCategories} />
            {categoryKindSchema.options.map((kind) => (
              <CategorySection
                key={kind}
                title={t(`categories.kinds.${kind}`)}
                categories={builtInCategories.filter((category) => category.kind === kind)}
              />
            ))}
          </>
        )}
      </QueryContent>
      {isAdding && <NewCategorySheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
