import type { SmtpSettings } from "@tsuzuri/backend/common/mail";
import { Router } from "express";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";
import { z } from "zod";
import { LOOPBACK_ADDRESS, type StandIn, type StandInContext } from "./stand-in";

const SMTP_USER = "tsuzuri";
const SMTP_PASSWORD = "stand-in-smtp-password";

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  messageId?: string;
  replyTo?: string;
  priority?: string;
}

/** While `responseCode` is set, every recipient is refused with it. */
const failureSchema = z.object({ responseCode: z.int().min(400).max(599).nullable() });

export interface SmtpStandIn extends StandIn {
  settings: SmtpSettings;
  /** Oldest first. */
  inbox: ReceivedMail[];
  setFailure(failure: z.infer<typeof failureSchema>): void;
}

/** An SMTP server that, like a real relay, takes a login only after STARTTLS. */
export async function startSmtpStandIn({ state, tls }: StandInContext): Promise<SmtpStandIn> {
  const inbox = state.load<ReceivedMail[]>("mail", []);
  let failure: z.infer<typeof failureSchema> = { responseCode: null };

  async function storeMail(stream: SMTPServerDataStream, session: SMTPServerSession) {
    const mail = await simpleParser(stream, { skipTextToHtml: true, skipTextLinks: true });
    for (const recipient of session.envelope.rcptTo) {
      inbox.push({
        to: recipient.address,
        subject: mail.subject ?? "",
        text: mail.text ?? "",
        html: mail.html || undefined,
        messageId: mail.messageId,
        replyTo: mail.replyTo?.text,
        priority: mail.headers.get("priority") as string | undefined,
      });
    }
    state.save("mail", inbox);
  }

  const server = new SMTPServer({
    ...tls,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      if (username === SMTP_USER && password === SMTP_PASSWORD) callback(null, { user: username });
      else callback(new Error("Authentication failed"));
    },
    onRcptTo(_address, _session, callback) {
      callback(failure.responseCode ? Object.assign(new Error("Refused"), failure) : null);
    },
    onData(stream, session, callback) {
      storeMail(stream, session).then(() => callback(), callback);
    },
  });
  // A client that is killed resets its connection, which is not a failure of the server.
  server.on("error", () => undefined);
  const listener = server.listen(0, LOOPBACK_ADDRESS);
  await once(listener, "listening");

  const controls = Router();
  controls.get("/mail", (_request, response) => {
    response.json({ items: inbox });
  });
  controls.put("/mail/failure", (request, response) => {
    failure = failureSchema.parse(request.body);
    response.json(failure);
  });

  return {
    controls,
    inbox,
    setFailure(newFailure) {
      failure = newFailure;
    },
    settings: {
      SMTP_HOST: LOOPBACK_ADDRESS,
      SMTP_PORT: (listener.address() as AddressInfo).port,
      SMTP_USER,
      SMTP_PASSWORD,
      MAIL_FROM: "no-reply@tsuzuri.example",
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
