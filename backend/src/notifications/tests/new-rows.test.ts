import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import {
  createAlertUser,
  createRowPoster,
  listAlertMail,
  loadDeliveries,
} from "@test/notifications";
import { shiftDate, toLedgerDate } from "@tsuzuri/shared";
import { expect, test } from "vitest";

const backend = await startFileBackend();
const getToday = () => toLedgerDate(backend.clock.now());

function createRows(rowCount, values = {}) {
  return Array.from({ length: rowCount }, (_, index) => ({
    id: `row-${index}`,
    date: getToday(),
    amount: -100 - index,
    description: `SHOP ${index}`,
    ...values,
  }));
}

test.each(["ios", "android"])("a new row's push to %s carries the row's id", async (platform) => {
  const { user, device, link, syncNewRows } = await createAlertUser(backend, { platform });

  await syncNewRows({});

  const { items } = await user.api.listTransactions({ query: {} });
  expect(device.listPushes()).toMatchObject([
    { platform, data: { transactionId: items[0].id, accountId: link.id } },
  ]);
});

test("a row that is listed again is not announced again", async () => {
  const { user, device, link, syncNewRows } = await createAlertUser(backend);

  await syncNewRows({ amount: -150_000 });
  await link.syncAgain();

  expect(device.listPushes()).toHaveLength(1);
  expect(listAlertMail(backend, user)).toHaveLength(1);
});

test("the history of a first sync is silent, and the next row is announced", async () => {
  const transactions = createRows(400, { date: shiftDate(getToday(), -1) });
  for (const row of transactions.slice(0, 3)) row.amount = -200_000;
  const { user, device, syncNewRows } = await createAlertUser(backend, { transactions });
  expect(device.listPushes()).toEqual([]);

  await syncNewRows({});

  expect(device.listPushes()).toHaveLength(1);
  expect(listAlertMail(backend, user)).toEqual([]);
});

test("a first sync announces a row dated on the day of linking", async () => {
  const { device } = await createAlertUser(backend, { transactions: createRows(1) });

  expect(device.listPushes()).toHaveLength(1);
});

test("a later sync announces a row dated before the day of linking", async () => {
  const { device, syncNewRows } = await createAlertUser(backend);

  await syncNewRows({ date: shiftDate(getToday(), -20) });

  expect(device.listPushes()).toHaveLength(1);
});

test("twenty rows from one sync get a push each", async () => {
  const { device, syncNewRows } = await createAlertUser(backend);

  await syncNewRows(...createRows(20));

  expect(new Set(device.listPushes().map((push) => push.data.transactionId)).size).toBe(20);
});

test("twenty-one rows from one sync get one summary, and a notice each in the list", async () => {
  const { user, device, link, syncNewRows } = await createAlertUser(backend);

  await syncNewRows(...createRows(21));

  expect(device.listPushes()).toMatchObject([
    { title: "21 new transactions", data: { accountId: link.id } },
  ]);
  expect(await user.api.countUnreadNotices()).toEqual({ unreadCount: 21 });
});

test("known rows under new ids are silent beside a new row", async () => {
  const transactions = createRows(3, { date: shiftDate(getToday(), -2) });
  const { device, link } = await createAlertUser(backend, { transactions });
  const renumbered = transactions.map((row) => ({ ...row, id: `new-${row.id}` }));

  await link.syncAgain({
    transactions: [...renumbered, ...createRows(1, { id: "x", amount: -7 })],
  });

  expect(device.listPushes()).toHaveLength(1);
});

test("a pending row that settles under a new id has one push in all", async () => {
  const [hold] = createRows(1, { id: "P", amount: -3000, pending: true });
  const { device, link } = await createAlertUser(backend);

  await link.syncAgain({ transactions: [hold] });
  await link.syncAgain({ transactions: [{ ...hold, id: "Q", pending: false }] });

  expect(device.listPushes()).toHaveLength(1);
});

test("an uploaded file is silent", async () => {
  const { user, device } = await createAlertUser(backend);
  const account = await createFileAccount(user);

  await uploadStatement(user, account, createRows(1, { amount: -150_000 }));
  await backend.advanceClock(0);

  expect(device.listPushes()).toEqual([]);
  expect(listAlertMail(backend, user)).toEqual([]);
});

test("a manual sync that races the timer gives one push and one e-mail", async () => {
  const { user, device, link } = await createAlertUser(backend);
  link.bank.update({ transactions: createRows(1, { amount: -150_000 }) });

  await Promise.allSettled([
    backend.advanceClock(7 * 3600),
    user.api.syncAccount({ params: link.params }),
  ]);
  await backend.advanceClock(0);

  expect(device.listPushes()).toHaveLength(1);
  expect(listAlertMail(backend, user)).toHaveLength(1);
});

test("muting one account leaves the pushes of another", async () => {
  const { user, device, link, syncNewRows } = await createAlertUser(backend);
  const otherLink = await linkAccount(backend, user);
  await user.api.updateAlertSettings({ body: { mutedAccountIds: [link.id] } });

  await syncNewRows({});
  await createRowPoster(backend, otherLink)({});

  expect(device.listPushes()).toMatchObject([{ data: { accountId: otherLink.id } }]);
});

test("the queued push of a pending row that was cancelled is dropped", async () => {
  const { user, link } = await createAlertUser(backend);
  backend.standIns.push.setFailure("ios", { reason: "ServiceUnavailable", count: 1 });
  await link.syncAgain({ transactions: createRows(1, { pending: true }) });

  await link.syncAgain({ transactions: [] });
  await backend.advanceClock(1000);

  expect(await loadDeliveries(backend, user)).toMatchObject([
    { state: "dropped", reason: "obsolete" },
  ]);
});

test.each(["ios", "android"])("a timed sync days later still reaches %s", async (platform) => {
  const { device, link } = await createAlertUser(backend, { platform });
  link.bank.update({ transactions: createRows(1) });

  await backend.advanceClock(3 * 86_400);

  expect(device.listPushes()).toHaveLength(1);
});
