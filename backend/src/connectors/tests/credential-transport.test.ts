import { describe, expect, test } from "vitest";
import {
  createRedirect,
  HOME_PAGE,
  renderLoginForm,
  startRecordingServer,
  startScriptedSite,
} from "./scripted-site";

const REFUSED_BEFORE_PASSWORD = { outcome: "institution_down", isLoginAccepted: false };

describe.each(["https", "http"])("an %s origin outside the profile", (protocol) => {
  test("receives nothing as a form's action", async () => {
    const otherServer = await startRecordingServer({}, protocol);
    const site = await startScriptedSite({
      "/login": renderLoginForm(`method="post" action="${otherServer.origin}/home"`),
    });
    expect(await site.fetchResult()).toEqual({
      ...REFUSED_BEFORE_PASSWORD,
      cause: "untrusted_target",
    });
    expect(otherServer.requests).toEqual([]);
  });

  test.each([302, 307, 308])("receives nothing through a %i after the password", async (status) => {
    const otherServer = await startRecordingServer({}, protocol);
    const site = await startScriptedSite({ "/home": createRedirect(status, otherServer.origin) });
    expect(await site.fetchResult()).toMatchObject({
      reason: "unclear_response",
      cause: "untrusted_target",
    });
    expect(otherServer.requests).toEqual([]);
  });

  test("receives nothing as the logout link", async () => {
    const otherServer = await startRecordingServer({}, protocol);
    const site = await startScriptedSite({
      "/home": HOME_PAGE.replace("/logout", otherServer.origin),
    });
    expect((await site.fetchResult()).outcome).toBe("ok");
    expect(otherServer.requests).toEqual([]);
  });
});

test("a 307 within the profile's origins carries the form on", async () => {
  const site = await startScriptedSite({
    "/home": createRedirect(307, "/moved"),
    "/moved": HOME_PAGE,
  });
  await site.fetchResult();
  expect(site.requests[2]).toMatchObject({
    path: "/moved",
    body: "id=marker-id&pw=marker-password",
  });
});

test("a 302 drops the form", async () => {
  const site = await startScriptedSite({
    "/home": createRedirect(302, "/moved"),
    "/moved": HOME_PAGE,
  });
  await site.fetchResult();
  expect(site.requests[2]).toMatchObject({ path: "/moved", body: "" });
});

test("a site whose certificate is not trusted receives nothing", async () => {
  const site = await startScriptedSite();
  const result = await site.fetchResult({}, { certificateAuthority: undefined });
  expect(result).toEqual({ ...REFUSED_BEFORE_PASSWORD, cause: "network_error" });
  expect(site.requests).toEqual([]);
});

test.each([
  ["uses GET", renderLoginForm('action="/home"')],
  ["has lost its password input", renderLoginForm(undefined, '<input name="id">')],
  ["shows the password", renderLoginForm(undefined, '<input name="id"><input name="pw">')],
  [
    "asks for a one-time code",
    renderLoginForm().replace('name="pw"', 'name="pw" autocomplete="one-time-code"'),
  ],
  [
    "asks for a card number",
    renderLoginForm().replace('name="id"', 'name="id" autocomplete="cc-number"'),
  ],
])("a login form that %s is not submitted", async (_description, loginPage) => {
  const site = await startScriptedSite({ "/login": loginPage });
  expect(await site.fetchResult()).toMatchObject(REFUSED_BEFORE_PASSWORD);
  expect(site.listPaths()).toEqual(["/login"]);
});

test("a connection refused for the password is an outage, since nothing was sent", async () => {
  const passwordServer = await startRecordingServer({});
  const site = await startScriptedSite({
    "/login": renderLoginForm(`method="post" action="${passwordServer.origin}"`),
  });
  site.profile.origins.push(passwordServer.origin);
  const result = await site.fetchResult({ beforePasswordSent: passwordServer.stop });
  expect(result).toEqual({ ...REFUSED_BEFORE_PASSWORD, cause: "network_error" });
});

test.each([
  ["an error page", { "/home": "<h1>marker-id marker-password</h1>" }],
  ["a malformed redirect", { "/home": createRedirect(302, "https://[marker-password") }],
  ["a malformed reply", { "/home": (response) => response.socket.end("marker-password\r\n\r\n") }],
  [
    "a statement cell",
    {
      "/rows": '<table id="rows"><tr><th>日付<th>金額<tr><td>2027/01/05<td>marker-password</table>',
    },
  ],
])(
  "credentials echoed in %s reach neither the result nor the report",
  async (_description, replies) => {
    const problems = [];
    const site = await startScriptedSite(replies);
    const result = await site.fetchResult(
      {},
      { reportProblem: (problem) => problems.push(problem) },
    );
    expect(problems).toHaveLength(1);
    expect(JSON.stringify([result, problems])).not.toContain("marker");
  },
);
