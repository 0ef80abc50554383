import { startFileBackend } from "@test/file-backend";
import { createAlertUser, listAlertMail } from "@test/notifications";
import { expect, test } from "vitest";

const backend = await startFileBackend();

test.each([
  ["en", -1200, "New withdrawal"],
  ["en", 1200, "New deposit"],
  ["ja", -1200, "出金がありました"],
  ["ja", 1200, "入金がありました"],
])(
  "a push in %s for %i names only the direction and the account",
  async (language, amount, title) => {
    const { device, link, syncNewRows } = await createAlertUser(backend, { language });

    await syncNewRows({ amount });

    const { displayName } = await link.getAccount();
    expect(device.listPushes()).toMatchObject([{ title, body: displayName }]);
    expect(Object.keys(device.listPushes()[0].data)).toEqual([
      "noticeId",
      "accountId",
      "transactionId",
    ]);
  },
);

test("a push with details gives the amount, the merchant and the category", async () => {
  const settings = { showDetails: true };
  const { device, link, syncNewRows } = await createAlertUser(backend, { settings });

  await syncNewRows({ amount: -500_000, description: "マクドナルド" });

  const { displayName } = await link.getAccount();
  expect(device.listPushes()).toMatchObject([
    { title: "New withdrawal −¥500,000", body: `マクドナルド · Food\n${displayName}` },
  ]);
});

test("a long description is cut to fit the gateway's size limit", async () => {
  const options = { platform: "android", settings: { showDetails: true } };
  const { device, syncNewRows } = await createAlertUser(backend, options);

  await syncNewRows({ description: "店".repeat(400) });

  expect(device.listPushes()[0].body).toMatch(/^店{80}… · /);
});

test("an e-mail gives account, date, amount, description and the way to change it", async () => {
  const { user, link, syncNewRows } = await createAlertUser(backend);

  await syncNewRows({ date: "2027-01-05", amount: -150_000, description: "ヤチン" });

  const [mail] = listAlertMail(backend, user);
  const { displayName } = await link.getAccount();
  expect(mail.subject).toBe("Tsuzuri: a large withdrawal");
  for (const part of [
    displayName,
    "5 January 2027",
    "−¥150,000",
    "ヤチン",
    "change the threshold",
  ]) {
    expect(mail.text).toContain(part);
    expect(mail.html).toContain(part);
  }
});

test("an e-mail is in the user's language", async () => {
  const { user, syncNewRows } = await createAlertUser(backend, { language: "ja" });

  await syncNewRows({ date: "2027-01-05", amount: 300_000 });

  expect(listAlertMail(backend, user)).toMatchObject([
    { subject: "【つづり】大きな入金がありました", text: expect.stringContaining("2027年1月5日") },
  ]);
});

test("markup in a description stays text in an e-mail", async () => {
  const { user, syncNewRows } = await createAlertUser(backend);

  await syncNewRows({ amount: -150_000, description: "<b>A&W</b>" });

  expect(listAlertMail(backend, user)[0].html).toContain("&lt;b&gt;A&amp;W&lt;/b&gt;");
});
