/**
 * Runs one attempt of one delivery. No database connection is held while a gateway is called. If the
 * worker dies before the result is recorded, the job runs again and sends the same ids.
 */
import { and, eq, lte } from "drizzle-orm";
import type { MailTransport } from "../../common/mail";
import type { CoreServices } from "../../common/services";
import type { SubscriptionServices } from "../../subscriptions/services";
import { QUIET_HOURS_REASON } from "../outbox";
import { deliveries, devices, type DeliveryRecord, type DeviceRecord } from "../tables";
import {
  createDeliveryContextLoader,
  matchOpenAttempt,
  type DeliveryAttempt,
  type DeliveryContext,
} from "./delivery-context";
import { computeRetryTime, decideDelivery } from "./delivery-policy";
import { composeMailMessage } from "./mail-message";
import type { PushGateways, SendResult } from "./push-gateway";
import { composePushMessage } from "./push-message";

export interface DeliveryServices extends SubscriptionServices {
  mail: MailTransport;
  pushGateways: PushGateways;
}

type DeliveryChanges = Partial<Pick<DeliveryRecord, "state" | "reason" | "dueAt">>;
type SendFailure = Exclude<SendResult, { outcome: "sent" }>;

function logFailure({ logger }: CoreServices, delivery: DeliveryRecord, failure: SendFailure) {
  const { noticeId, channel, attemptCount } = delivery;
  const { outcome, reason } = failure;
  // A gateway rejects a push for a fault in our request, and a mail server for the recipient's.
  const needsOperator =
    outcome === "misconfigured" || (outcome === "rejected" && channel !== "mail");
  const fields = { noticeId, channel, attemptCount, outcome, reason };
  logger[needsOperator ? "error" : "warn"]("delivery_failed", fields);
}

/** Acts only on the token that was sent, and not on one that has replaced it since. */
async function updateDevice({ db }: CoreServices, device: DeviceRecord, failure: SendFailure) {
  const hasSentToken = eq(devices.token, device.token);
  if (failure.outcome === "token_invalid") {
    await db.update(devices).set({ isDisabled: true }).where(hasSentToken);
  }
  if (failure.outcome === "token_unregistered") {
    await db
      .delete(devices)
      .where(and(hasSentToken, lte(devices.registeredAt, failure.unregisteredAt)));
  }
}

function computeFailureChanges(
  delivery: DeliveryRecord,
  failure: SendFailure,
  now: Date,
): DeliveryChanges {
  const { reason } = failure;
  switch (failure.outcome) {
    case "deferred":
      return { reason, dueAt: computeRetryTime(delivery, now, failure.minimumDelaySeconds) };
    // The delivery of an unregistered token still exists only if the device has registered again.
    case "token_unregistered":
    case "misconfigured":
      return { reason, dueAt: computeRetryTime(delivery, now) };
    case "token_invalid":
    case "rejected":
      return { reason, state: "failed" };
  }
}

async function runAttempt(
  services: DeliveryServices,
  context: DeliveryContext,
): Promise<DeliveryChanges> {
  const { clock, mail, pushGateways } = services;
  const { delivery, device } = context;
  const decision = decideDelivery(context, clock.now());
  if (decision.action === "drop") return { state: "dropped", reason: decision.reason };
  if (decision.action === "hold") return { dueAt: decision.until, reason: QUIET_HOURS_REASON };

  const result: SendResult = device
    ? await pushGateways[device.platform].send(
        device,
        composePushMessage(context, decision.content),
      )
    : await mail.send(composeMailMessage(context, decision.content));
  if (result.outcome === "sent") return { state: "sent", reason: null };

  logFailure(services, delivery, result);
  if (device) await updateDevice(services, device, result);
  return computeFailureChanges(delivery, result, clock.now());
}

export function createDeliveryHandler(services: DeliveryServices) {
  const loadDeliveryContext = createDeliveryContextLoader(services);

  return async (attempt: DeliveryAttempt): Promise<void> => {
    const context = await loadDeliveryContext(attempt);
    if (!context) return;
    const changes = await runAttempt(services, context);
    await services.db.update(deliveries).set(changes).where(matchOpenAttempt(attempt));
  };
}
