import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { z } from "zod";
import { MAX_STORED_LENGTH } from "./stored-json";

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

const persistedClientSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({
    queries: z.array(
      z.object({
        queryHash: z.string(),
        queryKey: z.array(z.unknown()),
        state: z.object({ dataUpdatedAt: z.number() }),
      }),
    ),
  }),
});

/** A query whose refetch failed still holds good data, and its error does not survive JSON. */
function removeFailure(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: "success",
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the most recently updated queries that fit in `MAX_STORED_LENGTH`, and no mutation. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(removeFailure)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_STORED_LENGTH) continue;
    queries.push(query);
    totalLength += queryLength;
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Throws when `text` is not a persisted cache. */
export function deserializeCache(text: string): PersistedClient {
  const client: unknown = JSON.parse(text);
  persistedClientSchema.parse(client);
  return client as PersistedClient;
}
