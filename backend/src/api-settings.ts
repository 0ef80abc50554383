import { z } from "zod";
import { coreSettings, portSetting } from "./common/settings";
import { siteProfileSettings } from "./connectors/profiles/loading";
import { sealingKeySettings } from "./credentials/sealing-keys";
import { partnerSettings } from "./offers/partner-access";
import { storeSettings } from "./subscriptions/stores";

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])],
  "Expected comma-separated IP addresses, subnets, loopback or uniquelocal",
);

export const apiSettings = {
  ...coreSettings,
  ...siteProfileSettings,
  ...storeSettings,
  ...partnerSettings,
  ...sealingKeySettings,
  HOST: z.string().default("127.0.0.1"),
  PORT: portSetting.default(4000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema)),
  PARTNER_BANK_NAME: z.string(),
  PARTNER_INSTITUTION_ID: z.string(),
};
