/** Reads everything that decides a delivery, as it is at the moment of sending. */
import {
  findBuiltInCategory,
  formatDescription,
  type AlertSettings,
  type AnnouncedTransaction,
  type Language,
} from "@tsuzuri/shared";
import { and, eq, isNull } from "drizzle-orm";
import { accounts, type AccountRecord } from "../../accounts/tables";
import { users, type UserRecord } from "../../auth/tables";
import { userCategories } from "../../categories/tables";
import type { Queryable } from "../../common/database";
import type { SubscriptionServices } from "../../subscriptions/services";
import { loadEntitlementsSince } from "../../subscriptions/worker/purchase-check";
import { ledger } from "../../transactions/tables";
import { loadAlertSettings } from "../alert-settings";
import { hasSyncedSince } from "../notice-list";
import {
  deliveries,
  devices,
  notices,
  type DeliveryRecord,
  type DeviceRecord,
  type NoticeRecord,
} from "../tables";

export type NoticeContent =
  | { kind: "transaction"; accountId: string; transaction: AnnouncedTransaction }
  | { kind: "summary"; accountId: string; accountName: string; rowCount: number }
  | { kind: "link_stopped"; accountName: string }
  | { kind: "test" };

export interface DeliveryAttempt {
  deliveryId: string;
  attemptCount: number;
}

export interface DeliveryContext {
  delivery: DeliveryRecord;
  notice: NoticeRecord;
  /** Null if the row has left the ledger, or the stopped link syncs again. */
  content: NoticeContent | null;
  /** Null for e-mail. */
  device: DeviceRecord | null;
  user: Pick<UserRecord, "email" | "language">;
  settings: AlertSettings;
  canReceiveAlerts: boolean;
}

/** A notice reports the bank's values, whatever the user has edited since. */
async function loadAnnouncedTransaction(db: Queryable, id: string, language: Language) {
  const [row] = await db
    .select({
      date: ledger.originalDate,
      amount: ledger.originalAmount,
      description: ledger.originalDescription,
      categoryId: ledger.categoryId,
      userCategoryName: userCategories.name,
    })
    .from(ledger)
    .leftJoin(userCategories, eq(userCategories.id, ledger.categoryId))
    .where(eq(ledger.id, id));
  if (!row) return undefined;
  const { date, amount, description, categoryId, userCategoryName } = row;
  const categoryName = findBuiltInCategory(categoryId)?.names[language] ?? userCategoryName ?? "";
  return { date, amount, description: formatDescription(description), categoryName };
}

async function loadContent(
  db: Queryable,
  notice: NoticeRecord,
  account: Pick<AccountRecord, "id" | "displayName" | "lastSyncedAt"> | null,
  language: Language,
): Promise<NoticeContent | null> {
  if (!account) return { kind: "test" };
  const { id: accountId, displayName: accountName } = account;
  const { transactionId, rowCount } = notice;
  if (transactionId !== null) {
    const row = await loadAnnouncedTransaction(db, transactionId, language);
    return row ? { kind: "transaction", accountId, transaction: { ...row, accountName } } : null;
  }
  if (rowCount !== null) return { kind: "summary", accountId, accountName, rowCount };
  return hasSyncedSince(account, notice) ? null : { kind: "link_stopped", accountName };
}

/** Matches the delivery while `attempt` is its latest and has recorded no result. */
export function matchOpenAttempt({ deliveryId, attemptCount }: DeliveryAttempt) {
  return and(
    eq(deliveries.id, deliveryId),
    eq(deliveries.attemptCount, attemptCount),
    eq(deliveries.state, "queued"),
    isNull(deliveries.dueAt),
  );
}

/** Returns undefined if the attempt is over, or the delivery was deleted with its device. */
export async function loadDeliveryContext(
  services: SubscriptionServices,
  attempt: DeliveryAttempt,
): Promise<DeliveryContext | undefined> {
  const { db } = services;
  const [row] = await db
    .select({
      delivery: deliveries,
      notice: notices,
      device: devices,
      user: { email: users.email, language: users.language },
      account: {
        id: accounts.id,
        displayName: accounts.displayName,
        lastSyncedAt: accounts.lastSyncedAt,
      },
    })
    .from(deliveries)
    .innerJoin(notices, eq(notices.id, deliveries.noticeId))
    .innerJoin(users, eq(users.id, notices.userId))
    .leftJoin(devices, eq(devices.id, deliveries.deviceId))
    .leftJoin(accounts, eq(accounts.id, notices.accountId))
    .where(matchOpenAttempt(attempt));
  if (!row) return undefined;

  const { delivery, notice, device, user, account } = row;
  const [content, settings, { canReceiveAlerts }] = await Promise.all([
    loadContent(db, notice, account, user.language),
    loadAlertSettings(db, notice.userId),
    loadEntitlementsSince(services, notice.userId, notice.createdAt),
  ]);
  return { delivery, notice, content, device, user, settings, canReceiveAlerts };
}
