import { dumpDatabase } from "@test/database-dump";
import { startFileBackend } from "@test/file-backend";
import { createFullHousehold } from "@test/household";
import { signUpUser } from "@test/users";
import { rateLimitCounters } from "@tsuzuri/backend/common/tables";
import { devPartnerKey } from "@tsuzuri/dev-backend/dev-keys";
import { routes } from "@tsuzuri/shared";
import { beforeEach, describe, expect, test } from "vitest";
import { listFieldPaths, listRouteNames, replaceField } from "./requests";
import { createSampleInputs } from "./sample-inputs";
import { sendRequest } from "./send-request";

const PUBLIC_ROUTE_NAMES = [
  "completePasswordReset",
  "completeSignIn",
  "getLiveness",
  "getOpenApiDocument",
  "getPage",
  "getReadiness",
  "getServiceInfo",
  "receiveAppStoreNotification",
  "receivePlayNotification",
  "requestPasswordReset",
  "signIn",
  "signUp",
];

/** Every path parameter, and every field whose name shows that it can refer to a user's data. */
const ID_FIELD_PATTERN = /^params\.|\.id$|(?<!login|institution)Id$|Ids\.0$/;

const backend = await startFileBackend();
const owner = await createFullHousehold(backend);
const caller = await createFullHousehold(backend);
const ownerInputs = createSampleInputs(backend, owner);
const callerInputs = createSampleInputs(backend, caller);
const ownerIds = Object.values(owner.ids);
const signedOutUser = await signUpUser(backend);
await signedOutUser.api.signOut();
await backend.advanceClock(0);

const userRouteNames = listRouteNames((route) => route.access === "user");

beforeEach(() => backend.db.delete(rateLimitCounters));

function sendAsCaller(name, input) {
  return sendRequest(backend, routes[name], { ...input, token: caller.user.token });
}

function listOwnerIdsForField(path) {
  const { purchaseId, ...uuids } = owner.ids;
  if (path === "body.originalTransactionId") return [purchaseId];
  // The client chooses a new entry's id, which can collide only with another transaction's.
  return path === "body.id" ? [uuids.entryId, uuids.transactionId] : Object.values(uuids);
}

async function listStoredRows() {
  const lines = (await dumpDatabase(backend.db)).split("\n");
  return lines
    .filter((line) => /^public\.(?!rate_limit_counters|worker_heartbeats)/.test(line))
    .sort();
}

async function expectNotFoundWithoutWrites(name, inputs) {
  const rowsBefore = await listStoredRows();
  for (const input of inputs) {
    const { status, text } = await sendAsCaller(name, input);
    expect(status, text).toBe(404);
  }
  expect(await listStoredRows()).toEqual(rowsBefore);
}

test("only the listed routes are public", () => {
  expect(listRouteNames((route) => route.access === "public").sort()).toEqual(PUBLIC_ROUTE_NAMES);
});

describe.each([
  ["no token", {}],
  ["a token that was signed out", { user: signedOutUser.token, partner: signedOutUser.token }],
  ["the other kind of token", { user: devPartnerKey, partner: owner.user.token }],
])("with %s", (_description, tokensByAccess) => {
  test.each(listRouteNames((route) => route.access !== "public"))(
    "%s answers 401",
    async (name) => {
      const request = { ...ownerInputs[name], token: tokensByAccess[routes[name].access] };
      expect((await sendRequest(backend, routes[name], request)).status).toBe(401);
    },
  );
});

describe("as another user", () => {
  const idFields = userRouteNames.flatMap((name) =>
    listFieldPaths(routes[name])
      .filter((path) => ID_FIELD_PATTERN.test(path))
      .map((path) => [name, path]),
  );
  const routeNamesWithOwnerIds = userRouteNames.filter((name) =>
    ownerIds.some((id) => JSON.stringify(ownerInputs[name] ?? {}).includes(id)),
  );
  const readingRouteNames = userRouteNames.filter((name) => routes[name].method === "get");

  test.each(routeNamesWithOwnerIds)("%s answers 404 to the owner's request", async (name) => {
    await expectNotFoundWithoutWrites(name, [ownerInputs[name]]);
  });

  test.each(idFields)("%s answers 404 to each of the owner's ids in %s", async (name, path) => {
    const inputs = listOwnerIdsForField(path).map((id) =>
      replaceField(callerInputs[name], path, id),
    );
    await expectNotFoundWithoutWrites(name, inputs);
  });

  test.each(readingRouteNames)("%s returns none of the owner's ids", async (name) => {
    const { status, text } = await sendAsCaller(name, callerInputs[name]);
    expect(status).toBe(200);
    expect(ownerIds.filter((id) => text.includes(id))).toEqual([]);
  });

  test("no unfiltered list, total or export changes when a further household is created", async () => {
    const readAll = () =>
      Promise.all(
        readingRouteNames.map((name) => sendAsCaller(name, { ...callerInputs[name], query: {} })),
      );
    const responsesBefore = await readAll();
    await createFullHousehold(backend);
    expect(await readAll()).toEqual(responsesBefore);
  });
});
