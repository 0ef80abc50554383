/** Each test sends a marker login down one path. `afterEach` then searches every output for it. */
import { TEST_INSTITUTION_ID } from "@test/accounts";
import { createBankLogin } from "@test/bank";
import { dumpDatabase } from "@test/database-dump";
import { findSecretForms } from "@test/secret-search";
import { startSplitBackend } from "@test/split-backend";
import { signUpUser } from "@test/users";
import { createSiteConnector } from "@tsuzuri/backend/connectors/site-connector";
import { createDevSiteProfiles } from "@tsuzuri/dev-backend/stand-ins/bank/profiles/index";
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";

const PURCHASE = { date: "2027-01-05", amount: -500, description: "ローソン" };

const backend = await startSplitBackend();
const runSql = (text) => backend.db.$client.query(text);

// A job's row is deleted when it completes, so every version of it is copied for the search.
await runSql(`
  create table job_history (job text);
  create function copy_job() returns trigger language plpgsql
    as 'begin insert into public.job_history values (new::text); return new; end';
  create trigger copy_job after insert or update on graphile_worker._private_jobs
    for each row execute function copy_job()`);

let user;
let login;
let responses;

beforeEach(async () => {
  user = await signUpUser(backend);
  login = { loginId: `id+${randomUUID()}@marker`, password: `pw ${randomUUID()}&=/?` };
  responses = [];
});

afterEach(async () => {
  for (const { id } of (await sendRequest("GET", "/accounts")).body.items) {
    await sendRequest("GET", `/accounts/${id}/login-uses`);
  }
  await sendRequest("GET", "/transactions");
  const outputs = {
    responses: responses.join("\n"),
    logs: backend.logLines.join("\n"),
    mail: JSON.stringify(backend.standIns.smtp.inbox),
    database: await dumpDatabase(backend.db),
  };
  // An error message often quotes only the start of its input.
  const secrets = Object.values(login).map((secret) => secret.slice(0, 10));
  expect(outputs.database).toContain("public.job_history");
  for (const [name, text] of Object.entries(outputs)) {
    expect(findSecretForms(text, secrets), name).toEqual([]);
  }
});

async function sendRequest(method, path, body) {
  const response = await fetch(backend.apiUrl + path, {
    method,
    headers: { Authorization: `Bearer ${user.token}`, "Content-Type": "application/json" },
    body: typeof body === "object" ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  responses.push(text, JSON.stringify([...response.headers]));
  return { status: response.status, body: JSON.parse(text) };
}

const postLogin = (fields = {}) =>
  sendRequest("POST", "/accounts", { institutionId: TEST_INSTITUTION_ID, ...login, ...fields });

async function finishSync() {
  await backend.advanceClock(0);
  return (await sendRequest("GET", "/accounts")).body.items[0].syncState;
}

/** Links the marker login and returns the state after its first sync. */
async function syncLogin(bankOptions = {}, workerOverrides = {}) {
  createBankLogin(backend, { ...login, transactions: [PURCHASE], ...bankOptions });
  backend.startWorker(workerOverrides);
  await postLogin();
  return finishSync();
}

async function failWritesTo(table) {
  await runSql(`alter table ${table} add constraint fail_writes check (false) not valid`);
  onTestFinished(() => runSql(`alter table ${table} drop constraint fail_writes`));
}

test.each([
  ["plain", (secret) => secret],
  ["URL-encoded", (secret) => encodeURIComponent(secret)],
  ["base64", (secret) => btoa(`user:${secret}`)],
  ["hex", (secret) => Buffer.from(secret).toString("hex").toUpperCase()],
])("the search finds a %s secret", (_name, encodeSecret) => {
  expect(findSecretForms(encodeSecret(login.password), [login.password])).not.toEqual([]);
});

test.each([
  ["a successful sync", {}, "ok"],
  ["a rejected password", { password: "another" }, "auth_failed"],
  ["maintenance", { state: "maintenance" }, "institution_down"],
  ["an HTTP 500 from the bank", { failure: "http_500" }, "needs_action"],
  ["a dropped connection", { failure: "disconnect" }, "needs_action"],
  ["a login page that echoes it", { failure: "echo_credentials" }, "needs_action"],
  [
    "a statement page that echoes it",
    { failure: "echo_credentials", failureStage: "statement" },
    "institution_down",
  ],
])("a login does not leak through %s", async (_name, bankOptions, expectedState) => {
  expect(await syncLogin(bankOptions)).toBe(expectedState);
});

test("a login does not leak through rows and sub-account names that echo it", async () => {
  const row = { ...PURCHASE, id: login.loginId, description: `${login.loginId} ${login.password}` };
  const subAccounts = [{ name: login.loginId, kind: "deposit" }];
  expect(await syncLogin({ transactions: [row], subAccounts })).toBe("ok");
});

test("a login does not leak through a sub-account name that loses its digits", async () => {
  login.loginId = "marker-login-1234567";
  expect(await syncLogin({ subAccounts: [{ name: login.loginId, kind: "deposit" }] })).toBe("ok");
});

test("a login does not leak through a timeout", async () => {
  const connector = createSiteConnector({
    profiles: createDevSiteProfiles(backend.endpoints.bankOrigins),
    certificateAuthority: backend.endpoints.certificateAuthority,
    limits: { requestTimeoutMs: 2_000 },
  });
  onTestFinished(() => connector.stop());
  expect(await syncLogin({ failure: "hang" }, { connector })).toBe("needs_action");
});

test("a login does not leak through an error that holds it", async () => {
  const error = Object.assign(new Error(JSON.stringify(login), { cause: login }), { login });
  const connector = { fetchStatements: () => Promise.reject(error), getSessionLimit: () => 1 };
  expect(await syncLogin({}, { connector })).toBe("institution_down");
});

test("a login does not leak through a killed worker", async () => {
  const bank = createBankLogin(backend, login);
  await postLogin();
  await backend.killWorkerDuringLogin(bank);
  backend.startTakeoverWorker();
  expect(await finishSync()).toBe("needs_action");
});

test("a login does not leak through a database error in the API", async () => {
  await failWritesTo("stored_logins");
  expect((await postLogin()).status).toBe(500);
});

test("a login does not leak through a database error in the worker", async () => {
  await failWritesTo("transactions");
  expect(await syncLogin()).toBe("institution_down");
});

test("a login does not leak through malformed JSON", async () => {
  const body = `{"loginId": "${login.loginId}", "password": ${login.password}}`;
  expect((await sendRequest("POST", "/accounts", body)).status).toBe(400);
});

test("a login does not leak through a query string", async () => {
  expect((await sendRequest("POST", `/accounts?${new URLSearchParams(login)}`)).status).toBe(400);
});

test.each([
  ["an unknown field", () => ({ [login.password]: login.loginId }), 400],
  ["a value of the wrong type", () => ({ password: [login.password] }), 400],
  ["an invalid institution", () => ({ institutionId: login.password }), 400],
  ["an oversized body", () => ({ password: login.password.repeat(5_000) }), 413],
])("a login does not leak through %s", async (_name, createFields, expectedStatus) => {
  expect((await postLogin(createFields())).status).toBe(expectedStatus);
});

test("a login does not leak through linking it twice", async () => {
  await syncLogin();
  expect((await postLogin()).status).toBe(409);
});

test("a login does not leak through re-entry", async () => {
  await syncLogin();
  const [{ id }] = (await user.api.listAccounts()).items;
  await sendRequest("PUT", `/accounts/${id}/credentials`, login);
  expect(await finishSync()).toBe("ok");
});
