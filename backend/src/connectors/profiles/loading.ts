import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { SettingsError } from "../../common/settings";
import type { SiteProfile } from "./site-profile";
import { parseSiteProfile } from "./validation";

/** Read by the API, which offers login where a profile exists, and by the worker. */
export const siteProfileSettings = {
  SITE_PROFILES_DIRECTORY: z
    .string()
    .refine(
      (directory) => statSync(directory, { throwIfNoEntry: false })?.isDirectory(),
      "Expected an existing directory",
    )
    .optional(),
};

/** Site profiles by institution id. */
export type SiteProfileIndex = ReadonlyMap<string, SiteProfile>;

export function indexSiteProfiles(profiles: SiteProfile[]): SiteProfileIndex {
  const index = new Map<string, SiteProfile>();
  for (const profile of profiles) {
    for (const institutionId of profile.institutionIds) {
      if (index.has(institutionId)) {
        throw new SettingsError(`Institution ${institutionId} has more than one site profile.`);
      }
      index.set(institutionId, profile);
    }
  }
  return index;
}

export function readSiteProfile(filePath: string): SiteProfile {
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    return parseSiteProfile(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new SettingsError(`Site profile ${filePath} is invalid:\n${error.message}`);
  }
}

/** Reads every `.json` file in `directory`. Without a directory, no institution has a profile. */
export function loadSiteProfiles(directory: string | undefined): SiteProfileIndex {
  if (directory === undefined) return new Map();
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(".json"));
  return indexSiteProfiles(
    fileNames.map((fileName) => readSiteProfile(path.join(directory, fileName))),
  );
}
