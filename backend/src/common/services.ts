import type { Clock } from "./clock";
import type { Database } from "./database";
import type { Logger } from "./logger";

/** What every domain receives from an entry point. */
export interface CoreServices {
  db: Database;
  clock: Clock;
  logger: Logger;
}
