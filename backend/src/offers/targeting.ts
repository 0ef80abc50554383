import type { Offer, SharedProfile } from "@tsuzuri/shared";

function listProfileTags({ ageBand, incomeBand, region, months }: SharedProfile): string[] {
  const latestTotals = months[0]?.categories ?? [];
  const tags = latestTotals
    .filter(({ total }) => total > 0)
    .map(({ categoryId }) => `category:${categoryId}`);
  if (ageBand) tags.push(`age:${ageBand}`);
  if (incomeBand) tags.push(`income:${incomeBand}`);
  if (region) tags.push(`region:${region}`);
  return tags;
}

function getDimension(tag: string): string {
  return tag.slice(0, tag.indexOf(":"));
}

/**
 * Keeps an offer if `profile` has one of its tags in each dimension that it names. A null `profile`
 * has no tags, so it matches untargeted offers only.
 */
export function selectMatchingOffers(offers: Offer[], profile: SharedProfile | null): Offer[] {
  const profileTags = new Set(profile ? listProfileTags(profile) : []);
  return offers.filter(({ targetTags }) => {
    const matchedDimensions = targetTags.filter((tag) => profileTags.has(tag)).map(getDimension);
    return targetTags.every((tag) => matchedDimensions.includes(getDimension(tag)));
  });
}
