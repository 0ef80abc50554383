/** A queued delivery has either one job or a due time, never both, so no two workers send it. */
import { addHours } from "date-fns/addHours";
import { and, eq, inArray, isNotNull, lte, sql } from "drizzle-orm";
import { groupBy } from "../common/collections";
import type { Database, Queryable } from "../common/database";
import { enqueueJobs } from "../common/jobs";
import { deliveries, notices, type Channel, type DeviceRecord } from "./tables";

/** A delivery older than this is dropped. Its notice stays in the app's list. */
const LIFETIME_HOURS: Record<Channel, number> = { apns: 24, fcm: 24, mail: 72 };
const SWEEP_BATCH_SIZE = 1000;
/** Sign-in codes share the mail lane, and start ahead of a backlog of alerts. */
const DELIVERY_JOB_PRIORITY = 1;

export const QUIET_HOURS_REASON = "quiet_hours";

export interface NewDelivery {
  noticeId: string;
  channel: Channel;
  deviceId: string | null;
}

type DeliveryAttempt = { deliveryId: string; channel: Channel; attemptCount: number };

export function getDeliveryJobName(channel: Channel): string {
  return `deliver_by_${channel}`;
}

export function createMailDelivery(noticeId: string): NewDelivery {
  return { noticeId, channel: "mail", deviceId: null };
}

export function createPushDeliveries(noticeId: string, devices: DeviceRecord[]): NewDelivery[] {
  return devices.map(({ id, platform }) => ({
    noticeId,
    channel: platform === "ios" ? "apns" : "fcm",
    deviceId: id,
  }));
}

async function enqueueAttempts(tx: Queryable, attempts: DeliveryAttempt[]): Promise<void> {
  for (const [channel, payloads] of groupBy(attempts, (attempt) => attempt.channel)) {
    await enqueueJobs(tx, getDeliveryJobName(channel), payloads, {
      priority: DELIVERY_JOB_PRIORITY,
    });
  }
}

/** Stores the deliveries that do not exist yet. Their jobs start when `tx` commits. */
export async function queueDeliveries(
  tx: Queryable,
  newDeliveries: NewDelivery[],
  now: Date,
): Promise<void> {
  if (newDeliveries.length === 0) return;
  const records = newDeliveries.map((delivery) => ({
    ...delivery,
    expiresAt: addHours(now, LIFETIME_HOURS[delivery.channel]),
  }));
  const { rows } = await tx.execute<DeliveryAttempt>(sql`
    insert into ${deliveries} (notice_id, channel, device_id, expires_at)
    select * from json_to_recordset(${JSON.stringify(records)})
      as ("noticeId" uuid, channel text, "deviceId" uuid, "expiresAt" timestamptz)
    on conflict do nothing
    returning id as "deliveryId", channel, attempt_count as "attemptCount"`);
  await enqueueAttempts(tx, rows);
}

/** Gives a job to each delivery whose due time has come. Returns their number. */
export function enqueueDueDeliveries(db: Database, now: Date): Promise<number> {
  return db.transaction(async (tx) => {
    const dueIds = tx
      .select({ id: deliveries.id })
      .from(deliveries)
      .where(lte(deliveries.dueAt, now))
      .orderBy(deliveries.dueAt)
      .limit(SWEEP_BATCH_SIZE)
      .for("no key update", { skipLocked: true });
    const attempts = await tx
      .update(deliveries)
      .set({ dueAt: null, attemptCount: sql`${deliveries.attemptCount} + 1` })
      .where(inArray(deliveries.id, dueIds))
      .returning({
        deliveryId: deliveries.id,
        channel: deliveries.channel,
        attemptCount: deliveries.attemptCount,
      });
    await enqueueAttempts(tx, attempts);
    return attempts.length;
  });
}

/** Makes the pushes that quiet hours hold due at `now`, so that changed settings apply to them. */
export async function rescheduleHeldPushes(
  tx: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await tx
    .update(deliveries)
    .set({ dueAt: now })
    .from(notices)
    .where(
      and(
        eq(notices.id, deliveries.noticeId),
        eq(notices.userId, userId),
        eq(deliveries.reason, QUIET_HOURS_REASON),
        isNotNull(deliveries.dueAt),
      ),
    );
}
