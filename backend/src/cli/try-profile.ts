/**
 * `npm run profile:try -- FILE`: logs in once with a login typed at the prompt and prints what the
 * connector read. It stores nothing, and exits with 0 only if every step worked, logout included.
 */
import {
  bankLoginSchema,
  formatYen,
  matchesLoginIdFormat,
  toLedgerDate,
  type BankLogin,
  type LoginIdField,
} from "@tsuzuri/shared";
import { createInterface } from "node:readline";
import { systemClock } from "../common/clock";
import { runProcess } from "../common/process";
import { SettingsError } from "../common/settings";
import type { FetchedSubAccount } from "../connectors/connector";
import { indexSiteProfiles, readSiteProfile } from "../connectors/profiles/loading";
import type { SiteProfile } from "../connectors/profiles/site-profile";
import { createSiteConnector } from "../connectors/site-connector";
import { loadBuiltInInstitutions } from "../institutions/catalog";

const PRINTED_ROW_COUNT = 5;

function findInstitution({ institutionIds }: SiteProfile) {
  const institutions = loadBuiltInInstitutions().filter(({ id }) => institutionIds.includes(id));
  const unknownIds = institutionIds.filter((id) => !institutions.some((known) => known.id === id));
  const [institution] = institutions;
  if (!institution || unknownIds.length > 0) {
    throw new SettingsError(`institutionIds not in the catalogue: ${unknownIds.join(", ")}`);
  }
  return institution;
}

async function promptForLogin(loginIdField: LoginIdField): Promise<BankLogin> {
  // In terminal mode readline does the echoing, and without an output stream it echoes nothing.
  const reader = createInterface({ input: process.stdin, terminal: true, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();
  async function readLine(label: string): Promise<unknown> {
    process.stderr.write(`${label} (hidden): `);
    const line = await lines.next();
    process.stderr.write("\n");
    if (line.done) throw new SettingsError("Cancelled. Nothing was sent.");
    return line.value;
  }
  const result = bankLoginSchema.safeParse({
    loginId: await readLine(loginIdField.label.en),
    password: await readLine("Password"),
  });
  reader.close();

  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new SettingsError(problems.join("\n"));
  }
  if (!matchesLoginIdFormat(result.data.loginId, loginIdField)) {
    throw new SettingsError("The ID does not match loginIdField.format. Nothing was sent.");
  }
  return result.data;
}

function printSubAccount({ key, name, kind, statement }: FetchedSubAccount): void {
  const { rows, period, balances } = statement;
  const balance = balances.at(-1);
  console.log(`\n${name} (${kind}, key ${key})`);
  console.log(`Balance: ${balance ? formatYen(balance.amount) : "unknown"}`);
  console.log(`Rows: ${rows.length}${period ? `, from ${period.from} to ${period.to}` : ""}`);
  if (rows.length > 0) console.table(rows.slice(-PRINTED_ROW_COUNT));
}

await runProcess(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) {
    throw new SettingsError("Usage: npm run profile:try -- FILE");
  }
  const profile = readSiteProfile(filePath);
  const institution = findInstitution(profile);
  console.log(`The profile is valid. It can send the login to ${profile.origins.join(", ")}.`);
  console.log("The password is sent once. A wrong one counts towards the institution's lock-out.");

  const problems: string[] = [];
  const connector = createSiteConnector({
    profiles: indexSiteProfiles([profile]),
    reportProblem: (problem) => problems.push(problem),
  });
  const result = await connector.fetchStatements({
    institution,
    login: await promptForLogin(profile.loginIdField),
    today: toLedgerDate(systemClock.now()),
    beforePasswordSent() {
      console.log("Sending the password.");
      return Promise.resolve();
    },
  });

  if (result.outcome === "ok") result.subAccounts.forEach(printSubAccount);
  const reason = result.outcome === "needs_action" ? ` (${result.reason})` : "";
  console.log(`\nOutcome: ${result.outcome}${reason}`);
  for (const problem of problems) console.error(`Problem: ${problem}`);
  process.exit(problems.length === 0 ? 0 : 1);
});
