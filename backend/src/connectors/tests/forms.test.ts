import { expect, test } from "vitest";
import { CREDENTIAL_INPUTS, renderLoginForm, startScriptedSite } from "./scripted-site";

const login = { loginId: "a", password: "b" };

test.each([
  ["a hidden token", '<INPUT TYPE=HIDDEN NAME=t VALUE="x&amp;y">', "&t=x%26y"],
  [
    "only ticked boxes",
    '<input type="checkbox" name="x"><input type="checkbox" name="y" checked>',
    "&y=on",
  ],
  [
    "the chosen radio button",
    '<input type="radio" name="r" value="1"><input type="radio" name="r" value="2" checked>',
    "&r=2",
  ],
  ["the selected option", '<select name="s"><option>1<option selected>2</select>', "&s=2"],
  ["the first option by default", '<select name="s"><option value="x">1<option>2</select>', "&s=x"],
  ["no disabled control", '<input name="x" value="1" disabled>', ""],
  ["no unpressed button", '<input type="submit" name="cancel" value="1">', ""],
])("a form sends %s", async (_description, controls, expectedSuffix) => {
  const site = await startScriptedSite({
    "/login": renderLoginForm(undefined, CREDENTIAL_INPUTS + controls),
  });
  await site.fetchResult({ login });
  expect(site.requests[1].body).toBe(`id=a&pw=b${expectedSuffix}`);
});

test.each([
  ['<input id="go" type="submit" name="go" value="1">', "go=1"],
  ['<input id="go" type="image" name="go">', "go.x=0&go.y=0"],
])("the pressed button %s is sent", async (button, expectedEntries) => {
  const site = await startScriptedSite({
    "/login": renderLoginForm(undefined, CREDENTIAL_INPUTS + button),
  });
  site.profile.login.steps[0].button = "#go";
  await site.fetchResult({ login });
  expect(site.requests[1].body).toBe(`id=a&pw=b&${expectedEntries}`);
});

test("a form opened between table rows keeps its inputs", async () => {
  const form = renderLoginForm(undefined, `<tr><td>${CREDENTIAL_INPUTS}</td></tr>`);
  const site = await startScriptedSite({ "/login": `<table>${form}</table>` });
  await site.fetchResult({ login });
  expect(site.requests[1].body).toBe("id=a&pw=b");
});

test("a Shift_JIS form is sent as a browser sends it", async () => {
  const site = await startScriptedSite();
  site.profile.encoding = "shift_jis";
  await site.fetchResult({ login: { loginId: "表ｱ", password: "é +" } });
  expect(site.requests[1].body).toBe("id=%95%5C%B1&pw=%26%23233%3B%20%2B");
});

test("a cookie set by a redirect is sent from the next request on", async () => {
  const site = await startScriptedSite({
    "/login": (response) =>
      response.writeHead(302, { location: "/form", "set-cookie": "s=1; Secure" }).end(),
    "/form": renderLoginForm(),
  });
  await site.fetchResult();
  expect(site.requests.slice(0, 3).map(({ headers }) => headers.cookie)).toEqual([
    undefined,
    "s=1",
    "s=1",
  ]);
});
