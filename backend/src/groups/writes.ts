/** The caller of each function holds the user's lock. */
import { MAX_GROUPS, type Group, type GroupFields } from "@tsuzuri/shared";
import { and, eq, inArray } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { accounts } from "../accounts/tables";
import type { DatabaseTransaction } from "../common/database";
import { HttpError, NotFoundError } from "../common/http-error";
import { listGroups, loadOwnedGroup } from "./queries";
import { groupAccounts, groups } from "./tables";

interface GroupCaller {
  userId: string;
  now: Date;
}

/** Stores the group and replaces its accounts. Throws a 404 for another user's account. */
async function saveGroup(tx: DatabaseTransaction, group: Omit<Group, "readOnly">): Promise<Group> {
  const { id, userId, name, includesCash } = group;
  const accountIds = [...new Set(group.accountIds)];
  const isOwnedMember = and(eq(accounts.userId, userId), inArray(accounts.id, accountIds));
  const ownedCount = await tx.$count(accounts, isOwnedMember);
  if (ownedCount < accountIds.length) throw new NotFoundError("Account");

  await tx
    .insert(groups)
    .values({ id, userId, name, includesCash })
    .onConflictDoUpdate({ target: groups.id, set: { name, includesCash } });
  await tx.delete(groupAccounts).where(eq(groupAccounts.groupId, id));
  const members = accountIds.map((accountId) => ({ groupId: id, accountId }));
  if (members.length > 0) await tx.insert(groupAccounts).values(members);
  return { id, userId, name, includesCash, accountIds, readOnly: false };
}

export async function createGroup(
  tx: DatabaseTransaction,
  { userId, now }: GroupCaller,
  fields: GroupFields,
): Promise<Group> {
  const { items, groupLimit } = await listGroups(tx, userId, now);
  if (groupLimit !== null && items.length >= groupLimit) {
    const message = `The free plan's group limit is ${groupLimit}.`;
    throw new HttpError(402, "group_limit_reached", message, { limit: groupLimit });
  }
  if (items.length >= MAX_GROUPS) {
    const message = `A user can have at most ${MAX_GROUPS} groups.`;
    throw new HttpError(400, "too_many_groups", message, { limit: MAX_GROUPS });
  }
  return saveGroup(tx, { ...fields, id: randomUUID(), userId });
}

export async function updateGroup(
  tx: DatabaseTransaction,
  { userId, now }: GroupCaller,
  groupId: string,
  changes: Partial<GroupFields>,
): Promise<Group> {
  const group = await loadOwnedGroup(tx, userId, groupId);
  const { items } = await listGroups(tx, userId, now);
  if (items.some(({ id, readOnly }) => id === group.id && readOnly)) {
    throw new HttpError(402, "group_read_only", "This group is beyond the free plan's limit.");
  }
  return saveGroup(tx, { ...group, ...changes });
}

export async function chooseActiveGroups(
  tx: DatabaseTransaction,
  userId: string,
  groupIds: string[],
): Promise<void> {
  for (const groupId of groupIds) await loadOwnedGroup(tx, userId, groupId);
  await tx
    .update(groups)
    .set({ isPreferred: inArray(groups.id, groupIds) })
    .where(eq(groups.userId, userId));
}

export async function deleteGroup(
  tx: DatabaseTransaction,
  userId: string,
  groupId: string,
): Promise<void> {
  const { id } = await loadOwnedGroup(tx, userId, groupId);
  await tx.delete(groups).where(eq(groups.id, id));
}
