import type { OfferText } from "@tsuzuri/shared";
import { jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { instantColumn } from "../common/columns";

export const offers = pgTable("offers", {
  /** Chosen by the partner bank, which makes publishing idempotent. */
  id: text().primaryKey(),
  title: text().notNull(),
  body: text().notNull(),
  english: jsonb().$type<OfferText>(),
  imageUrl: text().notNull(),
  linkUrl: text(),
  startsAt: instantColumn().notNull(),
  endsAt: instantColumn().notNull(),
  targetTags: text().array().notNull(),
});
