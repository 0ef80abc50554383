import { dehydrate, QueryClient } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { deserializeCache, serializeCache } from "../cache-serialization";
import { MAX_STORED_LENGTH } from "../stored-json";

function roundTripCache(queryClient) {
  const clientState = dehydrate(queryClient, {
    shouldDehydrateQuery: () => true,
    shouldDehydrateMutation: () => true,
  });
  return deserializeCache(serializeCache({ timestamp: 1, buster: "", clientState })).clientState;
}

function listStoredKeys(queryClient) {
  return roundTripCache(queryClient).queries.map((query) => query.queryKey[0]);
}

test("drops the oldest queries when the cache is over the limit", () => {
  const queryClient = new QueryClient();
  const data = "x".repeat(MAX_STORED_LENGTH * 0.4);
  queryClient.setQueryData(["oldest"], data, { updatedAt: 1 });
  queryClient.setQueryData(["newest"], data, { updatedAt: 3 });
  queryClient.setQueryData(["middle"], data, { updatedAt: 2 });

  expect(listStoredKeys(queryClient)).toEqual(["newest", "middle"]);
});

test("one oversized query does not evict the others", () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["small"], "x", { updatedAt: 1 });
  queryClient.setQueryData(["oversized"], "x".repeat(MAX_STORED_LENGTH), { updatedAt: 2 });

  expect(listStoredKeys(queryClient)).toEqual(["small"]);
});

test("keeps the data of a query whose refetch failed", async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["accounts"], "cached", { updatedAt: 1 });
  await queryClient.prefetchQuery({
    queryKey: ["accounts"],
    queryFn: () => Promise.reject(new Error("HTTP 503")),
  });

  expect(roundTripCache(queryClient).queries[0].state).toMatchObject({
    status: "success",
    data: "cached",
    dataUpdatedAt: 1,
  });
});

test("never stores the variables of a mutation", async () => {
  const queryClient = new QueryClient();
  const mutation = queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: () => Promise.resolve() });
  await mutation.execute({ password: "secret" });

  expect(roundTripCache(queryClient).mutations).toEqual([]);
});

test.each(["{", "null", '{"timestamp":1,"buster":"","clientState":{"queries":[{}]}}'])(
  "rejects the malformed cache %s",
  (text) => {
    expect(() => deserializeCache(text)).toThrow();
  },
);
