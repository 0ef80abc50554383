import {
  indexSiteProfiles,
  type SiteProfileIndex,
} from "@tsuzuri/backend/connectors/profiles/loading";
import { parseSiteProfile } from "@tsuzuri/backend/connectors/profiles/validation";
import { loadBuiltInInstitutions } from "@tsuzuri/backend/institutions/catalog";
import { institutionTypeSchema } from "@tsuzuri/shared";
import { PARTNER_BANK } from "../institutions";
import { createHoshizoraProfile } from "./hoshizora";
import { createKomorebiProfile } from "./komorebi";
import { createSeseragiProfile } from "./seseragi";
import { createStandardProfile } from "./standard";

export interface BankOrigins {
  primary: string;
  /** A second listener, for a site that moves to another origin after login. */
  secondary: string;
}

const STANDARD_INSTITUTIONS = [PARTNER_BANK, ...loadBuiltInInstitutions()];

/** Creates a validated profile for every institution, aimed at the stand-in bank. */
export function createDevSiteProfiles(origins: BankOrigins): SiteProfileIndex {
  const standardProfiles = institutionTypeSchema.options.map((type) => {
    const institutions = STANDARD_INSTITUTIONS.filter((institution) => institution.type === type);
    return createStandardProfile(
      origins.primary,
      type,
      institutions.map(({ id }) => id),
    );
  });
  const profiles = [
    ...standardProfiles,
    createKomorebiProfile(origins.primary),
    createSeseragiProfile(origins.primary, origins.secondary),
    createHoshizoraProfile(origins.primary),
  ];
  return indexSiteProfiles(profiles.map(parseSiteProfile));
}
