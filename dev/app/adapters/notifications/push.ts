/** A device that receives what the APNs stand-in has accepted for its token. */
import type { PushDevice, PushText } from "@tsuzuri/shared";
import type { PushService } from "@/lib/notification-services";
import { devConfig } from "../../config";
import { showBanner } from "./system";

const TOKEN_KEY = "tsuzuri.dev.pushToken";
const RECEIVED_COUNT_KEY = "tsuzuri.dev.receivedPushCount";
const POLL_INTERVAL_MS = 500;

export interface GatewayPush extends PushText {
  platform: PushDevice["platform"];
  token: string;
  collapseId: string;
  data: unknown;
}

const tokenHandlers = new Set<(device: PushDevice) => void>();

const toPushDevice = (token: string): PushDevice => ({
  platform: "ios",
  environment: "sandbox",
  token,
});

export function getPushToken(): string | null {
  return localStorage.getItem(TOKEN_KEY);
}

function issuePushToken(): string {
  const token = (crypto.randomUUID() + crypto.randomUUID()).replaceAll("-", "");
  localStorage.setItem(TOKEN_KEY, token);
  localStorage.removeItem(RECEIVED_COUNT_KEY);
  return token;
}

export function rotatePushToken(): void {
  const device = toPushDevice(issuePushToken());
  for (const handler of tokenHandlers) handler(device);
}

async function fetchNewPushes(): Promise<GatewayPush[]> {
  const token = getPushToken();
  if (token === null || !navigator.onLine) return [];
  const response = await fetch(`${devConfig.controlUrl}/pushes?token=${token}`);
  const { items } = (await response.json()) as { items: GatewayPush[] };
  const newPushes = items.slice(Number(localStorage.getItem(RECEIVED_COUNT_KEY)));
  if (token !== getPushToken() || newPushes.length === 0) return [];
  localStorage.setItem(RECEIVED_COUNT_KEY, String(items.length));
  return newPushes;
}

export const push: PushService = {
  registerDevice: () => Promise.resolve(toPushDevice(getPushToken() ?? issuePushToken())),
  unregisterDevice() {
    localStorage.removeItem(TOKEN_KEY);
    return Promise.resolve();
  },
  onTokenChange(handler) {
    tokenHandlers.add(handler);
    return () => tokenHandlers.delete(handler);
  },
  onReceive(handler) {
    async function receivePushes() {
      // While the stand-ins are unreachable, their pushes wait for a later poll.
      for (const { collapseId, title, body, data } of await fetchNewPushes().catch(() => [])) {
        showBanner({ id: collapseId, title, body, data });
        handler();
      }
    }
    const timer = setInterval(() => void receivePushes(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
