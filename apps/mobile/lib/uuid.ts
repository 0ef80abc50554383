import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

/** Hermes has no global `crypto`, so the random bytes are passed in. */
export function createUuid(): string {
  return v4({ random: getRandomBytes(16) });
}
