import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { apiSettings } from "../../api-settings";
import { workerSettings } from "../../worker-settings";
import { resolveBackendPath } from "../paths";
import { coreSettings, parseSettings } from "../settings";

test("each missing or empty setting is named", () => {
  expect(() => parseSettings(coreSettings, { OPERATOR_NAME: "" })).toThrow(
    "Setting DATABASE_URL is missing.\nSetting OPERATOR_NAME is missing.",
  );
});

test("an invalid setting is named without its value", () => {
  expect(() =>
    parseSettings({ DATABASE_URL: coreSettings.DATABASE_URL }, { DATABASE_URL: "mysql://secret" }),
  ).toThrow(/^Setting DATABASE_URL is invalid: Expected a postgres:\/\/ URL$/);
});

test(".env.example lists exactly the settings that production reads", () => {
  const example = readFileSync(resolveBackendPath("../.env.example"), "utf8");
  const listedNames = [...example.matchAll(/^(?:# )?([A-Z_]+)=/gm)].map((match) => match[1]);
  expect(listedNames.sort()).toEqual(Object.keys({ ...apiSettings, ...workerSettings }).sort());
});
