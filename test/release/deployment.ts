import { TEST_INSTITUTION_ID } from "@test/accounts";
import { spawnNodeProcess } from "@test/child-process";
import { createTestDatabase } from "@test/database";
import { listDocumentedCommands } from "@test/documented-commands";
import { systemClock } from "@tsuzuri/backend/common/clock";
import { createStandardProfile } from "@tsuzuri/dev-backend/stand-ins/bank/profiles/standard";
import { getStandInEndpoints, startStandIns } from "@tsuzuri/dev-backend/stand-ins/index";
import {
  createLoopbackTlsIdentity,
  LOOPBACK_ADDRESS,
} from "@tsuzuri/dev-backend/stand-ins/stand-in";
import { transientStateStore } from "@tsuzuri/dev-backend/state-store";
import { spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseEnv } from "node:util";
import { buildRelease } from "./build-release";
import { startForwardingProxy } from "./forwarding-proxy";

const HOST_BLOCKER_URL = new URL("block-external-hosts.js", import.meta.url);

function formatSettings(settings): string {
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}`);
  return lines.map((line) => `${line.replaceAll("\n", "\\n")}\n`).join("");
}

/** Returns the content of each configuration file, by path. Every address is a stand-in's. */
function createConfigurationFiles(endpoints, keys) {
  const sharedSettings = {
    OPERATOR_NAME: "Operator",
    SUPPORT_EMAIL: endpoints.supportEmail,
    SITE_PROFILES_DIRECTORY: "profiles",
    ...endpoints.stores.settings,
  };
  const profile = createStandardProfile(endpoints.bankOrigins.primary, "bank", [
    TEST_INSTITUTION_ID,
  ]);
  return {
    "stand-ins.pem": endpoints.certificateAuthority,
    "profiles/bank.json": JSON.stringify(profile),
    "api.env": formatSettings({
      ...sharedSettings,
      PORT: 0,
      TRUSTED_PROXIES: "loopback",
      PARTNER_BANK_NAME: "Partner",
      PARTNER_INSTITUTION_ID: TEST_INSTITUTION_ID,
      PARTNER_API_KEY: randomBytes(32).toString("hex"),
      OFFER_IMAGE_ORIGIN: endpoints.bankOrigins.secondary,
      CREDENTIAL_PUBLIC_KEY: keys.CREDENTIAL_PUBLIC_KEY,
      LOGIN_ID_HASH_KEY: keys.LOGIN_ID_HASH_KEY,
    }),
    "worker.env": formatSettings({
      ...sharedSettings,
      ...endpoints.smtp,
      ...endpoints.apns.settings,
      ...endpoints.fcm.settings,
      CREDENTIAL_PRIVATE_KEYS: keys.CREDENTIAL_PRIVATE_KEYS,
      LOGIN_ATTEMPT_HASH_KEY: keys.LOGIN_ATTEMPT_HASH_KEY,
    }),
  };
}

/** Builds and configures a release in a temporary directory, with an empty database. */
export async function createDeployment() {
  const directory = mkdtempSync(path.join(tmpdir(), "tsuzuri-release-"));
  buildRelease(directory);
  const database = await createTestDatabase();
  const context = {
    clock: systemClock,
    state: transientStateStore,
    tls: await createLoopbackTlsIdentity(),
  };
  const standIns = await startStandIns(context);
  const runningServices = Object.values(standIns);
  const environment = { DATABASE_URL: database.url, NODE_OPTIONS: `--import ${HOST_BLOCKER_URL}` };

  function runCommand(name: string, ...commandArguments: string[]) {
    const options = { cwd: directory, env: environment, encoding: "utf8" } as const;
    return spawnSync(
      process.execPath,
      [`backend/dist/cli/${name}.js`, ...commandArguments],
      options,
    );
  }

  mkdirSync(path.join(directory, "profiles"));
  const keys = parseEnv(runCommand("generate-keys").stdout);
  const files = createConfigurationFiles(getStandInEndpoints(standIns, context), keys);
  for (const [filePath, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, filePath), content);
  }

  /** Runs the manual's start command. `settings` override those of its file. */
  async function startProcess(name: "api" | "worker", settings = {}) {
    const command = listDocumentedCommands("Start").find((line) => line.endsWith(`${name}.js`));
    const child = spawnNodeProcess(command.split(" ").slice(1), {
      cwd: directory,
      env: { ...environment, NODE_EXTRA_CA_CERTS: "stand-ins.pem", ...settings },
    });
    runningServices.push({ stop: () => child.kill("SIGKILL") });
    return { ...child, ...(await child.waitForEvent(`${name}_started`)) };
  }

  return {
    directory,
    databaseUrl: database.url,
    standIns,
    runCommand,
    startWorker: () => startProcess("worker"),
    /** `apiUrl` passes through a proxy on loopback, and `directUrl` does not. */
    async startApi(settings = {}) {
      const api = await startProcess("api", settings);
      const directUrl = `http://${LOOPBACK_ADDRESS}:${api.port}`;
      const proxy = await startForwardingProxy(directUrl);
      runningServices.push(proxy);
      return { ...api, directUrl, apiUrl: proxy.apiUrl };
    },
    async destroy() {
      await Promise.all(runningServices.map((service) => service.stop()));
      await database.drop();
      rmSync(directory, { recursive: true });
    },
  };
}
