import type { Group } from "@tsuzuri/shared";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { accounts } from "../accounts/tables";
import type { Queryable } from "../common/database";
import { NotFoundError } from "../common/http-error";
import { loadEntitlements } from "../subscriptions/entitlements";
import { groupAccounts, groups } from "./tables";

function selectGroups(db: Queryable, condition: SQL | undefined) {
  return db
    .select({
      id: groups.id,
      userId: groups.userId,
      name: groups.name,
      includesCash: groups.includesCash,
      isPreferred: groups.isPreferred,
      accountIds: sql<string[]>`
        array_remove(array_agg(${accounts.id} order by ${accounts.sequence}), null)`,
    })
    .from(groups)
    .leftJoin(groupAccounts, eq(groupAccounts.groupId, groups.id))
    .leftJoin(accounts, eq(accounts.id, groupAccounts.accountId))
    .where(condition)
    .groupBy(groups.id)
    .orderBy(groups.sequence);
}

/** Throws a 404 for another user's group. */
export async function loadOwnedGroup(db: Queryable, userId: string, groupId: string) {
  const [group] = await selectGroups(db, and(eq(groups.id, groupId), eq(groups.userId, userId)));
  if (!group) throw new NotFoundError("Group");
  return group;
}

/** The groups that the user chose, and then the oldest, are editable up to the plan's limit. */
export async function listGroups(db: Queryable, userId: string, now: Date) {
  const { groupLimit } = await loadEntitlements(db, userId, now);
  const records = await selectGroups(db, eq(groups.userId, userId));
  const editableIds = new Set(
    records
      .toSorted((first, second) => Number(second.isPreferred) - Number(first.isPreferred))
      .slice(0, groupLimit ?? records.length)
      .map((record) => record.id),
  );
  const items = records.map(({ isPreferred, ...group }): Group => ({
    ...group,
    readOnly: !editableIds.has(group.id),
  }));
  return { items, groupLimit };
}
