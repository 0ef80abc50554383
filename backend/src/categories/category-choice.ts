import {
  BUILT_IN_CATEGORIES,
  type Category,
  type CategoryKind,
  type Language,
} from "@tsuzuri/shared";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../common/database";
import { HttpError, NotFoundError } from "../common/http-error";
import { userCategories } from "./tables";

export interface CategoryChoice {
  categoryId: string;
  subcategoryId: string | null;
  kind: CategoryKind;
}

export function listBuiltInCategories(language: Language): Category[] {
  return BUILT_IN_CATEGORIES.flatMap(({ subcategories, ...parent }) =>
    [parent, ...subcategories].map(({ id, names }) => ({
      id,
      name: names[language],
      names,
      parentId: id === parent.id ? null : parent.id,
      kind: parent.kind,
      isUserDefined: false,
    })),
  );
}

const BUILT_INS_BY_ID = new Map(listBuiltInCategories("ja").map((item) => [item.id, item]));

class UnknownCategoryError extends HttpError {
  constructor(field: string, expected: string) {
    super(400, "unknown_category", `${field}: Expected ${expected}`, { field });
  }
}

/** Returns undefined for an unknown built-in id. Throws a 404 for a UUID that is not the user's. */
export async function findCategory(db: Queryable, userId: string, id: string) {
  if (!z.guid().safeParse(id).success) return BUILT_INS_BY_ID.get(id);
  const [category] = await db
    .select()
    .from(userCategories)
    .where(and(eq(userCategories.id, id), eq(userCategories.userId, userId)));
  if (!category) throw new NotFoundError("Category");
  return category;
}

/** Checks that `categoryId` is a top-level category of the user and owns `subcategoryId`. */
export async function resolveCategoryChoice(
  db: Queryable,
  userId: string,
  { categoryId, subcategoryId = null }: { categoryId: string; subcategoryId?: string | null },
): Promise<CategoryChoice> {
  const category = await findCategory(db, userId, categoryId);
  if (category?.parentId !== null) {
    throw new UnknownCategoryError("categoryId", "the id of a top-level category");
  }
  if (subcategoryId !== null) {
    const subcategory = await findCategory(db, userId, subcategoryId);
    if (subcategory?.parentId !== categoryId) {
      throw new UnknownCategoryError("subcategoryId", "a subcategory of categoryId");
    }
  }
  return { categoryId, subcategoryId, kind: category.kind };
}
