import type { StoreName } from "@tsuzuri/shared";
import {
  appStoreSettings,
  createAppStoreClient,
  type AppStoreOptions,
  type AppStoreSettings,
} from "./app-store";
import { createPlayClient, playSettings, type PlaySettings } from "./play";
import type { StoreClient } from "./store-client";

/** The SHA-256 fingerprint of Apple Root CA - G3, which is valid until April 2039. */
export const APPLE_ROOT_FINGERPRINT =
  "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179";

export const storeSettings = { ...appStoreSettings, ...playSettings };

export function createStoreClients(
  settings: AppStoreSettings & PlaySettings,
  options: AppStoreOptions,
): Record<StoreName, StoreClient> {
  return {
    app_store: createAppStoreClient(settings, options),
    play: createPlayClient(settings, options.fetch),
  };
}
