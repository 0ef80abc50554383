import {
  createLoopbackTlsIdentity,
  listenOnLoopback,
} from "@tsuzuri/dev-backend/stand-ins/stand-in";
import http, {
  type IncomingHttpHeaders,
  type RequestListener,
  type ServerResponse,
} from "node:http";
import https from "node:https";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import { indexSiteProfiles } from "../profiles/loading";
import { parseSiteProfile } from "../profiles/validation";
import type { SiteConnectorOptions } from "../site-connector";
import { createSampleProfile } from "./sample-profile";
import { runFetch, type FetchOverrides } from "./stand-in-connector";

const tls = await createLoopbackTlsIdentity();

/** By path: a page's HTML, or a function that writes the reply. */
type Replies = Record<string, string | ((response: ServerResponse) => void)>;

export const CREDENTIAL_INPUTS = '<input name="id"><input type="password" name="pw">';
export const HOME_PAGE =
  '<p id="account"><a href="/rows">明細</a></p><a id="logout" href="/logout"></a>';
export const STATEMENT_TABLE = `<table id="rows"><tr><th>日付<th>摘要<th>入出金額
  <tr><td>2027/01/05<td>家賃<td>-86000</table>`;

export function renderLoginForm(
  attributes = 'method="post" action="/home"',
  inputs = CREDENTIAL_INPUTS,
) {
  return `<form ${attributes}>${inputs}</form>`;
}

export function createRedirect(status: number, location: string) {
  return (response: ServerResponse) => response.writeHead(status, { location }).end();
}

/** Starts a loopback server for one test, which records every request. */
export async function startRecordingServer(replies: Replies, protocol: "http" | "https" = "https") {
  const requests: { path?: string; body: string; headers: IncomingHttpHeaders }[] = [];
  const handleRequest: RequestListener = async (request, response) => {
    requests.push({ path: request.url, body: await text(request), headers: request.headers });
    const reply = replies[request.url?.split("?")[0] ?? ""] ?? "";
    response.setHeader("content-type", "text/html");
    if (typeof reply === "string") response.end(reply);
    else reply(response);
  };
  const server =
    protocol === "https"
      ? https.createServer(tls, handleRequest)
      : http.createServer(handleRequest);
  const { port, stop } = await listenOnLoopback(server);
  onTestFinished(stop);
  return { origin: `${protocol}://127.0.0.1:${port}`, requests, stop };
}

/** Starts a site that fits the sample profile, except where `replies` overrides a path. */
export async function startScriptedSite(replies: Replies = {}) {
  const server = await startRecordingServer({
    "/login": renderLoginForm(),
    "/home": HOME_PAGE,
    "/rows": STATEMENT_TABLE,
    ...replies,
  });
  const profile = createSampleProfile(server.origin);
  return {
    ...server,
    /** A test may change it before fetching. */
    profile,
    listPaths: () => server.requests.map(({ path }) => path),
    fetchResult: (overrides?: FetchOverrides, options?: Partial<SiteConnectorOptions>) =>
      runFetch(
        {
          profiles: indexSiteProfiles([parseSiteProfile(profile)]),
          certificateAuthority: tls.cert,
          ...options,
        },
        {
          institution: { id: "sample-bank", type: "bank" },
          login: { loginId: "marker-id", password: "marker-password" },
          ...overrides,
        },
      ),
  };
}
