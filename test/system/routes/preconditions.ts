import { createFullHousehold } from "@test/household";
import { publishOffer } from "@test/offers";
import { createTestEmail, readLatestCode, signUpUser } from "@test/users";
import { devPartnerKey } from "@tsuzuri/dev-backend/dev-keys";
import { MIN_SYNC_INTERVAL_SECONDS, routes } from "@tsuzuri/shared";
import { createSampleInputs } from "./sample-inputs";

async function signUpUnconfirmedUser(backend) {
  const { token, email } = await signUpUser(backend);
  return { token, body: { code: await readLatestCode(backend, email) } };
}

/** Sets up the state that a route needs to succeed. The result overrides parts of its request. */
const PRECONDITIONS = {
  confirmEmail: signUpUnconfirmedUser,
  resendConfirmationCode: signUpUnconfirmedUser,
  async completeSignIn(backend, { user: { api, email, password } }) {
    const { challengeId } = await api.signIn({ body: { email, password } });
    return { body: { challengeId, code: await readLatestCode(backend, email) } };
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

/**
 * Returns a function that builds a request with which route `name` succeeds. A route that writes
 * gets a household of its own instead of `sharedHousehold`.
 */
export async function prepareValidRequest(backend, name, sharedHousehold) {
  const isReadOnly = routes[name].method === "get";
  const household = isReadOnly ? sharedHousehold : await createFullHousehold(backend);
  const overrides = (await PRECONDITIONS[name]?.(backend, household)) ?? {};
  const tokens = { user: household.user.token, partner: devPartnerKey };
  return () => {
    const input = createSampleInputs(backend, household)[name] ?? {};
    const body = overrides.body ? { ...input.body, ...overrides.body } : input.body;
    return { token: tokens[routes[name].access], ...input, ...overrides, body };
  };
}
