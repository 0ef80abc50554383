import { linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createAlertUser, registerDevice } from "@test/notifications";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { describe, expect, test } from "vitest";

const backend = await startFileBackend();

const listNotices = async (user) => (await user.api.listNotices({ query: {} })).items;
const markRead = (user, notice) => user.api.markNoticesRead({ body: { newestId: notice.id } });

describe("announced rows", () => {
  test("are listed newest first, already categorised", async () => {
    const { user, syncNewRows } = await createAlertUser(backend);

    await syncNewRows({ description: "マクドナルド" });
    await syncNewRows({ description: "東京電力" });

    expect(await listNotices(user)).toMatchObject([
      { isRead: false, transaction: { categoryId: "utilities" } },
      { isRead: false, transaction: { categoryId: "food" } },
    ]);
  });

  test("come in pages without gaps", async () => {
    const { user, syncNewRows } = await createAlertUser(backend);
    await syncNewRows(...Array.from({ length: 60 }, (_, index) => ({ amount: -1 - index })));

    const firstPage = await user.api.listNotices({ query: {} });
    const lastPage = await user.api.listNotices({ query: { cursor: firstPage.nextCursor } });

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(60);
    expect(lastPage.nextCursor).toBeNull();
  });

  test("stay unread if they arrived after the one that was marked", async () => {
    const { user, syncNewRows } = await createAlertUser(backend);
    await syncNewRows({ amount: -1 }, { amount: -2 });
    const [newestSeen] = await listNotices(user);
    await syncNewRows({ amount: -3 });

    expect(await markRead(user, newestSeen)).toEqual({ unreadCount: 1 });
  });

  test("are neither listed for nor markable by another user", async () => {
    const { user, syncNewRows } = await createAlertUser(backend);
    await syncNewRows({});
    const [notice] = await listNotices(user);
    const otherUser = await signUpUser(backend);

    expect(await listNotices(otherUser)).toEqual([]);
    await expect(markRead(otherUser, notice)).rejects.toMatchObject({ status: 404 });
  });

  test("are hidden once the plan hides their date", async () => {
    const { user, syncNewRows } = await createAlertUser(backend);
    await syncNewRows({});
    const [{ transaction }] = await listNotices(user);
    await user.api.updateTransaction({
      params: { id: transaction.id },
      body: { date: "2025-06-01" },
    });

    await setSubscription(backend, user, { status: "expired" });

    expect(await listNotices(user)).toEqual([]);
    expect(await user.api.countUnreadNotices()).toEqual({ unreadCount: 0 });
  });

  test("are deleted with their link", async () => {
    const { user, link, syncNewRows } = await createAlertUser(backend);
    await syncNewRows({});

    await user.api.deleteAccount({ params: link.params });

    expect(await user.api.countUnreadNotices()).toEqual({ unreadCount: 0 });
  });
});

describe("a stopped link", () => {
  const reenterLogin = (user, link, password) =>
    user.api.setCredentials({ params: link.params, body: { ...link.bank.credentials, password } });

  test.each([{ password: "changed" }, { state: "needs_otp" }])(
    "is listed on the free plan, with no push, after %o",
    async (bankChanges) => {
      const user = await signUpUser(backend);
      const device = await registerDevice(backend, user);
      const link = await linkAccount(backend, user);

      await link.syncAgain(bankChanges);

      expect(await listNotices(user)).toMatchObject([
        { kind: "link_stopped", accountId: link.id, isResolved: false },
      ]);
      expect(device.listPushes()).toEqual([]);
    },
  );

  test("is pushed if push is on, even for a muted account", async () => {
    const { user, device, link } = await createAlertUser(backend);
    await user.api.updateAlertSettings({ body: { mutedAccountIds: [link.id] } });

    await link.syncAgain({ password: "changed" });

    expect(device.listPushes()).toMatchObject([
      { title: "An account has stopped syncing", data: { accountId: link.id } },
    ]);
  });

  test("is announced once although a re-entered login fails too", async () => {
    const { user, link } = await createAlertUser(backend);
    await link.syncAgain({ password: "changed" });

    await reenterLogin(user, link, "still-wrong");
    await backend.advanceClock(0);

    expect(await listNotices(user)).toHaveLength(1);
  });

  test("is announced again if it stops after recovering", async () => {
    const { user, link } = await createAlertUser(backend);
    await link.syncAgain({ password: "changed" });
    await reenterLogin(user, link, "changed");
    await backend.advanceClock(0);

    await link.syncAgain({ password: "changed-again" });

    expect(await listNotices(user)).toMatchObject([{ isResolved: false }, { isResolved: true }]);
  });

  test("does not include an outage, which retries by itself", async () => {
    const { user, link } = await createAlertUser(backend);

    await link.syncAgain({ state: "maintenance" });

    expect(await listNotices(user)).toEqual([]);
  });
});
