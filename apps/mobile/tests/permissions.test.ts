import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { beforeAll, expect, test } from "vitest";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../../../dev/backend/expo-cli";
import { dependencies } from "../package.json";

const APP_DIRECTORY = path.resolve(import.meta.dirname, "..");
const IOS_USAGE_KEYS = ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"];

let config, infoPlist, androidManifest;

beforeAll(() => {
  const commandArguments = [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"];
  const options = { cwd: APP_DIRECTORY, env: EXPO_ENVIRONMENT, encoding: "utf8" };
  config = JSON.parse(execFileSync(process.execPath, commandArguments, options));
  infoPlist = config._internal.modResults.ios.infoPlist;
  androidManifest = config._internal.modResults.android.manifest.manifest;
});

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions() {
  const directories = [
    ...Object.keys(dependencies).map((name) => `../../node_modules/${name}`),
    ...readdirSync(path.join(APP_DIRECTORY, "modules")).map((name) => `modules/${name}`),
  ];
  return directories
    .map((directory) => path.join(APP_DIRECTORY, directory, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, "utf8"))
    .flatMap((xml) => xml.match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? []);
}

test("Android requests only the permissions in use", () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of androidManifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }

  expect([...permissions].sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.CAMERA",
    "android.permission.DETECT_SCREEN_CAPTURE",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.VIBRATE",
  ]);
});

test("Android backup is off", () => {
  expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("iOS requests only the camera and the photo library", () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(usageKeys.sort()).toEqual(IOS_USAGE_KEYS);
});

test.each(IOS_USAGE_KEYS)("%s is explained in Japanese and English", (key) => {
  expect(config.locales.ja.ios[key]).toContain("レシート");
  expect(config.locales.en.ios[key]).toContain("receipt");
  expect(infoPlist[key]).toBe(config.locales.en.ios[key]);
});
