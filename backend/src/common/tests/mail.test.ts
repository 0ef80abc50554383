import {
  createLoopbackTlsIdentity,
  LOOPBACK_ADDRESS,
} from "@tsuzuri/dev-backend/stand-ins/stand-in";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createSmtpTransport } from "../mail";

const MESSAGE = { id: "message-1", to: "user@example.com", subject: "Subject", text: "Text" };

const tls = await createLoopbackTlsIdentity();

/** Starts an SMTP server that accepts everything, unless `serverOptions` say otherwise. */
async function startServer(serverOptions = {}) {
  const onAuth = vi.fn((_login, _session, callback) => callback(null, { user: "user" }));
  const defaults = { ...tls, disableReverseLookup: true, closeTimeout: 1, onAuth };
  const server = new SMTPServer({ ...defaults, ...serverOptions }).on("error", () => undefined);
  const listener = server.listen(0, LOOPBACK_ADDRESS);
  await once(listener, "listening");
  const settings = {
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: listener.address().port,
    SMTP_USER: "user",
    SMTP_PASSWORD: "password",
    MAIL_FROM: "no-reply@tsuzuri.example",
  };
  const transport = createSmtpTransport(settings, tls.cert);
  const stopServer = () => new Promise((resolve) => server.close(resolve));
  onTestFinished(async () => {
    transport.close();
    await stopServer();
  });
  return { onAuth, stopServer, sendMessage: () => transport.send(MESSAGE) };
}

test("a message is sent over STARTTLS", async () => {
  const { onAuth, sendMessage } = await startServer({ allowInsecureAuth: true });
  expect(await sendMessage()).toEqual({ outcome: "sent" });
  expect(onAuth.mock.calls[0][1]).toMatchObject({ secure: true });
});

describe.each([
  ["offers no STARTTLS", { disabledCommands: ["STARTTLS"], allowInsecureAuth: true }],
  ["has an untrusted certificate", await createLoopbackTlsIdentity()],
])("a server that %s", (_name, serverOptions) => {
  test("never receives the password", async () => {
    const { onAuth, sendMessage } = await startServer(serverOptions);
    await sendMessage();
    expect(onAuth).not.toHaveBeenCalled();
  });

  test("is reported as misconfigured", async () => {
    const { sendMessage } = await startServer(serverOptions);
    expect(await sendMessage()).toMatchObject({ outcome: "misconfigured" });
  });
});

test.each([
  ["onConnect", 421, "deferred"],
  ["onAuth", 454, "deferred"],
  ["onAuth", 535, "misconfigured"],
  ["onMailFrom", 550, "misconfigured"],
  ["onRcptTo", 450, "deferred"],
  ["onRcptTo", 550, "rejected"],
  ["onData", 451, "deferred"],
  ["onData", 554, "rejected"],
])("%s answered with %i gives %s", async (handlerName, responseCode, outcome) => {
  async function refuseCommand(...parameters) {
    if (handlerName === "onData") await once(parameters[0].resume(), "end");
    parameters.at(-1)(Object.assign(new Error("Refused"), { responseCode }));
  }
  const { sendMessage } = await startServer({ [handlerName]: refuseCommand });
  expect(await sendMessage()).toEqual({
    outcome,
    reason: expect.stringContaining(String(responseCode)),
  });
});

test("a server that is down defers the message", async () => {
  const { stopServer, sendMessage } = await startServer();
  await stopServer();
  expect(await sendMessage()).toMatchObject({ outcome: "deferred" });
});
