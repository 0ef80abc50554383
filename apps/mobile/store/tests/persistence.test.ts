import { beforeEach, expect, test, vi } from "vitest";
import { createStore } from "..";
import { startStatePersistence } from "../persistence";
import { sessionStarted } from "../session";

const storage = vi.hoisted(() => new Map());

vi.mock("@react-native-async-storage/async-storage", () => ({
  default: {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
  },
}));

/** As written by release 1.0.0. Never edit it: add a constant for each new version. */
const VERSION_1_STATE = {
  version: 1,
  preferences: { language: "en", lastOutflowCategoryId: "car", lastInflowCategoryId: "salary" },
  queuedEntries: [
    {
      userId: "user-1",
      entry: {
        id: "entry-1",
        date: "2027-01-07",
        amount: -1200,
        categoryId: "car",
        description: "駐車場",
      },
      status: "waiting",
    },
  ],
};

async function restoreStore(storedState) {
  storage.set("tsuzuri.state", JSON.stringify(storedState));
  const store = createStore();
  await startStatePersistence(store);
  return store;
}

beforeEach(() => storage.clear());

test("reads version 1", async () => {
  const store = await restoreStore(VERSION_1_STATE);

  expect(store.getState()).toMatchObject({
    preferences: VERSION_1_STATE.preferences,
    entryQueue: { items: VERSION_1_STATE.queuedEntries },
  });
});

test("an unknown preference value does not discard the queue", async () => {
  const store = await restoreStore({ ...VERSION_1_STATE, preferences: { language: "ko" } });

  expect(store.getState().entryQueue.items).toEqual(VERSION_1_STATE.queuedEntries);
});

test("never stores the session token", async () => {
  const store = await restoreStore(VERSION_1_STATE);
  storage.clear();

  store.dispatch(sessionStarted({ token: "secret-token", userId: "user-1" }));

  expect(storage.get("tsuzuri.state")).not.toContain("secret-token");
});
