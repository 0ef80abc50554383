import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { resolveBackendPath } from "../../common/paths";
import { loadSiteProfiles } from "../profiles/loading";
import { parseSiteProfile } from "../profiles/validation";
import { createSampleProfile } from "./sample-profile";

const ORIGIN = "https://bank.example";
const PROFILE_JSON = JSON.stringify(createSampleProfile(ORIGIN));

/** Parses the sample profile with `value` set at the dotted `fieldPath`. */
function parseChangedProfile(fieldPath, value) {
  const profile = createSampleProfile(ORIGIN);
  const keys = fieldPath.split(".");
  keys.slice(0, -1).reduce((parent, key) => parent[key], profile)[keys.at(-1)] = value;
  return parseSiteProfile(profile);
}

function writeProfileDirectory(files) {
  const directory = mkdtempSync(path.join(tmpdir(), "site-profiles-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files))
    writeFileSync(path.join(directory, name), content);
  return directory;
}

describe("a profile", () => {
  test.each(["oneTimePassword", "transferCode", "cardNumber"])(
    "cannot declare the source %s",
    (source) => {
      expect(() => parseChangedProfile("login.steps.0.fields.extra", { source })).toThrow(
        /loginId|password/,
      );
    },
  );

  test.each(["otp", "txtOTP", "one_time_pass", "CARD_NO", "cardNumber1", "transferCode", "cvv2"])(
    "cannot fill the field %s",
    (name) => {
      expect(() =>
        parseChangedProfile(`login.steps.0.fields.${name}`, { source: "loginId" }),
      ).toThrow("never stored");
    },
  );

  test.each(["ｶｰﾄﾞ番号", "ワンタイムパスワード", "振込暗証番号", "第二暗証", "Card number"])(
    "cannot label the ID %s",
    (label) => {
      expect(() => parseChangedProfile("loginIdField.label.ja", label)).toThrow("never stored");
    },
  );

  test.each(["店番号・口座番号", "お客さま番号", "カード会員ID", "Hot Pepper ID"])(
    "can label the ID %s",
    (label) => {
      expect(parseChangedProfile("loginIdField.label.ja", label).loginIdField.label.ja).toBe(label);
    },
  );

  test.each([
    ["origins.0", "http://bank.example", "Expected an https URL"],
    ["origins.0", "bank.example", "Expected an https URL"],
    ["origins.0", `${ORIGIN}/`, "Expected an origin"],
    ["login.url", "https://other.example/login", "not on one of the profile's origins"],
    ["logout", { url: "https://other.example/" }, "not on one of the profile's origins"],
    ["logout", { form: "form", fields: { pw: { source: "password" } } }, "logout"],
    ["login.steps.0.fields.pw2", { source: "password" }, "exactly once"],
    ["login.steps.1", { form: "form" }, "in the last step"],
    ["login.steps.0.fields.id", "constant", "must send the login ID"],
    ["login.steps.0.fields.id.group", 1, "capture group"],
    ["login.success.selector", "p[", "Expected a CSS selector"],
    [
      "loginIdField.format",
      { pattern: "(", hint: { ja: "a", en: "a" } },
      "not a regular expression",
    ],
    ["knownPages", [], "wrong_login"],
    ["subAccounts.0.statement.table", undefined, "either download or table"],
    ["subAccounts.0.statement.historyMonths", 3, "historyMonths"],
    ["accountList", { isSingleUse: true }, "requires accountList.steps"],
    ["logOut", {}, "Unrecognized key"],
  ])("is refused when %s is %j", (fieldPath, value, expectedMessage) => {
    expect(() => parseChangedProfile(fieldPath, value)).toThrow(expectedMessage);
  });
});

test("the example in the manual is a valid profile", () => {
  const manual = readFileSync(resolveBackendPath("../docs/site-profiles.md"), "utf8");
  const [, example] = /```json\n(.+?)```/s.exec(manual);
  expect(parseSiteProfile(JSON.parse(example)).subAccounts).toHaveLength(1);
});

describe("a profile directory", () => {
  test("gives a profile to each institution that its JSON files list", () => {
    const directory = writeProfileDirectory({ "a.json": `\uFEFF${PROFILE_JSON}`, "notes.txt": "" });
    expect([...loadSiteProfiles(directory).keys()]).toEqual(["sample-bank"]);
  });

  test("names the file that is invalid", () => {
    const directory = writeProfileDirectory({ "a.json": PROFILE_JSON, "broken.json": "{" });
    expect(() => loadSiteProfiles(directory)).toThrow("broken.json is invalid");
  });

  test("cannot give one institution two profiles", () => {
    const directory = writeProfileDirectory({ "a.json": PROFILE_JSON, "b.json": PROFILE_JSON });
    expect(() => loadSiteProfiles(directory)).toThrow("sample-bank has more than one");
  });
});
