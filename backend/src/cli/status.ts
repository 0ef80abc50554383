/**
 * `npm run status [-- --json]`: prints queue lag, sync failures by institution and undelivered
 * notices. It changes nothing, and exits with 2 if something needs the operator.
 */
import { systemClock } from "../common/clock";
import { runDatabaseCommand } from "../common/command";
import { SettingsError } from "../common/settings";
import { listProblems, loadServiceStatus, STATUS_WINDOW_HOURS } from "../service/status";

const PROBLEM_EXIT_CODE = 2;

function printTable(title: string, rows: object[]): void {
  console.log(rows.length === 0 ? `${title}: none` : `${title}:`);
  if (rows.length > 0) console.table(rows);
}

await runDatabaseCommand(async (db) => {
  const options = process.argv.slice(2);
  if (options.some((option) => option !== "--json")) {
    throw new SettingsError("Usage: status [--json]");
  }
  const status = await loadServiceStatus({ db, clock: systemClock });
  const problems = listProblems(status);

  if (options.includes("--json")) {
    console.log(JSON.stringify({ ...status, problems }));
  } else {
    printTable("Jobs", status.jobs);
    printTable("Due syncs", status.dueSyncs);
    printTable(`Sync failures in ${STATUS_WINDOW_HOURS} hours`, status.syncFailures);
    printTable("Undelivered notices", status.undeliveredNotices);
    console.log(problems.length === 0 ? "Problems: none" : `Problems:\n${problems.join("\n")}`);
  }
  return problems.length === 0 ? 0 : PROBLEM_EXIT_CODE;
});
