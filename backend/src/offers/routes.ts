import { routes } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { HttpError, NotFoundError } from "../common/http-error";
import { implementRoute } from "../common/routing";
import { loadCurrentOffers, loadOffers, upsertOffer } from "./offers";
import type { PartnerServices } from "./partner-access";
import { findSharedProfile, listSharedProfiles } from "./shared-profiles";
import { offers } from "./tables";
import { selectMatchingOffers } from "./targeting";

/** Phones load images without user action, so the operator decides which host sees the requests. */
function assertImageOrigin(imageUrl: string, allowedOrigin: string): void {
  if (imageUrl.startsWith(`${allowedOrigin}/`)) return;
  const message = `imageUrl: Expected a URL under ${allowedOrigin}/`;
  throw new HttpError(400, "invalid_input", message, { field: "imageUrl" });
}

export function createOfferRoutes({ db, clock, partnerSettings }: PartnerServices) {
  return [
    implementRoute(routes.listOffers, async ({ userId }) => {
      const now = clock.now();
      const currentOffers = await loadCurrentOffers(db, now);
      const hasTargetedOffer = currentOffers.some(({ targetTags }) => targetTags.length > 0);
      const profile = hasTargetedOffer ? await findSharedProfile(db, userId, now) : null;
      const items = selectMatchingOffers(currentOffers, profile);
      return { status: 200, body: { items, nextCursor: null } };
    }),

    implementRoute(routes.getDataSharing, async ({ userId }) => {
      const sharedProfile = await findSharedProfile(db, userId, clock.now());
      return { status: 200, body: { sharedProfile } };
    }),

    implementRoute(routes.listPublishedOffers, async () => {
      return { status: 200, body: { items: await loadOffers(db), nextCursor: null } };
    }),

    implementRoute(routes.publishOffer, async ({ params, body }) => {
      assertImageOrigin(body.imageUrl, partnerSettings.OFFER_IMAGE_ORIGIN);
      const offer = { id: params.id, ...body };
      await upsertOffer(db, offer);
      return { status: 200, body: offer };
    }),

    implementRoute(routes.deleteOffer, async ({ params }) => {
      const { rowCount } = await db.delete(offers).where(eq(offers.id, params.id));
      if (rowCount === 0) throw new NotFoundError("Offer");
      return { status: 204 };
    }),

    implementRoute(routes.listSharedProfiles, async ({ query }) => {
      return { status: 200, body: await listSharedProfiles(db, query, clock.now()) };
    }),
  ];
}
