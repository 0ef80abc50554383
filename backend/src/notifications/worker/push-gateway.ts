import type { PushChannelId, PushData, PushDevice, PushText } from "@tsuzuri/shared";

export interface PushMessage extends PushText {
  /** The same on every attempt, so that a phone shows a repeat in place of the first. */
  collapseId: string;
  channelId: PushChannelId;
  data: PushData;
  expiresAt: Date;
}

/** The first four outcomes mean the same as those of `MailResult`. */
export type SendResult =
  | { outcome: "sent" }
  | { outcome: "deferred"; reason: string; minimumDelaySeconds?: number }
  | { outcome: "rejected" | "misconfigured"; reason: string }
  /** The token is not valid for this app and environment. */
  | { outcome: "token_invalid"; reason: string }
  /** The app was removed from the device, or its token was replaced, at `unregisteredAt`. */
  | { outcome: "token_unregistered"; reason: string; unregisteredAt: Date };

export interface PushGateway {
  /** Reports every failure, an unreachable gateway included, as a result. */
  send(device: PushDevice, message: PushMessage): Promise<SendResult>;
}

export type PushGateways = Record<PushDevice["platform"], PushGateway>;
