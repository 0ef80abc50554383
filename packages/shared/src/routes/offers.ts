import { z } from "zod";
import { BUILT_IN_CATEGORIES } from "../categories";
import { monthSchema, timestampSchema } from "../dates";
import { ageBandSchema, incomeBandSchema, regionSchema } from "../profile";
import { createTextSchema } from "../text";
import { createListSchema, defineRoute, noContent } from "./definition";

/** Shorter than the free history, so that every user can see all that is shared. */
export const SHARED_MONTH_COUNT = 6;
const MAX_PROFILE_PAGE_SIZE = 200;

/** `dimension:value`. Every dimension is a field of the shared profile. */
const targetTagSchema = z.enum([
  ...ageBandSchema.options.map((ageBand) => `age:${ageBand}`),
  ...incomeBandSchema.options.map((incomeBand) => `income:${incomeBand}`),
  ...regionSchema.options.map((region) => `region:${region}`),
  ...BUILT_IN_CATEGORIES.filter(({ kind }) => kind === "expense").map(({ id }) => `category:${id}`),
]);

const offerIdSchema = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
const offerTimeSchema = timestampSchema.regex(/^20/, "Expected a year from 2000 to 2099");
const urlTextSchema = createTextSchema(2000);

const offerTextSchema = z.strictObject({
  title: createTextSchema(80).trim().min(1),
  body: createTextSchema(4000).trim().min(1),
});
export type OfferText = z.infer<typeof offerTextSchema>;

const offerFieldsSchema = offerTextSchema.extend({
  /** Replaces the Japanese `title` and `body` while the app is in English. */
  english: offerTextSchema.nullable().default(null),
  imageUrl: urlTextSchema.pipe(z.url()),
  linkUrl: urlTextSchema
    .pipe(z.url({ protocol: /^https$/, error: "Expected an https:// URL" }))
    .nullable()
    .default(null),
  startsAt: offerTimeSchema,
  /** Exclusive. */
  endsAt: offerTimeSchema,
  targetTags: z.array(targetTagSchema).max(targetTagSchema.options.length).default([]),
});
export type OfferInput = z.input<typeof offerFieldsSchema>;

const offerSchema = offerIdSchema.extend(offerFieldsSchema.shape);
export type Offer = z.infer<typeof offerSchema>;

/** Everything that the partner bank can read about one user. */
const sharedProfileSchema = z.object({
  pseudonymousId: z.uuid(),
  ageBand: ageBandSchema.nullable(),
  region: regionSchema.nullable(),
  incomeBand: incomeBandSchema.nullable(),
  /** The last `SHARED_MONTH_COUNT` completed months, newest first. Spending is positive. */
  months: z.array(
    z.object({
      month: monthSchema,
      categories: z.array(z.object({ categoryId: z.string(), total: z.int() })),
    }),
  ),
});
export type SharedProfile = z.infer<typeof sharedProfileSchema>;

export const offerRoutes = {
  listOffers: defineRoute({
    method: "get",
    path: "/offers",
    summary: "List the current offers that match the user, newest first",
    access: "user",
    responses: { 200: createListSchema(offerSchema) },
  }),
  getDataSharing: defineRoute({
    method: "get",
    path: "/me/data-sharing",
    summary: "Get what the partner bank can read about the user, or null without consent",
    access: "user",
    responses: { 200: z.object({ sharedProfile: sharedProfileSchema.nullable() }) },
  }),
  listPublishedOffers: defineRoute({
    method: "get",
    path: "/partner/offers",
    summary: "List every offer, including future and expired ones",
    access: "partner",
    responses: { 200: createListSchema(offerSchema) },
  }),
  publishOffer: defineRoute({
    method: "put",
    path: "/partner/offers/:id",
    summary: "Create or replace the offer with this id",
    access: "partner",
    params: offerIdSchema,
    body: offerFieldsSchema.refine(
      ({ startsAt, endsAt }) => Date.parse(startsAt) < Date.parse(endsAt),
      { path: ["endsAt"], error: "Expected a time after startsAt" },
    ),
    responses: { 200: offerSchema },
  }),
  deleteOffer: defineRoute({
    method: "delete",
    path: "/partner/offers/:id",
    summary: "Delete an offer",
    access: "partner",
    params: offerIdSchema,
    responses: noContent,
  }),
  listSharedProfiles: defineRoute({
    method: "get",
    path: "/partner/profiles",
    summary: "List the shared profiles of consenting users, by pseudonymous id",
    access: "partner",
    query: z.object({
      cursor: z.guid().optional(),
      limit: z.coerce.number<number>().int().min(1).max(MAX_PROFILE_PAGE_SIZE).default(100),
    }),
    responses: { 200: createListSchema(sharedProfileSchema) },
  }),
};
