import { userInfo } from "node:os";
import pg from "pg";

const SQLSTATE = {
  missingDatabase: "3D000",
  duplicateDatabase: "42P04",
  insufficientPrivilege: "42501",
};

/** A problem that the developer can fix. Its message is one line and names the fix. */
export class SetupError extends Error {}

/** Defaults to database `tsuzuri_dev` on localhost, as the system user. */
export function getDevDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || "postgres://localhost/tsuzuri_dev");
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function explainFailure(error: unknown, { host, port, user = "" }: pg.Client): unknown {
  const { code = "", message } = error as { code?: string; message: string };
  const role = pg.escapeIdentifier(user);
  if (/^E[A-Z_]+$/.test(code)) {
    return new SetupError(
      `No PostgreSQL answers at ${host}:${port}. Start it, or set DATABASE_URL to where it runs.`,
    );
  }
  if (code.startsWith("28") || message.startsWith("SASL")) {
    return new SetupError(
      `PostgreSQL refused the login of role ${role}. Run "sudo -u postgres createuser --createdb --pwprompt tsuzuri" and set DATABASE_URL=postgres://tsuzuri:PASSWORD@${host}:${port}/tsuzuri_dev`,
    );
  }
  if (code === SQLSTATE.insufficientPrivilege) {
    return new SetupError(
      `Role ${role} cannot create databases. Run: sudo -u postgres psql -c 'ALTER ROLE ${role} CREATEDB'`,
    );
  }
  return error;
}

async function runStatement<Row extends object>(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } catch (error) {
    throw explainFailure(error, client);
  } finally {
    await client.end();
  }
}

function runOnServer(databaseUrl: string, buildStatement: (databaseName: string) => string) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const statement = buildStatement(pg.escapeIdentifier(databaseName));
  return runStatement(replaceDatabaseName(databaseUrl, "postgres"), statement);
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await runOnServer(
    databaseUrl,
    (name) => `create database ${name} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnServer(databaseUrl, (name) => `drop database if exists ${name} with (force)`);
}

/** Creates the database if it is missing. Returns its OID, which differs once it is recreated. */
export async function ensureDatabase(databaseUrl: string): Promise<string> {
  try {
    const statement = "select oid from pg_database where datname = current_database()";
    const [database] = await runStatement<{ oid: number }>(databaseUrl, statement);
    return String(database?.oid);
  } catch (error) {
    if ((error as pg.DatabaseError).code !== SQLSTATE.missingDatabase) throw error;
  }
  await createDatabase(databaseUrl).catch((error: unknown) => {
    if ((error as pg.DatabaseError).code !== SQLSTATE.duplicateDatabase) throw error;
  });
  return ensureDatabase(databaseUrl);
}
