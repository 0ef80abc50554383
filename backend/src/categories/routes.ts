import { routes } from "@tsuzuri/shared";
import { runWithUserLock } from "../auth/user-lock";
import type { Queryable } from "../common/database";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { createCategory, deleteCategory, loadCategories, renameCategory } from "./user-categories";

/** Removes a later domain's references to a category, in the transaction that deletes it. */
export type CategoryCleanup = (tx: Queryable, userId: string, categoryId: string) => Promise<void>;

export function createCategoryRoutes({ db, clock }: CoreServices, cleanups: CategoryCleanup[]) {
  return [
    implementRoute(routes.listCategories, async ({ userId }) => {
      return { status: 200, body: { items: await loadCategories(db, userId), nextCursor: null } };
    }),

    implementRoute(routes.createCategory, async ({ userId, body }) => {
      const category = await runWithUserLock(db, userId, (tx) =>
        createCategory(tx, userId, body, clock.now()),
      );
      return { status: 201, body: category };
    }),

    implementRoute(routes.renameCategory, async ({ userId, params, body }) => {
      const category = await runWithUserLock(db, userId, (tx) =>
        renameCategory(tx, userId, params.id, body.name),
      );
      return { status: 200, body: category };
    }),

    implementRoute(routes.deleteCategory, async ({ userId, params }) => {
      await runWithUserLock(db, userId, async (tx) => {
        await deleteCategory(tx, userId, params.id);
        for (const cleanUp of cleanups) await cleanUp(tx, userId, params.id);
      });
      return { status: 204 };
    }),
  ];
}
