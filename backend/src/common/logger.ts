/**
 * Logs hold an event name and allow-listed fields. Error messages are never logged: Drizzle puts
 * query parameters in them, and body-parser and HTTP clients put request bodies there.
 */
import { pino, type DestinationStream } from "pino";
import { getDatabaseError } from "./database-error";

const ALLOWED_FIELDS = [
  "accountId",
  "attemptCount",
  "channel",
  "constraint",
  "durationMs",
  "errorCode",
  "errorName",
  "institutionId",
  "jobName",
  "keyId",
  "method",
  "noticeId",
  "outcome",
  "port",
  "reason",
  "route",
  "rowCount",
  "stackFrames",
  "status",
  "store",
  "userId",
] as const;

type LogFields = Partial<Record<(typeof ALLOWED_FIELDS)[number], string | number | null>>;
type LogLevel = "info" | "warn" | "error";

/** `error` is for events that need the operator. */
export type Logger = Record<LogLevel, (event: string, fields?: LogFields) => void>;

export function createLogger(destination?: DestinationStream): Logger {
  const output = pino({ base: { pid: process.pid }, messageKey: "event" }, destination);
  function createWriter(level: LogLevel) {
    return (event: string, fields: LogFields = {}) => {
      output[level](Object.fromEntries(ALLOWED_FIELDS.map((name) => [name, fields[name]])), event);
    };
  }
  return { info: createWriter("info"), warn: createWriter("warn"), error: createWriter("error") };
}

function getStackFrames(error: Error): string | undefined {
  // The stack starts with the message, whose lines could themselves look like frames.
  const lines = error.stack?.replace(error.message, "").split("\n");
  return lines?.filter((line) => line.startsWith("    at ")).join("\n");
}

/** Returns the parts of `error` that cannot hold user data. */
export function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const databaseError = getDatabaseError(error);
  const { code } = (databaseError ?? error.cause ?? error) as { code?: unknown };
  return {
    errorName: error.constructor.name,
    errorCode: typeof code === "string" ? code : undefined,
    constraint: databaseError?.constraint,
    stackFrames: getStackFrames(error),
  };
}
