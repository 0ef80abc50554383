/** Where a user's notices can go: registered devices, and the address once it is confirmed. */
import type { DeviceRegistration } from "@tsuzuri/shared";
import { and, desc, eq, inArray, isNotNull, ne, not, notExists } from "drizzle-orm";
import { sessions, users } from "../auth/tables";
import type { Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import type { Caller } from "../common/routing";
import { devices, type DeviceRecord } from "./tables";

/** Past this, the device that registered longest ago is removed. */
const MAX_DEVICES_PER_USER = 20;

export async function hasConfirmedAddress(db: Queryable, userId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), isNotNull(users.emailConfirmedAt)))) > 0;
}

/** The lock makes a concurrent sign-out wait, which would otherwise fail the caller's inserts. */
export function lockEnabledDevices(tx: Queryable, userId: string): Promise<DeviceRecord[]> {
  return tx
    .select()
    .from(devices)
    .where(and(eq(devices.userId, userId), not(devices.isDisabled)))
    .for("key share");
}

async function lockSession(tx: Queryable, sessionId: string): Promise<void> {
  const [session] = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for("key share");
  if (!session) throw new HttpError(401, "unauthenticated", "The session has ended.");
}

async function deleteExcessDevices(tx: Queryable, userId: string): Promise<void> {
  const excessIds = tx
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.userId, userId))
    .orderBy(desc(devices.registeredAt))
    .offset(MAX_DEVICES_PER_USER);
  await tx.delete(devices).where(inArray(devices.id, excessIds));
}

/** The caller holds the user's lock. */
export async function registerDevice(
  tx: Queryable,
  { userId, sessionId }: Caller,
  { previousToken, ...device }: DeviceRegistration,
  now: Date,
): Promise<void> {
  await lockSession(tx, sessionId);
  const hasToken = eq(devices.token, device.token);
  // Deleting the previous owner's row also deletes the pushes that are queued for it.
  await tx.delete(devices).where(and(hasToken, ne(devices.userId, userId)));
  if (previousToken) {
    await tx
      .update(devices)
      .set({ token: device.token })
      .where(
        and(
          eq(devices.userId, userId),
          eq(devices.platform, device.platform),
          eq(devices.token, previousToken),
          notExists(tx.select().from(devices).where(hasToken)),
        ),
      );
  }
  const values = { ...device, userId, sessionId, registeredAt: now, isDisabled: false };
  await tx
    .insert(devices)
    .values(values)
    .onConflictDoUpdate({ target: devices.token, set: values });
  await deleteExcessDevices(tx, userId);
}
