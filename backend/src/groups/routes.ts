import { routes } from "@tsuzuri/shared";
import { runWithUserLock } from "../auth/user-lock";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { listGroups } from "./queries";
import { chooseActiveGroups, createGroup, deleteGroup, updateGroup } from "./writes";

export function createGroupRoutes({ db, clock }: CoreServices) {
  return [
    implementRoute(routes.listGroups, async ({ userId }) => {
      const list = await listGroups(db, userId, clock.now());
      return { status: 200, body: { ...list, nextCursor: null } };
    }),

    implementRoute(routes.createGroup, async ({ userId, body }) => {
      const group = await runWithUserLock(db, userId, (tx) =>
        createGroup(tx, { userId, now: clock.now() }, body),
      );
      return { status: 201, body: group };
    }),

    implementRoute(routes.updateGroup, async ({ userId, params, body }) => {
      const group = await runWithUserLock(db, userId, (tx) =>
        updateGroup(tx, { userId, now: clock.now() }, params.id, body),
      );
      return { status: 200, body: group };
    }),

    implementRoute(routes.chooseActiveGroups, async ({ userId, body }) => {
      await runWithUserLock(db, userId, (tx) => chooseActiveGroups(tx, userId, body.groupIds));
      return { status: 204 };
    }),

    implementRoute(routes.deleteGroup, async ({ userId, params }) => {
      await runWithUserLock(db, userId, (tx) => deleteGroup(tx, userId, params.id));
      return { status: 204 };
    }),
  ];
}
