/** `npm run jobs:retry`: queues again every job that has used up its attempts. */
import { runDatabaseCommand } from "../common/command";
import { retryExhaustedJobs } from "../common/exhausted-jobs";

await runDatabaseCommand(async (db) => {
  console.log(`Jobs queued again: ${await retryExhaustedJobs(db)}.`);
  return 0;
});
