import { createClient } from "@tsuzuri/api-client";
import { findUserByEmail, updateUser } from "@tsuzuri/backend/auth/users";
import { toLedgerDate } from "@tsuzuri/shared";
import type { DevBackend } from "../dev-backend";
import { extendBankHistory, getHouseholdLoginId } from "./bank-logins";
import {
  DEMO_ACCOUNTS,
  DEMO_BANK_PASSWORD,
  DEMO_HOUSEHOLDS,
  DEMO_PASSWORD,
  type DemoHousehold,
} from "./household";
import { publishSampleOffers } from "./offers";
import { subscribeHousehold } from "./premium";
import { seedUserData } from "./user-data";

/** Registers the household and links its accounts through the API, as a user would. */
async function createHousehold(backend: DevBackend, household: DemoHousehold): Promise<string> {
  const baseUrl = backend.apiUrl;
  const { token, user } = await createClient({ baseUrl }).signUp({
    body: {
      email: household.email,
      password: DEMO_PASSWORD,
      consents: { terms: true, privacy: true, bankSharing: true },
    },
  });
  await updateUser(backend.db, user.id, { emailConfirmedAt: backend.clock.now() });

  const api = createClient({ baseUrl, getToken: () => token });
  await api.updateMe({
    body: { householdSize: 2, ageBand: "30s", incomeBand: "7m_10m", region: "kanto" },
  });
  if (household.isPremium) await subscribeHousehold(backend, api, user.id);
  for (const account of DEMO_ACCOUNTS) {
    await api.createAccount({
      body: {
        institutionId: account.institutionId,
        loginId: getHouseholdLoginId(household, account),
        password: DEMO_BANK_PASSWORD,
      },
    });
  }
  await backend.advanceClock(0);
  await seedUserData(api, toLedgerDate(backend.clock.now()));
  await api.signOut();
  return user.id;
}

/** Returns the household's user id, and creates the household first if it does not exist. */
export async function ensureHousehold(backend: DevBackend, household: DemoHousehold) {
  const user = await findUserByEmail(backend.db, household.email);
  return user?.id ?? createHousehold(backend, household);
}

export async function seedDemoData(backend: DevBackend): Promise<void> {
  extendBankHistory(backend);
  await publishSampleOffers(backend);
  for (const household of DEMO_HOUSEHOLDS) await ensureHousehold(backend, household);
}
