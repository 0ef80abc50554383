import { z } from "zod";
import { timestampSchema } from "./dates";
import { transactionSchema } from "./transaction-schemas";

export const MAX_LARGE_MOVE_THRESHOLD = 999_999_999;
const MAX_MUTED_ACCOUNTS = 1000;

/** The app creates these Android channels, and the server names one in each push. */
export type PushChannelId = "transactions" | "account-status";

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected HH:mm");

export const largeMoveThresholdSchema = z.int().min(1).max(MAX_LARGE_MOVE_THRESHOLD);

/** In Asia/Tokyo. `start` is inclusive and `end` exclusive, and the range may span midnight. */
const quietHoursSchema = z
  .object({ start: timeOfDaySchema, end: timeOfDaySchema })
  .refine(({ start, end }) => start !== end, {
    message: "start and end must differ",
    params: { code: "quiet_hours_empty" },
  });
export type QuietHours = z.infer<typeof quietHoursSchema>;

/** The user's choices. They are kept, without effect, while the plan allows no alerts. */
export const alertSettingsSchema = z.object({
  newTxPush: z.boolean(),
  /** Whether a push shows the amount, the merchant and the category. */
  showDetails: z.boolean(),
  /** Their new rows raise no push. Large movements and a stopped link are still announced. */
  mutedAccountIds: z.array(z.guid().toLowerCase()).max(MAX_MUTED_ACCOUNTS),
  quietHours: quietHoursSchema.nullable(),
  largeMoveThreshold: largeMoveThresholdSchema.nullable(),
  /** In the device's time zone. */
  reminderTime: timeOfDaySchema.nullable(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

const deviceTokenSchema = z.string().regex(/^[!-~]{1,2048}$/, "Expected printable ASCII");

export const deviceRegistrationSchema = z.object({
  platform: z.enum(["ios", "android"]),
  token: deviceTokenSchema,
  /** The APNs environment that issued an iOS token. */
  environment: z.enum(["production", "sandbox"]).default("production"),
  /** The token that `token` replaces. Its queued pushes go to the new one. */
  previousToken: deviceTokenSchema.nullish(),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
export type PushDevice = Omit<DeviceRegistration, "previousToken">;

const noticeFields = { id: z.guid(), createdAt: timestampSchema, isRead: z.boolean() };

export const noticeSchema = z.discriminatedUnion("kind", [
  z.object({ ...noticeFields, kind: z.literal("transaction"), transaction: transactionSchema }),
  z.object({
    ...noticeFields,
    kind: z.literal("link_stopped"),
    accountId: z.guid(),
    accountName: z.string(),
    /** Whether the link has synced since. */
    isResolved: z.boolean(),
  }),
]);
export type Notice = z.infer<typeof noticeSchema>;

/** What a push carries beside its text. The most specific id decides what a tap opens. */
export const pushDataSchema = z.object({
  noticeId: z.guid(),
  accountId: z.guid().optional(),
  transactionId: z.guid().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;
