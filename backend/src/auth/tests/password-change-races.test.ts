import { startFileBackend } from "@test/file-backend";
import { lockTable } from "@test/table-lock";
import {
  confirmEmail,
  createApiClient,
  createTestEmail,
  readLatestCode,
  signUpUser,
} from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";
import { changePassword } from "./credential-changes";

const backend = await startFileBackend();
const api = createApiClient(backend);

let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const signIn = () => api.signIn({ body: { email: user.email, password: user.password } });

/** Commits a password change after `sendRequest` has verified its secret. Returns its error code. */
async function raceWithPasswordChange(sendRequest) {
  const lock = await lockTable(backend, "sessions");
  const passwordChange = changePassword(user);
  await lock.waitForBlockedWrites(1);
  const errorCode = sendRequest().then(
    () => null,
    (error) => error.code,
  );
  await lock.waitForBlockedWrites(2);
  await lock.release();
  await passwordChange;
  return errorCode;
}

describe("a password change that commits first", () => {
  test("stops a sign-in with the old password from starting a session", async () => {
    expect(await raceWithPasswordChange(signIn)).toBe("credentials_changed");
  });

  test("stops a sign-in with the old password from getting a code", async () => {
    await confirmEmail(backend, user);
    expect(await raceWithPasswordChange(signIn)).toBe("credentials_changed");
  });

  test("voids a sign-in code that is being redeemed", async () => {
    await confirmEmail(backend, user);
    const { challengeId } = await signIn();
    const body = { challengeId, code: await readLatestCode(backend, user.email) };
    expect(await raceWithPasswordChange(() => api.completeSignIn({ body }))).toBe("invalid_code");
  });

  test("voids an address change that is being completed", async () => {
    const email = createTestEmail();
    await user.api.requestEmailChange({ body: { email, password: user.password } });
    const body = { code: await readLatestCode(backend, email) };
    const errorCode = await raceWithPasswordChange(() => user.api.completeEmailChange({ body }));
    expect(errorCode).toBe("invalid_code");
  });

  test("is not overwritten by a second change with the old password", async () => {
    const errorCode = await raceWithPasswordChange(() =>
      changePassword(user, "maple-tide-lantern-9"),
    );
    expect(errorCode).toBe("credentials_changed");
  });
});
