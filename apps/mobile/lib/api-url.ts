import { z } from "zod";

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Bank logins are sent to this address, so anything but HTTPS is rejected. */
export function parseApiUrl(setting: string | undefined): string {
  const result = httpsUrlSchema.safeParse(setting);
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${setting ?? ""}".`);
  }
  return result.data.replace(/\/+$/, "");
}
