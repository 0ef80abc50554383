import { routes } from "@tsuzuri/shared";
import { and, desc, eq, gt } from "drizzle-orm";
import { NotFoundError } from "../common/http-error";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { endSessions, getSessionCutoff } from "./sessions";
import { sessions } from "./tables";

export function createSessionRoutes({ db, clock }: CoreServices) {
  return [
    implementRoute(routes.signOut, async ({ sessionId }) => {
      await db.delete(sessions).where(eq(sessions.id, sessionId));
      return { status: 204 };
    }),

    implementRoute(routes.listSessions, async ({ userId, sessionId }) => {
      const records = await db
        .select()
        .from(sessions)
        .where(
          and(eq(sessions.userId, userId), gt(sessions.lastUsedAt, getSessionCutoff(clock.now()))),
        )
        .orderBy(desc(sessions.lastUsedAt));
      const items = records.map((session) => ({
        id: session.id,
        deviceName: session.deviceName,
        createdAt: session.createdAt.toISOString(),
        lastUsedAt: session.lastUsedAt.toISOString(),
        isCurrent: session.id === sessionId,
      }));
      return { status: 200, body: { items, nextCursor: null } };
    }),

    implementRoute(routes.endOtherSessions, async ({ userId, sessionId }) => {
      await endSessions(db, userId, sessionId);
      return { status: 204 };
    }),

    implementRoute(routes.endSession, async ({ params, userId }) => {
      const { rowCount } = await db
        .delete(sessions)
        .where(and(eq(sessions.id, params.id), eq(sessions.userId, userId)));
      if (rowCount === 0) throw new NotFoundError("Session");
      return { status: 204 };
    }),
  ];
}
