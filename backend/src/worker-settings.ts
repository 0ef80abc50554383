import { smtpSettings } from "./common/mail";
import { coreSettings } from "./common/settings";
import { siteProfileSettings } from "./connectors/profiles/loading";

export const workerSettings = {
  ...coreSettings,
  ...siteProfileSettings,
  ...smtpSettings,
};
