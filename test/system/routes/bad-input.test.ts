import { startFileBackend } from "@test/file-backend";
import { createFullHousehold } from "@test/household";
import { rateLimitCounters } from "@tsuzuri/backend/common/tables";
import { routes } from "@tsuzuri/shared";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { createBadValue } from "./bad-values";
import { prepareValidRequest } from "./preconditions";
import {
  expectClientError,
  expectDeclaredResponse,
  getField,
  listFieldPaths,
  listRouteNames,
  replaceField,
} from "./requests";
import { sendRequest } from "./send-request";

/** Set `FUZZ_SEED` and `FUZZ_RUNS_PER_FIELD` for a wider search. */
const SEED = Number(process.env.FUZZ_SEED ?? 20_270_107);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 20);

const MALFORMED_BODIES = [
  ["truncated JSON", { body: Buffer.from('{"amount": ') }],
  ["invalid UTF-8", { body: Buffer.from([0xff, 0xfe, 0x00, 0x80]) }],
  ["40,000 nested arrays", { body: Buffer.from("[".repeat(40_000) + "]".repeat(40_000)) }],
  ["another media type", { headers: { "Content-Type": "text/plain" } }],
  ["an unknown charset", { headers: { "Content-Type": "application/json; charset=utf-9" } }],
  ["a false content encoding", { headers: { "Content-Encoding": "gzip" } }],
];

const backend = await startFileBackend();
const household = await createFullHousehold(backend);

/** These path segments address another route, or none. */
function changesRoute([path, value]) {
  return path.startsWith("params.") && ["", ".", ".."].includes(value);
}

describe.each(listRouteNames((route) => listFieldPaths(route).length > 0))("%s", (name) => {
  const route = routes[name];
  let createRequest;
  beforeAll(async () => {
    createRequest = await prepareValidRequest(backend, name, household);
  });

  async function checkReplacement([path, value]) {
    await backend.db.delete(rateLimitCounters);
    const response = await sendRequest(backend, route, replaceField(createRequest(), path, value));
    if (response.status < 300) expectDeclaredResponse(route, response);
    else expectClientError(response);
  }

  test("gives a 4xx or its declared response to any value in any field", async () => {
    const replacements = listFieldPaths(route).map((path) =>
      fc.tuple(fc.constant(path), createBadValue(getField(createRequest(), path))),
    );
    const replacement = fc.oneof(...replacements).filter((pair) => !changesRoute(pair));
    const numRuns = RUNS_PER_FIELD * replacements.length;
    await fc.assert(fc.asyncProperty(replacement, checkReplacement), { seed: SEED, numRuns });
  }, 300_000);

  test.each(route.body ? MALFORMED_BODIES : [])("gives a 4xx to %s", async (_case, overrides) => {
    expectClientError(await sendRequest(backend, route, { ...createRequest(), ...overrides }));
  });

  test.each(route.params ? ["%", "%E3%81"] : [])(
    "gives a 4xx to %s in its path",
    async (segment) => {
      const url = backend.apiUrl + route.path.replace(/:\w+/g, segment);
      expectClientError(await sendRequest(backend, route, { ...createRequest(), url }));
    },
  );
});

test("no job fails on the values that were accepted", async () => {
  await backend.advanceClock(0);
  expect(backend.logLines.filter((line) => /"(job|sync)_failed"/.test(line))).toEqual([]);
});
