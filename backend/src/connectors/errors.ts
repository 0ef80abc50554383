/** These errors hold a fixed word and the profile's own selectors, never a URL or page text. */
import type { FailureCause } from "./connector";
import type { PageMeaning } from "./profiles/site-profile";

export class SiteError extends Error {
  constructor(
    readonly failureCause: FailureCause,
    message: string,
  ) {
    super(message);
  }
}

/** No connection was established, so the site received no part of the request. */
export class ConnectionError extends SiteError {}

/** The site showed one of the profile's `knownPages`. */
export class KnownPageError extends Error {
  constructor(readonly meaning: PageMeaning) {
    super(`The page matches the ${meaning} entry of knownPages`);
  }
}
