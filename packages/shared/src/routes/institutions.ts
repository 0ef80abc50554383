import { z } from "zod";
import { institutionTypeSchema } from "../institution-types";
import { createTextSchema } from "../text";
import { createListSchema, defineRoute, offsetCursorQuerySchema } from "./definition";

export const MAX_INSTITUTION_QUERY_LENGTH = 100;

/** Permanent: `bank-0005` for a Zengin code, a slug such as `rakuten-card` for the others. */
export const institutionIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

const localizedTextSchema = z.object({ ja: z.string().min(1), en: z.string().min(1) });

/** How an institution labels its login ID, and the format that it accepts. */
export const loginIdFieldSchema = z.object({
  label: localizedTextSchema,
  format: z
    .object({
      /** The source of a regular expression that the whole ID must match. */
      pattern: z.string(),
      hint: localizedTextSchema,
      /** Whether a digit keypad can type every valid ID. */
      numeric: z.boolean().optional(),
    })
    .optional(),
});
export type LoginIdField = z.infer<typeof loginIdFieldSchema>;

export function matchesLoginIdFormat(loginId: string, { format }: LoginIdField): boolean {
  return !format || new RegExp(`^(?:${format.pattern})$`).test(loginId);
}

const institutionSchema = z.object({
  id: institutionIdSchema,
  name: z.string(),
  type: institutionTypeSchema,
  /** No other kind of field can be declared. */
  loginFields: z.array(z.enum(["loginId", "password"])),
  /** Holds `login` only where the operator has configured a site profile. */
  linkMethods: z.array(z.enum(["login", "file"])),
  loginIdField: loginIdFieldSchema.nullable(),
  isPartner: z.boolean(),
});
export type Institution = z.infer<typeof institutionSchema>;

export const institutionRoutes = {
  listInstitutions: defineRoute({
    method: "get",
    path: "/institutions",
    summary: "Search the institution catalogue, best match first",
    access: "user",
    query: offsetCursorQuerySchema.extend({
      q: createTextSchema(MAX_INSTITUTION_QUERY_LENGTH).optional(),
      type: institutionTypeSchema.optional(),
    }),
    responses: { 200: createListSchema(institutionSchema).extend({ total: z.int() }) },
  }),
  getInstitution: defineRoute({
    method: "get",
    path: "/institutions/:id",
    summary: "Get one institution",
    access: "user",
    params: z.object({ id: institutionIdSchema }),
    responses: { 200: institutionSchema },
  }),
};
