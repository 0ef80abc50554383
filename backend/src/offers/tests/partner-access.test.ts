import { startFileBackend } from "@test/file-backend";
import { createApiClient, signUpUser } from "@test/users";
import { devPartnerKey } from "@tsuzuri/dev-backend/dev-keys";
import { routes } from "@tsuzuri/shared";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { parseSettings } from "../../common/settings";
import { partnerSettings } from "../partner-access";

const backend = await startFileBackend();
const user = await signUpUser(backend);

function listOperationNames(access) {
  return Object.keys(routes).filter((name) => routes[name].access === access);
}

function callOperation(name, token) {
  const parameterNames = Object.keys(routes[name].params?.shape ?? {});
  const params = Object.fromEntries(parameterNames.map((key) => [key, randomUUID()]));
  return createApiClient(backend, token)[name]({ params });
}

test("listSharedProfiles is the only partner route besides offer management", () => {
  expect(listOperationNames("partner").sort()).toEqual([
    "deleteOffer",
    "listPublishedOffers",
    "listSharedProfiles",
    "publishOffer",
  ]);
});

test.each(listOperationNames("user"))("%s refuses the partner key", async (name) => {
  await expect(callOperation(name, devPartnerKey)).rejects.toMatchObject({ status: 401 });
});

describe.each(listOperationNames("partner"))("%s", (name) => {
  test.each([
    ["no key", null],
    ["a truncated key", devPartnerKey.slice(0, -1)],
    ["a session token", user.token],
  ])("refuses %s", async (_description, token) => {
    await expect(callOperation(name, token)).rejects.toMatchObject({ status: 401 });
  });
});

test.each([
  ["PARTNER_API_KEY", "too-short"],
  ["OFFER_IMAGE_ORIGIN", "http://images.example"],
])("the setting %s refuses %s", (name, value) => {
  expect(() => parseSettings(partnerSettings, { [name]: value })).toThrow(`${name} is invalid`);
});
