import { createDemoControls } from "@tsuzuri/dev-backend/demo/controls";
import { seedDemoData } from "@tsuzuri/dev-backend/demo/seed";
import type { SignedIn } from "@tsuzuri/shared";
import { startTestBackend, TEST_START_TIME, type TestBackend } from "../../support/backend";
import { createApiClient } from "../../support/users";
import { test as base } from "./fixtures";

/** `backend` holds the demo data. It is not the pooled backend, because offers reach every user. */
export const test = base.extend<object, { demoBackend: TestBackend }>({
  demoBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const backend = await startTestBackend({ startTime: TEST_START_TIME });
      backend.controls.use(createDemoControls(backend));
      await seedDemoData(backend);
      await use(backend);
      await backend.stop();
    },
    { scope: "worker" },
  ],

  backend: ({ demoBackend }, use) => use(demoBackend),
});

export async function createDemoSession(backend: TestBackend, householdId: string) {
  const path = `/demo/households/${householdId}/sessions`;
  const { token, user } = await backend.sendControl<SignedIn>("POST", path);
  return { id: user.id, token, api: createApiClient(backend, token) };
}
