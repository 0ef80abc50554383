/** Reads everything that decides a delivery, as it is at the moment of sending. */
import {
  findBuiltInCategory,
  formatDescription,
  type AlertSettings,
  type AnnouncedTransaction,
} from "@tsuzuri/shared";
import { and, eq, isNull, sql, type Placeholder } from "drizzle-orm";
import { accounts } from "../../accounts/tables";
import { users, type UserRecord } from "../../auth/tables";
import { userCategories } from "../../categories/tables";
import type { Database } from "../../common/database";
import type { SubscriptionServices } from "../../subscriptions/services";
import { loadEntitlementsSince } from "../../subscriptions/worker/purchase-check";
import { ledger } from "../../transactions/tables";
import { DEFAULT_ALERT_SETTINGS } from "../alert-settings";
import { hasSyncedSince } from "../notice-list";
import {
  alertSettings,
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

/** Matches the delivery while `attempt` is its latest and has recorded no result. */
export function matchOpenAttempt(
  attempt: DeliveryAttempt | Record<keyof DeliveryAttempt, Placeholder>,
) {
  return and(
    eq(deliveries.id, attempt.deliveryId),
    eq(deliveries.attemptCount, attempt.attemptCount),
    eq(deliveries.state, "queued"),
    isNull(deliveries.dueAt),
  );
}

/** Prepared, because building and planning this query would cost more than running it. */
function prepareDeliveryQuery(db: Database) {
  return db
    .select({
      delivery: deliveries,
      notice: notices,
      device: devices,
      settings: alertSettings,
      user: { email: users.email, language: users.language },
      account: { id: accounts.id, name: accounts.displayName, lastSyncedAt: accounts.lastSyncedAt },
      // A notice reports the bank's values, whatever the user has edited since.
      ledgerRow: {
        date: ledger.originalDate,
        amount: ledger.originalAmount,
        description: ledger.originalDescription,
        categoryId: ledger.categoryId,
      },
      userCategoryName: userCategories.name,
    })
    .from(deliveries)
    .innerJoin(notices, eq(notices.id, deliveries.noticeId))
    .innerJoin(users, eq(users.id, notices.userId))
    .leftJoin(devices, eq(devices.id, deliveries.deviceId))
    .leftJoin(alertSettings, eq(alertSettings.userId, notices.userId))
    .leftJoin(accounts, eq(accounts.id, notices.accountId))
    .leftJoin(ledger, eq(ledger.id, notices.transactionId))
    .leftJoin(userCategories, eq(userCategories.id, ledger.categoryId))
    .where(
      matchOpenAttempt({
        deliveryId: sql.placeholder("deliveryId"),
        attemptCount: sql.placeholder("attemptCount"),
      }),
    )
    .prepare("load_delivery");
}
type DeliveryQuery = ReturnType<typeof prepareDeliveryQuery>;
type DeliveryRow = Awaited<ReturnType<DeliveryQuery["execute"]>>[number];

function getContent(row: DeliveryRow): NoticeContent | null {
  const { notice, account, ledgerRow, user, userCategoryName } = row;
  if (!account) return { kind: "test" };
  const { id: accountId, name: accountName } = account;
  const { kind, rowCount } = notice;
  if (kind === "link_stopped")
    return hasSyncedSince(account, notice) ? null : { kind, accountName };
  if (rowCount !== null) return { kind: "summary", accountId, accountName, rowCount };
  if (!ledgerRow) return null;

  const builtInCategory = findBuiltInCategory(ledgerRow.categoryId);
  const transaction = {
    accountName,
    date: ledgerRow.date,
    amount: ledgerRow.amount,
    description: formatDescription(ledgerRow.description),
    categoryName: builtInCategory?.names[user.language] ?? userCategoryName ?? "",
  };
  return { kind: "transaction", accountId, transaction };
}

/** The loader returns undefined if the attempt is over, or the delivery has been deleted. */
export function createDeliveryContextLoader(services: SubscriptionServices) {
  const deliveryQuery = prepareDeliveryQuery(services.db);

  return async (attempt: DeliveryAttempt): Promise<DeliveryContext | undefined> => {
    const [row] = await deliveryQuery.execute({ ...attempt });
    if (!row) return undefined;
    const { delivery, notice, device, user } = row;
    const settings = row.settings ?? DEFAULT_ALERT_SETTINGS;
    const { canReceiveAlerts } = await loadEntitlementsSince(
      services,
      notice.userId,
      notice.createdAt,
    );
    return { delivery, notice, content: getContent(row), device, user, settings, canReceiveAlerts };
  };
}
