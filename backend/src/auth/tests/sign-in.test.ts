import { startFileBackend } from "@test/file-backend";
import {
  confirmEmail,
  createApiClient,
  createTestEmail,
  readLatestCode,
  signUpUser,
} from "@test/users";
import { startDevApi } from "@tsuzuri/dev-backend/dev-api";
import { expect, onTestFinished, test } from "vitest";

const backend = await startFileBackend();
const api = createApiClient(backend);

async function startCodeSignIn() {
  const user = await signUpUser(backend);
  await confirmEmail(backend, user);
  const { challengeId } = await api.signIn({
    body: { email: user.email, password: user.password },
  });
  return { user, answer: { challengeId, code: await readLatestCode(backend, user.email) } };
}

function failSignIn(email, client = api) {
  return client.signIn({ body: { email, password: "not-the-password" } }).catch((error) => error);
}

test("an unconfirmed address signs in with the password alone", async () => {
  const { id, email, password } = await signUpUser(backend);
  expect(await api.signIn({ body: { email, password } })).toMatchObject({ user: { id } });
});

test("a confirmed address signs in with the password and a mailed code", async () => {
  const { user, answer } = await startCodeSignIn();
  expect(await api.completeSignIn({ body: answer })).toMatchObject({ user: { id: user.id } });
});

test("a code works once, even for concurrent requests", async () => {
  const { answer } = await startCodeSignIn();
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => api.completeSignIn({ body: answer })),
  );
  expect(results.filter((result) => result.status === "fulfilled")).toHaveLength(1);
});

test("a code expires after ten minutes", async () => {
  const { answer } = await startCodeSignIn();
  await backend.advanceClock(601);
  await expect(api.completeSignIn({ body: answer })).rejects.toMatchObject({
    code: "invalid_code",
  });
});

test("the right code is refused after five wrong ones", async () => {
  const { answer } = await startCodeSignIn();
  const wrongCode = answer.code === "000000" ? "000001" : "000000";
  await Promise.allSettled(
    Array.from({ length: 5 }, () => api.completeSignIn({ body: { ...answer, code: wrongCode } })),
  );
  await expect(api.completeSignIn({ body: answer })).rejects.toMatchObject({
    code: "invalid_code",
  });
});

test("a sign-in code cannot reset the password", async () => {
  const { answer } = await startCodeSignIn();
  await expect(
    api.completePasswordReset({ body: { ...answer, newPassword: "another-long-phrase" } }),
  ).rejects.toMatchObject({ code: "invalid_code" });
});

test("a wrong password and an unknown address get the same answer", async () => {
  const user = await signUpUser(backend);
  const wrongPasswordError = await failSignIn(user.email);
  expect(wrongPasswordError.status).toBe(401);
  expect(await failSignIn(createTestEmail())).toEqual(wrongPasswordError);
});

test("ten wrong passwords block the address on every API instance", async () => {
  const secondApi = await startDevApi(backend, backend.endpoints, 0);
  onTestFinished(() => secondApi.stop());
  const { email } = await signUpUser(backend);
  for (let attempt = 0; attempt < 10; attempt += 1) await failSignIn(email);

  const secondClient = createApiClient({ apiUrl: `http://127.0.0.1:${secondApi.port}` });
  expect(await failSignIn(email, secondClient)).toMatchObject({ status: 429 });
});

test("the block ends after fifteen minutes", async () => {
  const { email, password } = await signUpUser(backend);
  for (let attempt = 0; attempt < 11; attempt += 1) await failSignIn(email);
  await backend.advanceClock(901);
  expect(await api.signIn({ body: { email, password } })).toHaveProperty("token");
});
