import { describe, expect, test } from "vitest";
import { parseSettings } from "../../common/settings";
import { sealLogin } from "../envelope";
import { hashLoginId } from "../login-id-hash";
import { sealingKeySettings } from "../sealing-keys";
import { generateKeySettings } from "../worker/key-generation";
import { createVault, vaultSettings } from "../worker/vault";

const LOGIN = { loginId: "1234567890", password: " パス\u0000word " };
const OWNER = { userId: "user-1", accountId: "account-1", institutionId: "bank-0005" };

const settings = generateKeySettings();
const { CREDENTIAL_PRIVATE_KEYS, LOGIN_ATTEMPT_HASH_KEY, ...apiEnvironment } = settings;
const sealingKeys = parseSettings(sealingKeySettings, apiEnvironment);
const vault = createVault(parseSettings(vaultSettings, settings));

const sealTestLogin = (login = LOGIN) => sealLogin(login, OWNER, sealingKeys.CREDENTIAL_PUBLIC_KEY);

describe("a sealed login", () => {
  test("opens to exactly what was sealed", async () => {
    expect(await vault.openLogin(await sealTestLogin(), OWNER)).toEqual(LOGIN);
  });

  test.each(Object.keys(OWNER))("does not open with another %s", async (field) => {
    await expect(
      vault.openLogin(await sealTestLogin(), { ...OWNER, [field]: "other" }),
    ).rejects.toMatchObject({ code: "credential_unreadable" });
  });

  test("does not open in another row even if it carries its original associated data", async () => {
    const { keyId, envelope } = await sealTestLogin();
    const aad = Buffer.from(JSON.stringify(Object.values(OWNER))).toString("base64url");
    await expect(
      vault.openLogin({ keyId, envelope: { ...envelope, aad } }, { ...OWNER, userId: "other" }),
    ).rejects.toMatchObject({ code: "credential_unreadable" });
  });

  test("reports a missing key in a vault with other keys", async () => {
    const otherVault = createVault(parseSettings(vaultSettings, generateKeySettings()));
    await expect(otherVault.openLogin(await sealTestLogin(), OWNER)).rejects.toMatchObject({
      code: "credential_key_missing",
    });
  });

  test("has the same length for a short and a long password", async () => {
    const short = await sealTestLogin({ loginId: "a", password: "b" });
    const long = await sealTestLogin({ loginId: "a".repeat(254), password: "b".repeat(256) });
    expect(long.envelope.ciphertext).toHaveLength(short.envelope.ciphertext.length);
  });
});

describe("the API's key settings", () => {
  test("refuse a private key in the API's environment", () => {
    expect(() =>
      parseSettings(sealingKeySettings, { ...apiEnvironment, CREDENTIAL_PRIVATE_KEYS }),
    ).toThrow("Setting CREDENTIAL_PRIVATE_KEYS is invalid: Only the worker may hold this key");
  });

  test.each([
    ["a private key", CREDENTIAL_PRIVATE_KEYS],
    ["a placeholder", "change-me"],
  ])("refuse %s as the public key", (_name, CREDENTIAL_PUBLIC_KEY) => {
    expect(() =>
      parseSettings(sealingKeySettings, { ...apiEnvironment, CREDENTIAL_PUBLIC_KEY }),
    ).toThrow("Setting CREDENTIAL_PUBLIC_KEY is invalid");
  });

  test("refuse a short hash key", () => {
    expect(() =>
      parseSettings(sealingKeySettings, { ...apiEnvironment, LOGIN_ID_HASH_KEY: "secret" }),
    ).toThrow("Setting LOGIN_ID_HASH_KEY is invalid");
  });
});

describe("the login ID hash", () => {
  const computeHash = (loginId, owner = OWNER) =>
    hashLoginId(loginId, owner, sealingKeys.LOGIN_ID_HASH_KEY);

  test.each([
    ["1234-567890", "1234567890"],
    ["Taro", "taro"],
  ])("is the same for %s and %s", async (first, second) => {
    expect(await computeHash(first)).toBe(await computeHash(second));
  });

  test("differs between users, so one guess tests one link", async () => {
    const otherOwner = { ...OWNER, userId: "user-2" };
    expect(await computeHash("1234567")).not.toBe(await computeHash("1234567", otherOwner));
  });
});
