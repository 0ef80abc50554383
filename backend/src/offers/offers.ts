import type { Offer } from "@tsuzuri/shared";
import { and, desc, gt, lte, ne, type SQL } from "drizzle-orm";
import type { Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import { offers } from "./tables";

/** Bounds the size of the offer lists, which are not paginated. */
const MAX_OFFER_COUNT = 200;

/** Returns the offers that match `condition`, newest first. */
export async function loadOffers(db: Queryable, condition?: SQL): Promise<Offer[]> {
  const records = await db
    .select()
    .from(offers)
    .where(condition)
    .orderBy(desc(offers.startsAt), offers.id);
  return records.map((record) => ({
    ...record,
    startsAt: record.startsAt.toISOString(),
    endsAt: record.endsAt.toISOString(),
  }));
}

export function loadCurrentOffers(db: Queryable, now: Date): Promise<Offer[]> {
  return loadOffers(db, and(lte(offers.startsAt, now), gt(offers.endsAt, now)));
}

export async function upsertOffer(db: Queryable, offer: Offer): Promise<void> {
  if ((await db.$count(offers, ne(offers.id, offer.id))) >= MAX_OFFER_COUNT) {
    const message = `At most ${MAX_OFFER_COUNT} offers can be stored. Delete expired ones first.`;
    throw new HttpError(400, "offer_limit_reached", message, { limit: MAX_OFFER_COUNT });
  }
  const record = { ...offer, startsAt: new Date(offer.startsAt), endsAt: new Date(offer.endsAt) };
  await db.insert(offers).values(record).onConflictDoUpdate({ target: offers.id, set: record });
}
