import { z } from "zod";
import { categoryKindSchema } from "../categories";
import { createTextSchema } from "../text";
import { createListSchema, defineRoute, idParamsSchema, noContent } from "./definition";

export const MAX_CATEGORY_NAME_LENGTH = 30;
/** The limit on one user's own categories and subcategories together. */
export const MAX_USER_CATEGORIES = 200;

/** A built-in id, such as `food` or `food.cafe`, or the UUID of a user-defined category. */
export const categoryIdSchema = z.string().regex(/^[a-z0-9_.-]{1,64}$/, "Invalid category id");

export const categoryNameSchema = createTextSchema(MAX_CATEGORY_NAME_LENGTH).trim().min(1);

const categorySchema = z.object({
  id: z.string(),
  /** In the user's language. */
  name: z.string(),
  /** For a user-defined category both are `name`. */
  names: z.object({ ja: z.string(), en: z.string() }),
  parentId: z.string().nullable(),
  kind: categoryKindSchema,
  isUserDefined: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

const newCategorySchema = z.object({
  name: categoryNameSchema,
  /** A top-level category, built-in or user-defined. */
  parentId: categoryIdSchema.nullish(),
  /** Ignored for a subcategory, which has the kind of its parent. */
  kind: categoryKindSchema.exclude(["transfer"]).default("expense"),
});
export type NewCategory = z.infer<typeof newCategorySchema>;

export const categoryRoutes = {
  listCategories: defineRoute({
    method: "get",
    path: "/categories",
    summary: "List built-in and user-defined categories and subcategories, in display order",
    access: "user",
    responses: { 200: createListSchema(categorySchema) },
  }),
  createCategory: defineRoute({
    method: "post",
    path: "/categories",
    summary: "Add a category or a subcategory",
    access: "user",
    body: newCategorySchema,
    responses: { 201: categorySchema },
  }),
  renameCategory: defineRoute({
    method: "patch",
    path: "/categories/:id",
    summary: "Rename a user-defined category",
    access: "user",
    params: idParamsSchema,
    body: z.object({ name: categoryNameSchema }),
    responses: { 200: categorySchema },
  }),
  deleteCategory: defineRoute({
    method: "delete",
    path: "/categories/:id",
    summary: "Delete a user-defined category. Its rows keep the parent or are categorised anew",
    access: "user",
    params: idParamsSchema,
    responses: noContent,
  }),
};
