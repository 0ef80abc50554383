import type { AlertSettings } from "@tsuzuri/shared";
import { eq, getTableColumns } from "drizzle-orm";
import { accounts } from "../accounts/tables";
import type { Queryable } from "../common/database";
import { HttpError, NotFoundError } from "../common/http-error";
import { loadEntitlements } from "../subscriptions/entitlements";
import { rescheduleHeldPushes } from "./outbox";
import { alertSettings } from "./tables";

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  newTxPush: false,
  showDetails: false,
  mutedAccountIds: [],
  quietHours: null,
  largeMoveThreshold: null,
  reminderTime: null,
};

export async function loadAlertSettings(db: Queryable, userId: string): Promise<AlertSettings> {
  const { userId: userIdColumn, ...settingColumns } = getTableColumns(alertSettings);
  const [settings] = await db
    .select(settingColumns)
    .from(alertSettings)
    .where(eq(userIdColumn, userId));
  return settings ?? DEFAULT_ALERT_SETTINGS;
}

export function isAccountPushOn(settings: AlertSettings, accountId: string): boolean {
  return settings.newTxPush && !settings.mutedAccountIds.includes(accountId);
}

export function isLargeMove({ largeMoveThreshold }: AlertSettings, amount: number): boolean {
  return largeMoveThreshold !== null && Math.abs(amount) >= largeMoveThreshold;
}

export async function assertCanReceiveAlerts(db: Queryable, userId: string, now: Date) {
  if ((await loadEntitlements(db, userId, now)).canReceiveAlerts) return;
  throw new HttpError(402, "alerts_locked", "Pushes and large-movement e-mails need premium.");
}

/** A choice that is remembered from an earlier subscription may be repeated or turned off. */
function isEnablingAlert(stored: AlertSettings, updated: AlertSettings): boolean {
  const { newTxPush, largeMoveThreshold } = updated;
  if (newTxPush && !stored.newTxPush) return true;
  return largeMoveThreshold !== null && largeMoveThreshold !== stored.largeMoveThreshold;
}

/** Leaves out accounts that were deleted while muted, and throws a 404 for any other unknown id. */
async function resolveMutedAccountIds(
  db: Queryable,
  userId: string,
  { requestedIds, storedIds }: { requestedIds: string[]; storedIds: string[] },
): Promise<string[]> {
  const rows = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.userId, userId));
  const ownIds = rows.map(({ id }) => id);
  if (requestedIds.some((id) => !ownIds.includes(id) && !storedIds.includes(id))) {
    throw new NotFoundError("Account");
  }
  return ownIds.filter((id) => requestedIds.includes(id));
}

/** The caller holds the user's lock. */
export async function updateAlertSettings(
  tx: Queryable,
  userId: string,
  changes: Partial<AlertSettings>,
  now: Date,
): Promise<AlertSettings> {
  const stored = await loadAlertSettings(tx, userId);
  const updated = { ...stored, ...changes };
  updated.mutedAccountIds = await resolveMutedAccountIds(tx, userId, {
    requestedIds: updated.mutedAccountIds,
    storedIds: stored.mutedAccountIds,
  });
  if (isEnablingAlert(stored, updated)) await assertCanReceiveAlerts(tx, userId, now);

  await tx
    .insert(alertSettings)
    .values({ ...updated, userId })
    .onConflictDoUpdate({ target: alertSettings.userId, set: updated });
  await rescheduleHeldPushes(tx, userId, now);
  return updated;
}
