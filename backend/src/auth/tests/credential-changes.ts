import { readLatestCode } from "@test/users";

export const NEW_PASSWORD = "camellia-river-stone-7";

export function changePassword(user, newPassword = NEW_PASSWORD) {
  return user.api.changePassword({ body: { currentPassword: user.password, newPassword } });
}

export async function changeEmail(backend, user, email) {
  await user.api.requestEmailChange({ body: { email, password: user.password } });
  return user.api.completeEmailChange({ body: { code: await readLatestCode(backend, email) } });
}
