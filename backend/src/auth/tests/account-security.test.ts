import { startFileBackend } from "@test/file-backend";
import {
  confirmEmail,
  createApiClient,
  createTestEmail,
  readLatestCode,
  readMail,
  signUpUser,
} from "@test/users";
import { secondsInDay } from "date-fns/constants";
import { describe, expect, test } from "vitest";
import { changeEmail, changePassword, NEW_PASSWORD } from "./credential-changes";

const backend = await startFileBackend();
const api = createApiClient(backend);

async function signInSecondDevice({ email, password }) {
  const { token } = await api.signIn({ body: { email, password, deviceName: "Pixel" } });
  return createApiClient(backend, token);
}

async function expectSignedOut(client) {
  await expect(client.getMe()).rejects.toMatchObject({ status: 401 });
}

describe("sessions", () => {
  test("signing out revokes the token", async () => {
    const user = await signUpUser(backend);
    await user.api.signOut();
    await expectSignedOut(user.api);
  });

  test("a session expires 180 days after its last use", async () => {
    const user = await signUpUser(backend);
    await backend.advanceClock(180 * secondsInDay + 1);
    await expectSignedOut(user.api);
  });

  test("use extends a session", async () => {
    const user = await signUpUser(backend);
    await backend.advanceClock(179 * secondsInDay);
    await user.api.getMe();
    await backend.advanceClock(179 * secondsInDay);
    expect((await user.api.getMe()).id).toBe(user.id);
  });

  test("signing other devices out keeps the current session", async () => {
    const user = await signUpUser(backend);
    const secondDevice = await signInSecondDevice(user);
    await user.api.endOtherSessions();
    await expectSignedOut(secondDevice);
    expect((await user.api.listSessions()).items).toMatchObject([{ isCurrent: true }]);
  });

  test("one listed device can be signed out", async () => {
    const user = await signUpUser(backend);
    const secondDevice = await signInSecondDevice(user);
    const { items } = await user.api.listSessions();
    const { id } = items.find((session) => session.deviceName === "Pixel");
    await user.api.endSession({ params: { id } });
    await expectSignedOut(secondDevice);
  });
});

describe("password change", () => {
  test("ends the other sessions", async () => {
    const user = await signUpUser(backend);
    const secondDevice = await signInSecondDevice(user);
    await changePassword(user);
    await expectSignedOut(secondDevice);
  });

  test("answers 403 to a wrong current password", async () => {
    const user = await signUpUser(backend);
    await expect(
      user.api.changePassword({ body: { currentPassword: "wrong", newPassword: NEW_PASSWORD } }),
    ).rejects.toMatchObject({ status: 403, code: "wrong_password" });
  });
});

describe("password reset", () => {
  async function resetPassword() {
    const user = await signUpUser(backend);
    await confirmEmail(backend, user);
    const { challengeId } = await api.requestPasswordReset({ body: { email: user.email } });
    const code = await readLatestCode(backend, user.email);
    await api.completePasswordReset({ body: { challengeId, code, newPassword: NEW_PASSWORD } });
    return user;
  }

  test("replaces the password", async () => {
    const { email, password } = await resetPassword();
    await expect(api.signIn({ body: { email, password } })).rejects.toMatchObject({ status: 401 });
    expect(await api.signIn({ body: { email, password: NEW_PASSWORD } })).toHaveProperty(
      "challengeId",
    );
  });

  test("ends the existing sessions", async () => {
    await expectSignedOut((await resetPassword()).api);
  });

  test("answers an unknown address with a challenge id and mails nothing", async () => {
    const email = createTestEmail();
    expect(await api.requestPasswordReset({ body: { email } })).toHaveProperty("challengeId");
    expect(await readMail(backend, email)).toEqual([]);
  });

  test("mails no reset code to an unconfirmed address", async () => {
    const { email } = await signUpUser(backend, { language: "en" });
    await api.requestPasswordReset({ body: { email } });
    expect(await readMail(backend, email)).toMatchObject([
      { subject: "Confirm your address for Tsuzuri" },
    ]);
  });
});

describe("address change", () => {
  test("takes the code that was mailed to the new address", async () => {
    const email = createTestEmail();
    expect(await changeEmail(backend, await signUpUser(backend), email)).toMatchObject({
      email,
      emailConfirmed: true,
    });
  });

  test("voids a code that was mailed to the old address", async () => {
    const user = await signUpUser(backend);
    const code = await readLatestCode(backend, user.email);
    await changeEmail(backend, user, createTestEmail());
    await expect(user.api.confirmEmail({ body: { code } })).rejects.toMatchObject({
      code: "invalid_code",
    });
  });

  test("refuses an address that another user has", async () => {
    const otherUser = await signUpUser(backend);
    await confirmEmail(backend, otherUser);
    await expect(
      changeEmail(backend, await signUpUser(backend), otherUser.email),
    ).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe("account deletion", () => {
  test("requires the password", async () => {
    const user = await signUpUser(backend);
    await expect(user.api.deleteMe({ body: { password: "wrong" } })).rejects.toMatchObject({
      status: 403,
    });
  });

  test("ends every session at once", async () => {
    const user = await signUpUser(backend);
    const secondDevice = await signInSecondDevice(user);
    await user.api.deleteMe({ body: { password: user.password } });
    await expectSignedOut(secondDevice);
  });
});
