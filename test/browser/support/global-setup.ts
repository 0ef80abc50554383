import { DEV_APP_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "@tsuzuri/dev-backend/expo-cli";
import { listenOnLoopback, LOOPBACK_ADDRESS } from "@tsuzuri/dev-backend/stand-ins/stand-in";
import express from "express";
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { promisify } from "node:util";
import { findChromiumPath } from "./chromium";

const OUTPUT_DIRECTORY = path.join(DEV_APP_DIRECTORY, "dist");

async function exportWebBuild(): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, "export", "--platform", "web"], {
    cwd: DEV_APP_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });
}

function serveWebBuild() {
  const app = express();
  app.use(express.static(OUTPUT_DIRECTORY));
  // Routes exist only in the client, so every other path gets the single page.
  app.use((_request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }));
  return listenOnLoopback(createServer(app));
}

/** Builds the dev app and serves it for the run. `SKIP_WEB_EXPORT=1` reuses the last build. */
export default async function setUpBrowserTests() {
  if (!findChromiumPath()) {
    console.error("Chromium not found. Install it, or set CHROMIUM_PATH to its executable.");
    process.exit(1);
  }
  if (!process.env.SKIP_WEB_EXPORT || !existsSync(OUTPUT_DIRECTORY)) await exportWebBuild();

  const server = await serveWebBuild();
  // Worker processes inherit this environment.
  process.env.WEB_BUILD_URL = `http://${LOOPBACK_ADDRESS}:${server.port}`;
  return () => server.stop();
}
