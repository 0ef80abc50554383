import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { ensureDatabase, SetupError } from "../database-setup";
import { LOOPBACK_ADDRESS } from "../stand-ins/stand-in";

/** Encodes an ErrorResponse message of PostgreSQL's wire protocol. */
function encodeErrorResponse(sqlState) {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0MRefused\0\0`);
  const header = Buffer.from("E\0\0\0\0");
  header.writeInt32BE(fields.length + 4, 1);
  return Buffer.concat([header, fields]);
}

/** Answers each connection with the next of `sqlStates`. The test role cannot create real roles. */
async function startFailingServer(sqlStates) {
  const server = createServer((socket) => {
    socket.once("data", () => socket.end(encodeErrorResponse(sqlStates.shift())));
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), "listening");
  onTestFinished(() => void server.close());
  const address = `${LOOPBACK_ADDRESS}:${server.address().port}`;
  return { server, address, url: `postgres://hanako@${address}/tsuzuri_dev` };
}

async function getSetupMessage(databaseUrl) {
  const error = await ensureDatabase(databaseUrl).catch((reason) => reason);
  expect(error).toBeInstanceOf(SetupError);
  expect(error.message).not.toContain("\n");
  return error.message;
}

test("a server that is down is named by its address", async () => {
  const { server, address, url } = await startFailingServer([]);
  await once(server.close(), "close");
  expect(await getSetupMessage(url)).toContain(`No PostgreSQL answers at ${address}.`);
});

test.each(["28P01", "28000"])(
  "a login refused with %s gives the createuser command",
  async (sqlState) => {
    const { url } = await startFailingServer([sqlState]);
    expect(await getSetupMessage(url)).toMatch(/role "hanako".*createuser --createdb/);
  },
);

test("a role that cannot create the missing database gives the ALTER ROLE command", async () => {
  const { url } = await startFailingServer(["3D000", "42501"]);
  expect(await getSetupMessage(url)).toContain('ALTER ROLE "hanako" CREATEDB');
});
