import type { ErrorDetails } from "@tsuzuri/shared";

/** The entry was not queued, so its form must stay open. */
export class EntryQueueError extends Error {
  constructor(
    readonly code: "entry_queue_full" | "entry_write_failed",
    readonly details: ErrorDetails = {},
  ) {
    super(`The entry was not queued: ${code}.`);
  }
}
