import { smtpSettings } from "./common/mail";
import { coreSettings } from "./common/settings";
import { siteProfileSettings } from "./connectors/profiles/loading";
import { vaultSettings } from "./credentials/worker/vault";

export const workerSettings = {
  ...coreSettings,
  ...siteProfileSettings,
  ...smtpSettings,
  ...vaultSettings,
};
