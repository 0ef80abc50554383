import { createBankLogin, type BankLoginOptions } from "@test/bank";
import { startBankStandIn } from "@tsuzuri/dev-backend/stand-ins/bank/index";
import { createDevSiteProfiles } from "@tsuzuri/dev-backend/stand-ins/bank/profiles/index";
import { createLoopbackTlsIdentity } from "@tsuzuri/dev-backend/stand-ins/stand-in";
import { transientStateStore } from "@tsuzuri/dev-backend/state-store";
import { afterAll } from "vitest";
import type { FetchRequest, FetchResult } from "../connector";
import type { ConnectorLimits } from "../limits";
import { createSiteConnector, type SiteConnectorOptions } from "../site-connector";

export const TODAY = "2027-01-07";

export type FetchOverrides = Partial<FetchRequest> & { limits?: Partial<ConnectorLimits> };

/** Runs one fetch on a connector of its own. */
export async function runFetch(
  options: SiteConnectorOptions,
  request: Pick<FetchRequest, "institution" | "login"> & FetchOverrides,
) {
  const connector = createSiteConnector({ ...options, limits: request.limits });
  try {
    return await connector.fetchStatements({
      today: TODAY,
      beforePasswordSent: async () => {},
      ...request,
    });
  } finally {
    await connector.stop();
  }
}

export function getSubAccounts(result: FetchResult) {
  if (result.outcome !== "ok") throw new Error(`Expected ok, got ${JSON.stringify(result)}`);
  return result.subAccounts;
}

/** Starts the stand-in bank for the calling test file. No database is involved. */
export async function startStandInBank(defaultInstitution: FetchRequest["institution"]) {
  const tls = await createLoopbackTlsIdentity();
  const clock = { now: () => new Date(`${TODAY}T03:00:00Z`) };
  const bank = await startBankStandIn({ clock, state: transientStateStore, tls });
  afterAll(() => bank.stop());
  const options = { profiles: createDevSiteProfiles(bank.origins), certificateAuthority: tls.cert };

  function createLogin(loginOptions?: BankLoginOptions, institution = defaultInstitution) {
    const login = createBankLogin({ standIns: { bank } }, loginOptions);
    const fetchResult = (overrides?: FetchOverrides) =>
      runFetch(options, { institution, login: login.credentials, ...overrides });
    const fetchSubAccounts = async (overrides?: FetchOverrides) =>
      getSubAccounts(await fetchResult(overrides));
    const fetchStatement = async (overrides?: FetchOverrides) =>
      (await fetchSubAccounts(overrides))[0].statement;
    return { ...login, fetchResult, fetchSubAccounts, fetchStatement };
  }
  return { ...options, bank, createLogin };
}
