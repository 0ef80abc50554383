import { createClient } from "@tsuzuri/api-client";
import { randomUUID } from "node:crypto";
import type { TestBackend } from "./backend";

export const TEST_PASSWORD = "ledger-heron-plum-42";
export const ALL_CONSENTS = { terms: true, privacy: true, bankSharing: true };

export function createTestEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

export function createApiClient(backend: Pick<TestBackend, "apiUrl">, token: string | null = null) {
  return createClient({ baseUrl: backend.apiUrl, getToken: () => token });
}

/** Signs up a free user whose address is not confirmed. */
export async function signUpUser(
  backend: Pick<TestBackend, "apiUrl">,
  options: { language?: "ja" | "en" } = {},
) {
  const email = createTestEmail();
  const { token, user } = await createApiClient(backend).signUp({
    body: { email, password: TEST_PASSWORD, consents: ALL_CONSENTS, ...options },
  });
  return {
    id: user.id,
    email,
    password: TEST_PASSWORD,
    token,
    api: createApiClient(backend, token),
  };
}
export type TestUser = Awaited<ReturnType<typeof signUpUser>>;

/** Waits for queued mail, then returns what `email` has received, oldest first. */
export async function readMail(backend: TestBackend, email: string) {
  await backend.advanceClock(0);
  return backend.standIns.smtp.inbox.filter((mail) => mail.to === email);
}

export async function readLatestCode(backend: TestBackend, email: string): Promise<string> {
  const messages = await readMail(backend, email);
  const code = messages.flatMap((mail) => mail.text.match(/\b\d{6}\b/) ?? []).at(-1);
  if (!code) throw new Error(`No mail to ${email} holds a code.`);
  return code;
}

export async function confirmEmail(backend: TestBackend, user: TestUser): Promise<void> {
  await user.api.confirmEmail({ body: { code: await readLatestCode(backend, user.email) } });
}
