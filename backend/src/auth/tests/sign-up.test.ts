import { startFileBackend } from "@test/file-backend";
import {
  ALL_CONSENTS,
  confirmEmail,
  createApiClient,
  createTestEmail,
  readMail,
  signUpUser,
  TEST_PASSWORD,
} from "@test/users";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { sessions, users } from "../tables";

const backend = await startFileBackend();
const api = createApiClient(backend);

function signUpWith(overrides = {}) {
  return api.signUp({
    body: {
      email: createTestEmail(),
      password: TEST_PASSWORD,
      consents: ALL_CONSENTS,
      ...overrides,
    },
  });
}

test("sign-up starts a session on the free plan", async () => {
  const user = await signUpUser(backend);
  expect(await user.api.getMe()).toMatchObject({
    id: user.id,
    plan: "free",
    emailConfirmed: false,
  });
});

test.each(["terms", "privacy", "bankSharing"])("sign-up requires the %s consent", async (name) => {
  await expect(signUpWith({ consents: { ...ALL_CONSENTS, [name]: false } })).rejects.toMatchObject({
    status: 400,
    details: { field: `consents.${name}` },
  });
});

test("an address is one address in any letter case or character width", async () => {
  await signUpWith({ email: "hanako@example.com" });
  await expect(signUpWith({ email: " Ｈａｎａｋｏ＠Example.com " })).rejects.toMatchObject({
    status: 409,
    code: "email_taken",
  });
});

test.each(["Password123", "12345678", "ｑｗｅｒｔｙｕｉｏｐ", "xyxyxyxyxy"])(
  "sign-up refuses the guessable password %s",
  async (password) => {
    await expect(signUpWith({ password })).rejects.toMatchObject({ code: "password_too_common" });
  },
);

test("the password is stored as an argon2id hash", async () => {
  const { id } = await signUpUser(backend);
  const [user] = await backend.db.select().from(users).where(eq(users.id, id));
  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test("the session token is not stored", async () => {
  const { id, token } = await signUpUser(backend);
  const [session] = await backend.db.select().from(sessions).where(eq(sessions.userId, id));
  expect(JSON.stringify(session)).not.toContain(token);
});

test("the mailed code confirms the address", async () => {
  const user = await signUpUser(backend);
  await confirmEmail(backend, user);
  expect((await user.api.getMe()).emailConfirmed).toBe(true);
});

test.each([
  ["ja", "確認コード"],
  ["en", "Confirm your address"],
] as const)("the confirmation mail is written in %s", async (language, subject) => {
  const user = await signUpUser(backend, { language });
  const [mail] = await readMail(backend, user.email);
  expect(mail.subject).toContain(subject);
});

test("a code that SMTP deferred is mailed once SMTP recovers", async () => {
  await backend.sendControl("PUT", "/mail/failure", { responseCode: 450 });
  const user = await signUpUser(backend);
  expect(await readMail(backend, user.email)).toHaveLength(0);

  await backend.sendControl("PUT", "/mail/failure", { responseCode: null });
  await backend.advanceClock(31);
  expect(await readMail(backend, user.email)).toHaveLength(1);
});
