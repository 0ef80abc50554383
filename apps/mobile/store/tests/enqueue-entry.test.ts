import { beforeEach, expect, test, vi } from "vitest";
import { MAX_STORED_LENGTH } from "@/lib/stored-json";
import { createStore } from "..";
import { enqueueEntry, MAX_UNSENT_ENTRY_COUNT } from "../enqueue-entry";
import { entriesRestored } from "../entry-queue";
import { sessionStarted } from "../session";

const setItem = vi.hoisted(() => vi.fn());
vi.mock("@react-native-async-storage/async-storage", () => ({ default: { setItem } }));

const USER_ID = "user-1";
const COMPLETED_RESTORATION = Promise.resolve();

function createEntry(id, description = "") {
  const entry = { id, date: "2027-01-07", amount: -1200, categoryId: "food", description };
  return { userId: USER_ID, entry };
}

function createStoreWithEntries(entryCount) {
  const store = createStore();
  const items = Array.from({ length: entryCount }, (_, index) => createEntry(`entry-${index}`));
  store.dispatch(sessionStarted({ token: "token", userId: USER_ID }));
  store.dispatch(entriesRestored(items.map((item) => ({ ...item, status: "waiting" }))));
  return store;
}

beforeEach(() => void setItem.mockReset());

test("writes the entry to storage", async () => {
  await enqueueEntry(createStoreWithEntries(0), COMPLETED_RESTORATION, createEntry("new"));

  const [, storedText] = setItem.mock.lastCall;
  expect(JSON.parse(storedText).queuedEntries).toMatchObject([createEntry("new")]);
});

test("a failed write rejects and leaves the queue unchanged", async () => {
  const store = createStoreWithEntries(0);
  setItem.mockRejectedValue(new Error("SQLITE_FULL"));

  const result = enqueueEntry(store, COMPLETED_RESTORATION, createEntry("new"));

  await expect(result).rejects.toMatchObject({ code: "entry_write_failed" });
  expect(store.getState().entryQueue.items).toEqual([]);
});

test("does not overwrite a stored queue that could not be read", async () => {
  const failedRestoration = Promise.reject(new Error("SQLITE_IOERR"));

  const result = enqueueEntry(createStoreWithEntries(0), failedRestoration, createEntry("new"));

  await expect(result).rejects.toMatchObject({ code: "entry_write_failed" });
  expect(setItem).not.toHaveBeenCalled();
});

test("rejects an entry beyond the count limit", async () => {
  const store = createStoreWithEntries(MAX_UNSENT_ENTRY_COUNT);

  const result = enqueueEntry(store, COMPLETED_RESTORATION, createEntry("new"));

  await expect(result).rejects.toMatchObject({ code: "entry_queue_full" });
});

test("rejects an entry beyond the length limit", async () => {
  const oversizedEntry = createEntry("new", "あ".repeat(MAX_STORED_LENGTH));

  const result = enqueueEntry(createStoreWithEntries(0), COMPLETED_RESTORATION, oversizedEntry);

  await expect(result).rejects.toMatchObject({ code: "entry_queue_full" });
});

test("an entry in a full queue can still be edited", async () => {
  const store = createStoreWithEntries(MAX_UNSENT_ENTRY_COUNT);

  await enqueueEntry(store, COMPLETED_RESTORATION, createEntry("entry-0", "Lunch"));

  expect(store.getState().entryQueue.items.at(-1)).toMatchObject(createEntry("entry-0", "Lunch"));
});
