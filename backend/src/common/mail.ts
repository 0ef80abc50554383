import nodemailer from "nodemailer";
import { z } from "zod";
import type { Logger } from "./logger";
import { portSetting } from "./settings";

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 20_000;

export interface MailMessage {
  /** Becomes the Message-ID, so that a retry is recognisable as the same message. */
  id: string;
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
  priority?: "high";
}

export type MailResult =
  | { outcome: "sent" }
  /**
   * `deferred`: retry later. `rejected`: the recipient or the content was refused for good.
   * `misconfigured`: our settings are wrong, so alert the operator and keep the message.
   */
  | { outcome: "deferred" | "rejected" | "misconfigured"; reason: string };

/** Only wrong settings need the operator. Logs nothing for a message that was sent. */
export function logMailFailure(logger: Logger, event: string, result: MailResult): void {
  if (result.outcome === "sent") return;
  logger[result.outcome === "misconfigured" ? "error" : "warn"](event, result);
}

export function isRetryableMailResult({ outcome }: MailResult): boolean {
  return outcome === "deferred" || outcome === "misconfigured";
}

export interface MailTransport {
  send(message: MailMessage): Promise<MailResult>;
  close(): void;
}

export const smtpSettings = {
  SMTP_HOST: z.string(),
  SMTP_PORT: portSetting.default(587),
  SMTP_USER: z.string(),
  SMTP_PASSWORD: z.string(),
  MAIL_FROM: z.email(),
};
export type SmtpSettings = z.output<z.ZodObject<typeof smtpSettings>>;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
  syscall?: string;
}

function classifyFailure(error: SmtpError): MailResult {
  const { code = "unknown", command, responseCode, syscall } = error;
  const reason = responseCode ? `${code} ${responseCode}` : code;
  const isTemporary = responseCode !== undefined && responseCode < 500;
  if (isTemporary) return { outcome: "deferred", reason };
  // nodemailer reports a refused certificate as a socket error, but with no failed system call.
  const isTlsFailure = code === "ETLS" || (code === "ESOCKET" && syscall === undefined);
  if (isTlsFailure || code === "EAUTH" || command === "MAIL FROM") {
    return { outcome: "misconfigured", reason };
  }
  return { outcome: code === "EENVELOPE" || code === "EMESSAGE" ? "rejected" : "deferred", reason };
}

/** TLS is required. `certificateAuthority` replaces the system's trusted roots. */
export function createSmtpTransport(
  settings: SmtpSettings,
  certificateAuthority?: string,
): MailTransport {
  const transporter = nodemailer.createTransport({
    pool: true,
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: true,
    tls: { ca: certificateAuthority },
    auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const senderDomain = settings.MAIL_FROM.split("@")[1];

  return {
    async send({ id, ...message }) {
      try {
        await transporter.sendMail({
          ...message,
          from: { name: "Tsuzuri", address: settings.MAIL_FROM },
          messageId: `<${id}@${senderDomain}>`,
        });
        return { outcome: "sent" };
      } catch (error) {
        return classifyFailure(error as SmtpError);
      }
    },
    close: () => transporter.close(),
  };
}
