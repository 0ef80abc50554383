import { createClient } from "@tsuzuri/api-client";
import { devConfig } from "../config";

const OFFSET_KEY = "tsuzuri.dev.clockOffsetMs";

const api = createClient({ baseUrl: devConfig.apiUrl });

/** Follows the dev backend's clock, which the stand-in controls can move. */
export const clock = {
  now: () => new Date(Date.now() + Number(localStorage.getItem(OFFSET_KEY))),
};

export async function synchronizeClock(): Promise<void> {
  if (!navigator.onLine) return;
  try {
    const { now } = await api.getReadiness();
    localStorage.setItem(OFFSET_KEY, String(Date.parse(now) - Date.now()));
  } catch {
    // While the backend is unreachable, the stored offset applies.
  }
}
