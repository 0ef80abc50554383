import { devPartnerKey } from "@tsuzuri/dev-backend/dev-keys";
import { MIN_SYNC_INTERVAL_SECONDS, routes, type Routes } from "@tsuzuri/shared";
import type { TestBackend } from "../../support/backend";
import { createFullHousehold, type Household } from "../../support/household";
import { publishOffer } from "../../support/offers";
import { createTestEmail, readLatestCode, signUpUser } from "../../support/users";
import { createSampleInputs } from "./sample-inputs";
import type { RawRequest } from "./send-request";

type Precondition = (backend: TestBackend, household: Household) => Promise<RawRequest | void>;

async function signUpUnconfirmedUser(backend: TestBackend) {
  const { token, email } = await signUpUser(backend);
  return { token, body: { code: await readLatestCode(backend, email) } };
}

/** Sets up the state that a route needs to succeed. The result overrides parts of its request. */
const PRECONDITIONS: Partial<Record<keyof Routes, Precondition>> = {
  confirmEmail: signUpUnconfirmedUser,
  resendConfirmationCode: signUpUnconfirmedUser,
  async completeSignIn(backend, { user: { api, email, password } }) {
    const challenge = await api.signIn({ body: { email, password } });
    return { body: { ...challenge, code: await readLatestCode(backend, email) } };
  },
  async completePasswordReset(backend, { user: { api, email } }) {
    const { challengeId } = await api.requestPasswordReset({ body: { email } });
    return { body: { challengeId, code: await readLatestCode(backend, email) } };
  },
  async completeEmailChange(backend, { user: { api, password } }) {
    const email = createTestEmail();
    await api.requestEmailChange({ body: { email, password } });
    return { body: { code: await readLatestCode(backend, email) } };
  },
  syncAccount: (backend) => backend.advanceClock(MIN_SYNC_INTERVAL_SECONDS),
  async retryAccount(backend, { link }) {
    await link.syncAgain({ state: "needs_otp" });
    await backend.advanceClock(MIN_SYNC_INTERVAL_SECONDS);
  },
  receiveAppStoreNotification: ({ standIns }, { ids }) =>
    standIns.stores.createNotification("app_store", ids.purchaseId),
  receivePlayNotification: ({ standIns }, { ids }) =>
    standIns.stores.createNotification("play", ids.purchaseId),
  async deleteOffer(backend) {
    await publishOffer(backend, "savings");
  },
};

/** Returns a function that builds a request with which route `name` succeeds for `household`. */
export async function prepareRequest(
  backend: TestBackend,
  name: keyof Routes,
  household: Household,
) {
  const overrides = (await PRECONDITIONS[name]?.(backend, household)) ?? {};
  const tokens = { public: undefined, user: household.user.token, partner: devPartnerKey };
  return () => {
    const input = createSampleInputs(backend, household)[name] ?? {};
    const body = overrides.body ? { ...input.body, ...overrides.body } : input.body;
    return { token: tokens[routes[name].access], ...input, ...overrides, body };
  };
}

/** Like prepareRequest, but a route that writes gets a household of its own. */
export async function prepareValidRequest(
  backend: TestBackend,
  name: keyof Routes,
  sharedHousehold: Household,
) {
  const isReadOnly = routes[name].method === "get";
  const household = isReadOnly ? sharedHousehold : await createFullHousehold(backend);
  return prepareRequest(backend, name, household);
}
