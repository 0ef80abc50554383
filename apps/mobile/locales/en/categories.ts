import type { categories as source } from "../ja/categories";
import type { Translation } from "../translation";

export const categories: Translation<typeof source> = {
  title: "Categories",
  category: "Category",
  subcategory: "Subcategory",
  subcategories: "Subcategories",
  kinds: {
    expense: "Spending",
    refund: "Refund (lowers spending)",
    income: "Income",
    transfer: "Transfers (not counted)",
  },
  custom: "Your categories",
  name: "Name",
  invalidName: "Enter a name of up to {{maxLength}} characters",
  kind: "Type",
  addCategory: "Add a category",
  addSubcategory: "Add a subcategory",
  noSubcategories: "No subcategories yet",
  subcategoriesHint: "Add one to sort transactions in more detail.",
  rename: "Rename",
  renameItem: "Rename {{name}}",
  deleteItem: "Delete {{name}}",
  deleteTitle: "Delete “{{name}}”?",
  deleteCategoryMessage:
    "Its subcategories and budget go with it. Its transactions stay, as Uncategorised.",
  deleteSubcategoryMessage: "Its transactions stay in {{parentName}}.",
  deleted: "Deleted “{{name}}”",
  errors: {
    unknown_category: "That category has been deleted. Please choose another.",
    category_name_taken: "You already have one with that name.",
    category_limit_reached: "You can add up to {{limit}} categories and subcategories in all.",
  },
};
