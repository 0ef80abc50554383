import { bigint, timestamp } from "drizzle-orm/pg-core";

export const yenColumn = () => bigint({ mode: "number" });

/** Has no default on purpose: values come from the injected clock, never from SQL's `now()`. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Orders rows that were created within one millisecond. */
export const sequenceColumn = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();
