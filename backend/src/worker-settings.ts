import { smtpSettings } from "./common/mail";
import { coreSettings } from "./common/settings";
import { siteProfileSettings } from "./connectors/profiles/loading";
import { vaultSettings } from "./credentials/worker/vault";
import { apnsSettings } from "./notifications/worker/apns";
import { fcmSettings } from "./notifications/worker/fcm";
import { storeSettings } from "./subscriptions/stores";

export const workerSettings = {
  ...coreSettings,
  ...siteProfileSettings,
  ...storeSettings,
  ...smtpSettings,
  ...apnsSettings,
  ...fcmSettings,
  ...vaultSettings,
};
