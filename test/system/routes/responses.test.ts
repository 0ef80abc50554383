import { startFileBackend } from "@test/file-backend";
import { createFullHousehold } from "@test/household";
import { publishOffer } from "@test/offers";
import { routes } from "@tsuzuri/shared";
import { expect, test } from "vitest";
import { prepareValidRequest } from "./preconditions";
import { expectDeclaredResponse, getField, listFieldPaths, listRouteNames } from "./requests";
import { createSampleInputs } from "./sample-inputs";
import { sendRequest } from "./send-request";

const backend = await startFileBackend();
const household = await createFullHousehold(backend);
await publishOffer(backend, "campaign");

test("sample-inputs.ts sets every field of every route", () => {
  const inputs = createSampleInputs(backend, household);
  const paths = listRouteNames().flatMap((name) =>
    listFieldPaths(routes[name]).map((path) => `${name}.${path}`),
  );
  expect(paths.filter((path) => getField(inputs, path) === undefined)).toEqual([]);
});

test.each(listRouteNames())("%s is mounted and answers as its schema declares", async (name) => {
  const createRequest = await prepareValidRequest(backend, name, household);
  expectDeclaredResponse(routes[name], await sendRequest(backend, routes[name], createRequest()));
});
