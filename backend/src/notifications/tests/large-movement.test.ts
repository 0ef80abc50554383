import { linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import {
  createAlertUser,
  createRowPoster,
  listAlertMail,
  loadDeliveries,
} from "@test/notifications";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { afterEach, expect, test } from "vitest";

const backend = await startFileBackend();
const HOLD = { id: "hold", date: "2027-01-07", description: "HOTEL", pending: true };

const setMailFailure = (responseCode) =>
  backend.sendControl("PUT", "/mail/failure", { responseCode });
afterEach(() => setMailFailure(null));

test.each([
  [-150_000, 1],
  [-100_000, 1],
  [100_000, 1],
  [-99_999, 0],
])(
  "a movement of %i against a threshold of 100,000 sends %i e-mails",
  async (amount, mailCount) => {
    const { user, syncNewRows } = await createAlertUser(backend);

    await syncNewRows({ amount });

    expect(listAlertMail(backend, user)).toHaveLength(mailCount);
  },
);

test("the e-mail is sent with push off and the account muted", async () => {
  const { user, device, link, syncNewRows } = await createAlertUser(backend);
  await user.api.updateAlertSettings({ body: { newTxPush: false, mutedAccountIds: [link.id] } });

  await syncNewRows({ amount: -150_000 });

  expect(listAlertMail(backend, user)).toHaveLength(1);
  expect(device.listPushes()).toEqual([]);
});

test("each large row of a summarised sync gets its own e-mail", async () => {
  const { user, syncNewRows } = await createAlertUser(backend);
  const smallRows = Array.from({ length: 25 }, (_, index) => ({ amount: -100 - index }));

  await syncNewRows(...smallRows, { amount: -150_000 }, { amount: 250_000 });

  expect(listAlertMail(backend, user)).toHaveLength(2);
});

test("an unconfirmed address gets no e-mail about money", async () => {
  const user = await signUpUser(backend);
  await setSubscription(backend, user);
  await user.api.updateAlertSettings({ body: { largeMoveThreshold: 100_000 } });
  const syncNewRows = createRowPoster(backend, await linkAccount(backend, user));

  await syncNewRows({ amount: -150_000 });

  expect(listAlertMail(backend, user)).toEqual([]);
});

test("a pending row that settles above the threshold gets its e-mail then", async () => {
  const { user, link } = await createAlertUser(backend);
  await link.syncAgain({ transactions: [{ ...HOLD, amount: -95_000 }] });
  expect(listAlertMail(backend, user)).toEqual([]);

  await link.syncAgain({ transactions: [{ ...HOLD, amount: -104_000, pending: false }] });

  expect(listAlertMail(backend, user)).toMatchObject([
    { text: expect.stringContaining("104,000") },
  ]);
});

test("a large pending row gets no second e-mail when it settles", async () => {
  const { user, link } = await createAlertUser(backend);

  await link.syncAgain({ transactions: [{ ...HOLD, amount: -150_000 }] });
  await link.syncAgain({ transactions: [{ ...HOLD, amount: -151_000, pending: false }] });

  expect(listAlertMail(backend, user)).toHaveLength(1);
});

test("a temporary refusal is retried, with the notice's id as Message-ID", async () => {
  const { user, syncNewRows } = await createAlertUser(backend, { settings: { newTxPush: false } });
  await setMailFailure(451);
  await syncNewRows({ amount: -150_000 });
  expect(listAlertMail(backend, user)).toEqual([]);

  await setMailFailure(null);
  await backend.advanceClock(60);

  const [{ noticeId }] = await loadDeliveries(backend, user);
  expect(listAlertMail(backend, user)).toMatchObject([
    { messageId: `<${noticeId}@tsuzuri.example>` },
  ]);
});

test("a permanent refusal is recorded and leaves the push alone", async () => {
  const { user, syncNewRows } = await createAlertUser(backend);
  await setMailFailure(550);

  await syncNewRows({ amount: -150_000 });

  expect(await loadDeliveries(backend, user)).toMatchObject([
    { channel: "apns", state: "sent" },
    { channel: "mail", state: "failed", reason: "EENVELOPE 550" },
  ]);
});
