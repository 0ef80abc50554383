import { startFileBackend } from "@test/file-backend";
import { setSubscription } from "@test/premium";
import { confirmEmail, readMail, signUpUser } from "@test/users";
import { MAX_FEEDBACK_LENGTH } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { enqueueJobs } from "../../common/jobs";
import { MAIL_FEEDBACK_JOB } from "../feedback";
import { feedbackMessages } from "../tables";

const backend = await startFileBackend();

function sendFeedback(user, fields = {}) {
  return user.api.sendFeedback({ body: { kind: "bug", text: "グラフが出ません", ...fields } });
}

async function readSupportMail(user) {
  return (await readMail(backend, backend.endpoints.supportEmail)).filter(({ text }) =>
    text.includes(user.id),
  );
}

test("a message is stored", async () => {
  const user = await signUpUser(backend);

  const { id } = await sendFeedback(user);

  const records = await backend.db
    .select()
    .from(feedbackMessages)
    .where(eq(feedbackMessages.id, id));
  expect(records).toMatchObject([{ userId: user.id, kind: "bug", text: "グラフが出ません" }]);
});

test("support receives the text as typed, as plain text", async () => {
  const user = await signUpUser(backend);
  const text = "<b>太字</b>\nSubject: second line";

  await sendFeedback(user, { text });

  expect(await readSupportMail(user)).toMatchObject([
    {
      subject: expect.stringContaining("Bug"),
      text: expect.stringContaining(text),
      html: undefined,
    },
  ]);
});

test("a premium user's message is marked as priority", async () => {
  const user = await signUpUser(backend);
  await setSubscription(backend, user);

  await sendFeedback(user);

  expect(await readSupportMail(user)).toMatchObject([
    { priority: "high", subject: expect.stringContaining("Priority") },
  ]);
});

test("a free user cannot mark a message as priority", async () => {
  const user = await signUpUser(backend);

  await sendFeedback(user, { text: "[優先 / Priority]", isPriority: true });

  expect(await readSupportMail(user)).toMatchObject([
    { priority: undefined, subject: expect.not.stringContaining("Priority") },
  ]);
});

test("Reply-To is set only once the address is confirmed", async () => {
  const user = await signUpUser(backend);
  await sendFeedback(user);

  await confirmEmail(backend, user);
  await sendFeedback(user);

  expect((await readSupportMail(user)).map(({ replyTo }) => replyTo)).toEqual([
    undefined,
    user.email,
  ]);
});

test.each([451, 550])("mail refused with %i is sent once after recovery", async (responseCode) => {
  const user = await signUpUser(backend);
  await backend.sendControl("PUT", "/mail/failure", { responseCode });
  await sendFeedback(user);
  expect(await readSupportMail(user)).toHaveLength(0);

  await backend.sendControl("PUT", "/mail/failure", { responseCode: null });
  await backend.advanceClock(3600);
  await backend.advanceClock(3600);

  expect(await readSupportMail(user)).toHaveLength(1);
});

test("a repeated job sends no second mail", async () => {
  const user = await signUpUser(backend);
  const { id } = await sendFeedback(user);
  await backend.advanceClock(0);

  await enqueueJobs(backend.db, MAIL_FEEDBACK_JOB, [{ feedbackId: id }]);

  expect(await readSupportMail(user)).toHaveLength(1);
});

test.each([
  ["an unknown kind", { kind: "complaint" }],
  ["blank text", { text: " \u3000\n" }],
  ["text over the limit", { text: "あ".repeat(MAX_FEEDBACK_LENGTH + 1) }],
  ["a NUL character", { text: "a\0b" }],
])("%s is refused", async (_description, fields) => {
  const user = await signUpUser(backend);

  await expect(sendFeedback(user, fields)).rejects.toMatchObject({ status: 400 });
});

test("the 31st message in an hour is refused", async () => {
  const user = await signUpUser(backend);
  for (let count = 0; count < 30; count++) await sendFeedback(user);

  await expect(sendFeedback(user)).rejects.toMatchObject({ status: 429 });
});
