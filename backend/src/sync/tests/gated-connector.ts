import { onTestFinished } from "vitest";
import { COFFEE } from "./fixtures";

export const SESSION_LIMIT = 3;

const STATEMENT = {
  rows: [{ ...COFFEE, rawId: COFFEE.id, pending: false }],
  hasStableIds: true,
  period: { from: COFFEE.date, to: COFFEE.date },
  balances: [],
  omissions: [],
};
const SUCCESS = {
  outcome: "ok",
  subAccounts: [{ key: "main", name: "普通預金", kind: "deposit", statement: STATEMENT }],
};

/**
 * Starts `workerCount` workers whose fetches block at `stage` until `openGate` is called. The
 * password "wrong" is rejected and any other is accepted.
 */
export function startGatedWorkers(
  backend,
  { stage = "after_password", workerCount = 1, gatedInstitutionId = "bank-0005" } = {},
) {
  let openGate;
  const gate = new Promise((resolve) => (openGate = resolve));
  const state = { blockedCount: 0, sessionCount: 0, peakSessionCount: 0, sentPasswords: [] };

  async function waitAtGate(currentStage, { institution }) {
    if (currentStage !== stage || institution.id !== gatedInstitutionId) return;
    state.blockedCount += 1;
    await gate;
  }

  async function fetchStatements(request) {
    state.sessionCount += 1;
    state.peakSessionCount = Math.max(state.peakSessionCount, state.sessionCount);
    try {
      await waitAtGate("before_password", request);
      await request.beforePasswordSent();
      state.sentPasswords.push(request.login.password);
      await waitAtGate("after_password", request);
      return request.login.password === "wrong" ? { outcome: "auth_failed" } : SUCCESS;
    } finally {
      state.sessionCount -= 1;
    }
  }

  const connector = { fetchStatements, getSessionLimit: () => SESSION_LIMIT };
  for (let index = 0; index < workerCount; index++) backend.startWorker({ connector });
  // Registered last so that it runs first: a worker cannot stop while its fetch is blocked.
  onTestFinished(() => openGate());
  return { state, openGate };
}
