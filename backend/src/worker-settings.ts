import { smtpSettings } from "./common/mail";
import { coreSettings } from "./common/settings";

export const workerSettings = {
  ...coreSettings,
  ...smtpSettings,
};
