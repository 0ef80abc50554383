import { QueryClient } from "@tanstack/react-query";
import { RequestFailure } from "@tsuzuri/api-client";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "@/store";
import { entryQueued } from "@/store/entry-queue";
import { sessionStarted } from "@/store/session";
import { startEntrySender } from "../entry-sender";

const USER_ID = "user-1";

function createFailure(status, code) {
  return new RequestFailure(status, { code, message: code });
}

/** Queues an entry for each id, and returns a function that lists the queue. */
function startSender(createTransaction, entryIds = ["entry-1"]) {
  const store = createStore();
  startEntrySender(store, { createTransaction }, new QueryClient());
  store.dispatch(sessionStarted({ token: "token", userId: USER_ID }));
  for (const id of entryIds) {
    const entry = { id, date: "2027-01-07", amount: -1200, categoryId: "food", description: "" };
    store.dispatch(entryQueued({ userId: USER_ID, entry }));
  }
  return () => store.getState().entryQueue.items;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("doubles the retry delay up to one minute", async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  startSender(() => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    return Promise.reject(createFailure(503, "database_unavailable"));
  });

  await vi.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test.each([
  [null, "timeout"],
  [429, "rate_limited"],
  [403, "unexpected_response"],
])("sends the entry again after %s %s", async (status, code) => {
  const createTransaction = vi.fn().mockRejectedValueOnce(createFailure(status, code));
  const listQueue = startSender(createTransaction);

  await vi.advanceTimersByTimeAsync(2_000);

  expect(createTransaction).toHaveBeenCalledTimes(2);
  expect(listQueue()).toEqual([]);
});

test("a rejected entry does not block the ones after it", async () => {
  const createTransaction = vi.fn().mockRejectedValueOnce(createFailure(400, "date_in_future"));
  const listQueue = startSender(createTransaction, ["entry-1", "entry-2"]);

  await vi.advanceTimersByTimeAsync(0);

  expect(listQueue()).toMatchObject([
    { entry: { id: "entry-1" }, status: "rejected", errorCode: "date_in_future" },
  ]);
});
