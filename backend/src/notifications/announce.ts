/**
 * Writes notices in the caller's transaction, so that they commit with what they announce or not
 * at all. The number of queries does not depend on the number of rows.
 */
import type { AlertSettings } from "@tsuzuri/shared";
import { and, eq, gte, inArray, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { AccountRecord } from "../accounts/tables";
import type { Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import { loadEntitlements } from "../subscriptions/entitlements";
import type { IngestedRow, IngestResult } from "../transactions/ingest";
import { isAccountPushOn, isLargeMove, loadAlertSettings } from "./alert-settings";
import { createMailDelivery, createPushDeliveries, queueDeliveries } from "./outbox";
import { hasConfirmedAddress, lockEnabledDevices } from "./recipients";
import { notices } from "./tables";

/** FCM's burst limit for one device. A sync with more new rows sends one summary. */
const MAX_PUSHES_PER_SYNC = 20;

/** Returns undefined if the plan allows no alerts. */
async function loadActiveSettings(tx: Queryable, userId: string, now: Date) {
  const { canReceiveAlerts } = await loadEntitlements(tx, userId, now);
  return canReceiveAlerts ? loadAlertSettings(tx, userId) : undefined;
}

async function insertNotice(tx: Queryable, values: typeof notices.$inferInsert): Promise<string> {
  const id = randomUUID();
  await tx.insert(notices).values({ ...values, id });
  return id;
}

/** Gives each row a notice unless it has one, and returns the ids of the rows' notices. */
async function upsertRowNotices(
  tx: Queryable,
  account: AccountRecord,
  rows: IngestedRow[],
  now: Date,
): Promise<string[]> {
  const rowIds = sql`unnest(${sql.param(rows.map(({ id }) => id))}::uuid[])`;
  await tx.execute(sql`
    insert into ${notices} (user_id, kind, account_id, created_at, transaction_id)
    select ${account.userId}, 'transaction', ${account.id}, ${now}, ${rowIds}
    on conflict do nothing`);
  const stored = await tx
    .select({ id: notices.id })
    .from(notices)
    .where(inArray(notices.transactionId, sql`(select ${rowIds})`))
    .orderBy(notices.sequence);
  return stored.map(({ id }) => id);
}

/** Returns the number of deliveries. */
async function queuePushes(tx: Queryable, userId: string, noticeIds: string[], now: Date) {
  const devices = await lockEnabledDevices(tx, userId);
  const pushes = noticeIds.flatMap((noticeId) => createPushDeliveries(noticeId, devices));
  await queueDeliveries(tx, pushes, now);
  return pushes.length;
}

interface Announcement {
  account: AccountRecord;
  settings: AlertSettings;
  now: Date;
}

async function announceByPush(
  tx: Queryable,
  { account, settings, now }: Announcement,
  rows: IngestedRow[],
): Promise<void> {
  if (rows.length === 0 || !isAccountPushOn(settings, account.id)) return;
  const { userId, id: accountId } = account;
  let noticeIds = await upsertRowNotices(tx, account, rows, now);
  if (rows.length > MAX_PUSHES_PER_SYNC) {
    const summary = { userId, accountId, rowCount: rows.length, createdAt: now };
    noticeIds = [await insertNotice(tx, { ...summary, kind: "summary" })];
  }
  await queuePushes(tx, userId, noticeIds, now);
}

async function announceByMail(
  tx: Queryable,
  { account, settings, now }: Announcement,
  rows: IngestedRow[],
): Promise<void> {
  const largeRows = rows.filter((row) => isLargeMove(settings, row.amount));
  if (largeRows.length === 0 || !(await hasConfirmedAddress(tx, account.userId))) return;
  const noticeIds = await upsertRowNotices(tx, account, largeRows, now);
  await queueDeliveries(tx, noticeIds.map(createMailDelivery), now);
}

/** Announces what a sync stored. `account` is the link as it was before that sync. */
export async function announceSyncedRows(
  tx: Queryable,
  account: AccountRecord,
  result: IngestResult,
  now: Date,
): Promise<void> {
  const isAfterHistory = (row: IngestedRow) => row.date >= (account.silentBeforeDate ?? "");
  const newRows = result.addedRows.filter(isAfterHistory);
  const settledRows = result.settledRows.filter(isAfterHistory);
  if (newRows.length === 0 && settledRows.length === 0) return;
  const settings = await loadActiveSettings(tx, account.userId, now);
  if (!settings) return;

  await announceByPush(tx, { account, settings, now }, newRows);
  await announceByMail(tx, { account, settings, now }, [...newRows, ...settledRows]);
}

/** Announces, once until its next successful sync, that `account` waits for the user. */
export async function announceStoppedLink(
  tx: Queryable,
  { userId, id: accountId, lastSyncedAt, createdAt }: AccountRecord,
  now: Date,
): Promise<void> {
  const kind = "link_stopped";
  const isSameStop = and(
    eq(notices.accountId, accountId),
    eq(notices.kind, kind),
    gte(notices.createdAt, lastSyncedAt ?? createdAt),
  );
  if ((await tx.$count(notices, isSameStop)) > 0) return;

  const noticeId = await insertNotice(tx, { userId, accountId, kind, createdAt: now });
  const settings = await loadActiveSettings(tx, userId, now);
  if (settings?.newTxPush) await queuePushes(tx, userId, [noticeId], now);
}

/** Returns the number of deliveries, or throws a 409 if `medium` has no recipient. */
export async function announceTest(
  tx: Queryable,
  userId: string,
  medium: "push" | "mail",
  now: Date,
): Promise<number> {
  const noticeId = await insertNotice(tx, { userId, kind: "test", createdAt: now });
  if (medium === "push") {
    const pushCount = await queuePushes(tx, userId, [noticeId], now);
    if (pushCount === 0) throw new HttpError(409, "no_device", "No device is registered.");
    return pushCount;
  }
  if (!(await hasConfirmedAddress(tx, userId))) {
    throw new HttpError(409, "email_unconfirmed", "The e-mail address is not confirmed.");
  }
  await queueDeliveries(tx, [createMailDelivery(noticeId)], now);
  return 1;
}
