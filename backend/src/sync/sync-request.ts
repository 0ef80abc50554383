import type { SyncTrigger } from "@tsuzuri/shared";
import { subHours } from "date-fns/subHours";
import { updateAccount } from "../accounts/account-access";
import type { AccountRecord } from "../accounts/tables";
import type { DatabaseTransaction } from "../common/database";
import { enqueueJobs } from "../common/jobs";

export const DISPATCH_SYNCS_JOB = "dispatch_syncs";
/** Syncs start in order of due time, so backdating puts a waiting user ahead of the schedule. */
const REQUEST_BACKDATE_HOURS = 24;

/** Queues a sync that the user asked for. */
export async function requestSync(
  tx: DatabaseTransaction,
  { id, institutionId }: Pick<AccountRecord, "id" | "institutionId">,
  trigger: SyncTrigger,
  now: Date,
): Promise<void> {
  await updateAccount(tx, id, {
    syncState: "pending",
    needsActionReason: null,
    lastSyncStartedAt: now,
    nextSyncAt: subHours(now, REQUEST_BACKDATE_HOURS),
    nextSyncTrigger: trigger,
  });
  await enqueueJobs(tx, DISPATCH_SYNCS_JOB, [{ institutionId }]);
}
