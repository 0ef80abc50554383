import { startFileBackend } from "@test/file-backend";
import {
  confirmEmail,
  createApiClient,
  createTestEmail,
  readLatestCode,
  readMail,
  signUpUser,
} from "@test/users";
import { expect, test } from "vitest";
import { changeEmail, changePassword, NEW_PASSWORD } from "./credential-changes";

const PASSWORD_ALERT = { subject: "Your Tsuzuri password was changed" };

const backend = await startFileBackend();

async function signUpConfirmedUser(language = "en") {
  const user = await signUpUser(backend, { language });
  await confirmEmail(backend, user);
  return user;
}

async function readAlerts(email) {
  return (await readMail(backend, email)).filter((mail) => mail.replyTo);
}

test("a password change is reported to the confirmed address", async () => {
  const user = await signUpConfirmedUser();
  await changePassword(user);
  expect(await readAlerts(user.email)).toMatchObject([PASSWORD_ALERT]);
});

test("a password reset is reported to the confirmed address", async () => {
  const { email } = await signUpConfirmedUser();
  const api = createApiClient(backend);
  const { challengeId } = await api.requestPasswordReset({ body: { email } });
  const code = await readLatestCode(backend, email);
  await api.completePasswordReset({ body: { challengeId, code, newPassword: NEW_PASSWORD } });
  expect(await readAlerts(email)).toMatchObject([PASSWORD_ALERT]);
});

test("an address change is reported to the previous address, in the user's language", async () => {
  const user = await signUpConfirmedUser("ja");
  await changeEmail(backend, user, createTestEmail());
  expect(await readAlerts(user.email)).toMatchObject([
    {
      subject: "【つづり】メールアドレスが変更されました",
      text: expect.stringContaining(backend.endpoints.supportEmail),
    },
  ]);
});

test("an unconfirmed address gets no alert", async () => {
  const user = await signUpUser(backend);
  await changeEmail(backend, user, createTestEmail());
  expect(await readAlerts(user.email)).toEqual([]);
});

test("an alert that SMTP deferred is mailed once, after SMTP recovers", async () => {
  const user = await signUpConfirmedUser();
  backend.standIns.smtp.setFailure({ responseCode: 451 });
  await changePassword(user);
  expect(await readAlerts(user.email)).toEqual([]);
  backend.standIns.smtp.setFailure({ responseCode: null });
  await backend.advanceClock(600);
  await backend.advanceClock(600);
  expect(await readAlerts(user.email)).toMatchObject([PASSWORD_ALERT]);
});
