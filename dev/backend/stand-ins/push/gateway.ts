import type { PushDevice, PushText } from "@tsuzuri/shared";
import { z } from "zod";

export const MAX_PAYLOAD_BYTES = 4096;

export interface AcceptedPush extends PushText {
  platform: PushDevice["platform"];
  token: string;
  /** What expo-notifications hands to the app as `content.data`. */
  data: Record<string, unknown>;
  /** `apns-collapse-id`, or the Android notification's tag. */
  collapseId: string | undefined;
  acceptedAt: string;
}

export const failureSchema = z.object({
  /**
   * One of the gateway's own error reasons, `hang` (never answers) or `lose_reply` (accepts the push
   * and drops the connection).
   */
  reason: z.string(),
  /** The number of requests that fail. Without it, they fail until the failure is cleared. */
  count: z.int().min(1).optional(),
  /** The share of requests that fail. */
  probability: z.number().min(0).max(1).optional(),
  retryAfter: z.string().optional(),
  /** The `timestamp` of an APNs 410, in epoch milliseconds. Defaults to the clock's time. */
  timestamp: z.number().optional(),
});
export type GatewayFailure = z.infer<typeof failureSchema>;

/** What a gateway's protocol handler reports to, and takes orders from. */
export interface GatewayHooks {
  /** Called once for each valid request. Returns the failure to answer it with, if any. */
  takeFailure(): GatewayFailure | undefined;
  acceptPush(push: Omit<AcceptedPush, "platform" | "acceptedAt">): void;
}

/** Parses a string that holds JSON, and reports a syntax error as a validation issue. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("Expected JSON");
    return z.NEVER;
  }
});
