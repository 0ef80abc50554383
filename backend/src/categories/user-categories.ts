/** The caller of each write holds the user's lock. */
import { MAX_USER_CATEGORIES, type Category, type NewCategory } from "@tsuzuri/shared";
import { and, eq, or } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { loadUser } from "../auth/users";
import type { Queryable } from "../common/database";
import { HttpError, NotFoundError } from "../common/http-error";
import { listBuiltInCategories, resolveCategoryChoice } from "./category-choice";
import { learnedRules, userCategories } from "./tables";

function serializeCategory(record: typeof userCategories.$inferSelect): Category {
  const { id, name, parentId, kind } = record;
  return { id, name, names: { ja: name, en: name }, parentId, kind, isUserDefined: true };
}

export async function loadCategories(db: Queryable, userId: string): Promise<Category[]> {
  const { language } = await loadUser(db, userId);
  const records = await db
    .select()
    .from(userCategories)
    .where(eq(userCategories.userId, userId))
    .orderBy(userCategories.createdAt, userCategories.name);
  return [...listBuiltInCategories(language), ...records.map(serializeCategory)];
}

function assertNameIsUnique(
  categories: Category[],
  { id, name, parentId }: Pick<Category, "id" | "name" | "parentId">,
): void {
  const foldName = (text: string) => text.normalize("NFKC").toLowerCase();
  const siblingNames = categories
    .filter((category) => category.parentId === parentId && category.id !== id)
    .map((category) => foldName(category.name));
  if (siblingNames.includes(foldName(name))) {
    throw new HttpError(409, "category_name_taken", "name: A sibling category has this name");
  }
}

export async function createCategory(tx: Queryable, userId: string, input: NewCategory, now: Date) {
  const categories = await loadCategories(tx, userId);
  if (categories.filter((category) => category.isUserDefined).length >= MAX_USER_CATEGORIES) {
    const message = `A user can define at most ${MAX_USER_CATEGORIES} categories.`;
    throw new HttpError(400, "category_limit_reached", message, { limit: MAX_USER_CATEGORIES });
  }
  const { name, parentId = null } = input;
  const { kind } = parentId
    ? await resolveCategoryChoice(tx, userId, { categoryId: parentId })
    : input;
  const record = { id: randomUUID(), userId, name, parentId, kind, createdAt: now };
  assertNameIsUnique(categories, record);
  await tx.insert(userCategories).values(record);
  return serializeCategory(record);
}

export async function renameCategory(tx: Queryable, userId: string, id: string, name: string) {
  const [record] = await tx
    .update(userCategories)
    .set({ name })
    .where(and(eq(userCategories.id, id), eq(userCategories.userId, userId)))
    .returning();
  if (!record) throw new NotFoundError("Category");
  assertNameIsUnique(await loadCategories(tx, userId), record);
  return serializeCategory(record);
}

export async function deleteCategory(tx: Queryable, userId: string, id: string): Promise<void> {
  const isSelfOrChild = or(eq(userCategories.id, id), eq(userCategories.parentId, id));
  const deletedRecords = await tx
    .delete(userCategories)
    .where(and(eq(userCategories.userId, userId), isSelfOrChild))
    .returning();
  if (deletedRecords.length === 0) throw new NotFoundError("Category");

  const isOwnRule = eq(learnedRules.userId, userId);
  await tx.delete(learnedRules).where(and(isOwnRule, eq(learnedRules.categoryId, id)));
  await tx
    .update(learnedRules)
    .set({ subcategoryId: null })
    .where(and(isOwnRule, eq(learnedRules.subcategoryId, id)));
}
