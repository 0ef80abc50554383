import { routes } from "@tsuzuri/shared";
import { runWithUserLock } from "../auth/user-lock";
import { createRateLimiter, type RateLimit } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { assertCanReceiveAlerts, loadAlertSettings, updateAlertSettings } from "./alert-settings";
import { announceTest } from "./announce";
import { countUnreadNotices, listNotices, markNoticesRead } from "./notice-list";
import { registerDevice } from "./recipients";

const TEST_NOTICE_LIMIT: RateLimit = { name: "test_notices", maxHits: 20, windowSeconds: 3600 };

export function createNotificationRoutes(services: CoreServices) {
  const { db, clock } = services;
  const testNoticeLimiter = createRateLimiter(services, TEST_NOTICE_LIMIT);

  async function respondWithUnreadCount(userId: string) {
    const unreadCount = await countUnreadNotices(db, { userId, now: clock.now() });
    return { status: 200, body: { unreadCount } } as const;
  }

  return [
    implementRoute(routes.getAlertSettings, async ({ userId }) => ({
      status: 200,
      body: await loadAlertSettings(db, userId),
    })),

    implementRoute(routes.updateAlertSettings, async ({ userId, body }) => ({
      status: 200,
      body: await runWithUserLock(db, userId, (tx) =>
        updateAlertSettings(tx, userId, body, clock.now()),
      ),
    })),

    implementRoute(routes.registerDevice, async ({ userId, sessionId, body }) => {
      await runWithUserLock(db, userId, (tx) =>
        registerDevice(tx, { userId, sessionId }, body, clock.now()),
      );
      return { status: 204 };
    }),

    implementRoute(routes.listNotices, async ({ userId, query }) => ({
      status: 200,
      body: await listNotices(db, { userId, now: clock.now() }, query.cursor),
    })),

    implementRoute(routes.countUnreadNotices, ({ userId }) => respondWithUnreadCount(userId)),

    implementRoute(routes.markNoticesRead, async ({ userId, body }) => {
      await runWithUserLock(db, userId, (tx) => markNoticesRead(tx, userId, body.newestId));
      return respondWithUnreadCount(userId);
    }),

    implementRoute(routes.sendTestNotice, async ({ userId, body }) => {
      await assertCanReceiveAlerts(db, userId, clock.now());
      await testNoticeLimiter.consume(userId);
      const deliveryCount = await runWithUserLock(db, userId, (tx) =>
        announceTest(tx, userId, body.medium, clock.now()),
      );
      return { status: 202, body: { deliveryCount } };
    }),
  ];
}
