import { QueryClient } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";
import { createStore } from "@/store";
import { entryMade } from "@/store/notifications";
import { createSessionManager } from "../session-manager";

vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
}));

async function startSession() {
  const services = {
    appVersion: "1.0.0",
    tokenStorage: { read: async () => null, write: vi.fn(), remove: vi.fn() },
    photoStorage: { removeDirectory: vi.fn() },
    removeSharedFiles: vi.fn(),
  };
  const store = createStore();
  const queryClient = new QueryClient();
  const sessionManager = createSessionManager(services, store, queryClient);
  await sessionManager.start({ token: "token-1", user: { id: "user-1" } });
  return { services, store, queryClient, sessionManager };
}

test.each(["end", "expire"])("%s removes the last export", async (methodName) => {
  const { services, sessionManager } = await startSession();

  await sessionManager[methodName]();

  expect(services.removeSharedFiles).toHaveBeenCalledOnce();
});

test("receipt photos are removed even if the keychain fails", async () => {
  const { services, sessionManager } = await startSession();
  services.tokenStorage.remove.mockRejectedValue(new Error("The keychain is locked."));

  await sessionManager.end();

  expect(services.photoStorage.removeDirectory).toHaveBeenCalledWith(
    expect.stringContaining("user-1"),
  );
});

test("a response cached after a session ended does not reach the next user", async () => {
  const { queryClient, sessionManager } = await startSession();
  await sessionManager.end();
  queryClient.setQueryData(["alertSettings"], { largeMoveThreshold: 100_000 });

  await sessionManager.start({ token: "token-2", user: { id: "user-2" } });

  expect(queryClient.getQueryData(["alertSettings"])).toBeUndefined();
});

test("an expired session's last entry time is cleared", async () => {
  const { store, sessionManager } = await startSession();
  store.dispatch(entryMade("2027-01-07T03:00:00.000Z"));

  await sessionManager.expire();

  expect(store.getState().notifications.lastEntryAt).toBeNull();
});
