import { z } from "zod";
import { hashKeySetting, publicKeySetting } from "./keys";

const workerOnlySetting = z.never("Only the worker may hold this key").optional();

/** The API's keys. None of them opens a stored login. */
export const sealingKeySettings = {
  CREDENTIAL_PUBLIC_KEY: publicKeySetting,
  LOGIN_ID_HASH_KEY: hashKeySetting,
  CREDENTIAL_PRIVATE_KEYS: workerOnlySetting,
  LOGIN_ATTEMPT_HASH_KEY: workerOnlySetting,
};
export type SealingKeys = z.output<z.ZodObject<typeof sealingKeySettings>>;
