/** Whether and when a delivery is sent. Pure, apart from the jitter of a retry. */
import { shiftDate, toLedgerDate, type AlertSettings, type QuietHours } from "@tsuzuri/shared";
import { addSeconds } from "date-fns/addSeconds";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { computeBackoffDelay } from "../../common/backoff";
import { isAccountPushOn, isLargeMove } from "../alert-settings";
import type { DeliveryRecord } from "../tables";
import type { DeliveryContext, NoticeContent } from "./delivery-context";

const FIRST_RETRY_DELAY_SECONDS = 10;
const MAX_RETRY_DELAY_SECONDS = 15 * 60;
const MAX_JITTER_RATIO = 0.2;

type Decision =
  | { action: "send"; content: NoticeContent }
  | { action: "hold"; until: Date }
  | { action: "drop"; reason: string };

/** Returns when the quiet hours that contain `now` end, or null if `now` is outside them. */
export function getQuietHoursEnd({ start, end }: QuietHours, now: Date): Date | null {
  const today = toLedgerDate(now);
  function getNextOccurrence(time: string): Date {
    const occurrence = new Date(`${today}T${time}+09:00`);
    return occurrence > now ? occurrence : new Date(`${shiftDate(today, 1)}T${time}+09:00`);
  }
  const nextEnd = getNextOccurrence(end);
  return nextEnd < getNextOccurrence(start) ? nextEnd : null;
}

function isPushEnabled(settings: AlertSettings, content: NoticeContent): boolean {
  return "accountId" in content ? isAccountPushOn(settings, content.accountId) : settings.newTxPush;
}

function isMailEnabled(settings: AlertSettings, content: NoticeContent): boolean {
  return content.kind === "transaction" && isLargeMove(settings, content.transaction.amount);
}

export function decideDelivery(context: DeliveryContext, now: Date): Decision {
  const { delivery, notice, content, device, settings } = context;
  if (now >= delivery.expiresAt) return { action: "drop", reason: "expired" };
  if (!context.canReceiveAlerts) return { action: "drop", reason: "premium_lapsed" };
  if (!content) return { action: "drop", reason: "obsolete" };
  if (device && device.userId !== notice.userId) return { action: "drop", reason: "owner_changed" };
  if (content.kind === "test") return { action: "send", content };

  const isEnabled = device ? isPushEnabled(settings, content) : isMailEnabled(settings, content);
  if (!isEnabled) return { action: "drop", reason: "turned_off" };
  const until = device && settings.quietHours && getQuietHoursEnd(settings.quietHours, now);
  return until ? { action: "hold", until } : { action: "send", content };
}

/** Backs off exponentially with jitter, up to the time at which the delivery expires. */
export function computeRetryTime(
  { attemptCount, expiresAt }: Pick<DeliveryRecord, "attemptCount" | "expiresAt">,
  now: Date,
  minimumDelaySeconds = 0,
): Date {
  const backoffSeconds = computeBackoffDelay(
    attemptCount,
    FIRST_RETRY_DELAY_SECONDS,
    MAX_RETRY_DELAY_SECONDS,
  );
  const jitterSeconds = backoffSeconds * MAX_JITTER_RATIO * Math.random();
  const delaySeconds = Math.max(backoffSeconds, minimumDelaySeconds) + jitterSeconds;
  const remainingSeconds = differenceInSeconds(expiresAt, now, { roundingMethod: "ceil" });
  return addSeconds(now, Math.min(delaySeconds, remainingSeconds));
}
