import { BUILT_IN_CATEGORIES, type Category, type Language } from "@tsuzuri/shared";

export type CatalogCategory = Omit<Category, "name">;

/** Lets rows and pickers work before the user's own categories have loaded. */
const BUILT_IN_CATALOG = BUILT_IN_CATEGORIES.flatMap<CatalogCategory>(
  ({ id, kind, names, subcategories }) => [
    { id, kind, names, parentId: null, isUserDefined: false },
    ...subcategories.map((subcategory) => ({
      ...subcategory,
      kind,
      parentId: id,
      isUserDefined: false,
    })),
  ],
);

export function createCategoryCatalog(language: Language, categories = BUILT_IN_CATALOG) {
  const findCategory = (id: string) => categories.find((category) => category.id === id);
  const listChildren = (parentId: string | null) =>
    categories.filter((category) => category.parentId === parentId);

  return {
    findCategory,
    listTopLevelCategories: () => listChildren(null),
    listSubcategories: (categoryId: string) => listChildren(categoryId),
    /** Takes the id of a category or a subcategory. Returns "" for one that has not loaded. */
    getCategoryName: (id: string) => findCategory(id)?.names[language] ?? "",
  };
}
