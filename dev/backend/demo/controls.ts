import { startSession } from "@tsuzuri/backend/auth/sessions";
import { loadUser } from "@tsuzuri/backend/auth/users";
import { loadEntitlements } from "@tsuzuri/backend/subscriptions/entitlements";
import { Router } from "express";
import type { DevBackend } from "../dev-backend";
import { TRIAL_LOGINS } from "./bank-logins";
import { DEMO_BANK_PASSWORD, DEMO_HOUSEHOLDS, DEMO_PASSWORD } from "./household";
import { deleteAllOffers, publishSampleOffers } from "./offers";
import { ensureHousehold } from "./seed";

/** The routes behind the dev panel's demo sections. */
export function createDemoControls(backend: DevBackend): Router {
  const controls = Router();
  controls.get("/demo", (_request, response) => {
    response.json({
      households: DEMO_HOUSEHOLDS,
      password: DEMO_PASSWORD,
      trialLogins: TRIAL_LOGINS,
      bankPassword: DEMO_BANK_PASSWORD,
    });
  });
  controls.put("/demo/offers", async (_request, response) => {
    await publishSampleOffers(backend);
    response.json({});
  });
  controls.delete("/demo/offers", async (_request, response) => {
    await deleteAllOffers(backend);
    response.json({});
  });
  for (const household of DEMO_HOUSEHOLDS) {
    controls.post(`/demo/households/${household.id}/sessions`, async (_request, response) => {
      const user = await loadUser(backend.db, await ensureHousehold(backend, household));
      response.json(await startSession({ ...backend, loadEntitlements }, user, "Web browser"));
    });
  }
  return controls;
}
