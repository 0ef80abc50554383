import { routes } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { deleteRateLimitCounters } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import { computeSha256 } from "./hashing";
import { createPasswordVerifier } from "./passwords";
import { users } from "./tables";
import { loadUser, serializeUser, updateUser, type AuthServices } from "./users";

export function createProfileRoutes(services: AuthServices) {
  const { db, logger } = services;
  const passwordVerifier = createPasswordVerifier(services);

  return [
    implementRoute(routes.getMe, async ({ userId }) => {
      return { status: 200, body: await serializeUser(services, await loadUser(db, userId)) };
    }),

    implementRoute(routes.updateMe, async ({ body, userId }) => {
      const user = await updateUser(db, userId, body);
      return { status: 200, body: await serializeUser(services, user) };
    }),

    implementRoute(routes.deleteMe, async ({ body, userId }) => {
      const user = await passwordVerifier.reauthenticateUser(userId, body.password);
      // Foreign keys cascade to every other row of the user.
      await db.delete(users).where(eq(users.id, userId));
      // After a restore, the operator repeats the deletions that were logged since the backup.
      logger.info("user_deleted", { userId });
      await deleteRateLimitCounters(db, [userId, computeSha256(user.email)]);
      return { status: 204 };
    }),
  ];
}
