/** The format of a site profile. docs/site-profiles.md describes each field. */
import { institutionIdSchema, loginIdFieldSchema, subAccountKindSchema } from "@tsuzuri/shared";
import { load } from "cheerio/slim";
import { z } from "zod";

export const DEFAULT_SESSION_LIMIT = 10;

function isValidSelector(selector: string): boolean {
  try {
    load("<p></p>").root().find(selector);
    return true;
  } catch {
    return false;
  }
}

const selectorSchema = z.string().min(1).refine(isValidSelector, "Expected a CSS selector");
const httpsUrlSchema = z.url({ protocol: /^https$/, error: "Expected an https URL", abort: true });
const originSchema = httpsUrlSchema.refine(
  (url) => new URL(url).origin === url,
  "Expected an origin, with no path or trailing slash",
);

/** `selector` is required so that a transaction's text cannot pass for the site's own wording. */
const pageMatcherSchema = z.strictObject({
  selector: selectorSchema,
  text: z.string().trim().min(1).optional(),
});
export type PageMatcher = z.infer<typeof pageMatcherSchema>;

const dateFieldSchema = z.strictObject({
  source: z.enum(["from", "to"]),
  format: z
    .string()
    .regex(
      /^[^A-Za-z]*((yyyy|MM?|dd?)[^A-Za-z]*){1,3}$/,
      "Expected a format built of yyyy, MM, M, dd and d",
    ),
});
export type DateField = z.infer<typeof dateFieldSchema>;

const credentialFieldSchema = z.discriminatedUnion("source", [
  z.strictObject({
    source: z.literal("loginId"),
    /** A capture group of `loginIdField.format.pattern`, for an ID split over several inputs. */
    group: z.int().min(1).optional(),
  }),
  z.strictObject({ source: z.literal("password") }),
]);

function createFormStepSchema<Field extends z.ZodType>(fieldSchema: Field, sources: string) {
  const error = `Expected a constant string, or an object whose source is ${sources}`;
  return z.strictObject({
    form: selectorSchema,
    button: selectorSchema.optional(),
    fields: z.record(z.string(), z.union([z.string(), fieldSchema], { error })).default({}),
  });
}

const loginStepSchema = createFormStepSchema(credentialFieldSchema, "loginId or password");
export type LoginStep = z.infer<typeof loginStepSchema>;

const stepSchema = z.union(
  [
    z.strictObject({ link: selectorSchema }),
    z.strictObject({ url: httpsUrlSchema }),
    createFormStepSchema(dateFieldSchema, "from or to"),
  ],
  { error: "Expected a link, url or form step, whose fields are constants or dates" },
);
export type Step = z.infer<typeof stepSchema>;
const stepsSchema = z.array(stepSchema).max(10).default([]);

const pageMeaningSchema = z.enum([
  "wrong_login",
  "maintenance",
  "session_in_use",
  "one_time_code",
  "extra_verification",
  "password_expired",
  "notice_to_read",
  "login_locked",
]);
export type PageMeaning = z.infer<typeof pageMeaningSchema>;

const statementSourceSchema = z.strictObject({
  steps: stepsSchema,
  download: stepSchema.optional(),
  table: selectorSchema.optional(),
  noRows: pageMatcherSchema.optional(),
  nextPage: stepSchema.optional(),
  previousMonth: stepSchema.optional(),
  historyMonths: z.int().min(1).max(1200).optional(),
});
export type StatementSource = z.infer<typeof statementSourceSchema>;

const subAccountGroupSchema = z.strictObject({
  key: z.string().regex(/^[a-z][a-z_]{0,31}$/, "Expected lower-case letters and underscores"),
  kind: subAccountKindSchema,
  item: selectorSchema,
  isOptional: z.boolean().default(false),
  name: z.union([z.string().min(1), z.strictObject({ selector: selectorSchema })]),
  identifier: selectorSchema.optional(),
  balance: z
    .strictObject({ selector: selectorSchema, isDebt: z.boolean().default(false) })
    .optional(),
  statement: statementSourceSchema,
});
export type SubAccountGroup = z.infer<typeof subAccountGroupSchema>;

export const siteProfileShapeSchema = z.strictObject({
  version: z.literal(1),
  institutionIds: z.array(institutionIdSchema).min(1),
  origins: z.array(originSchema).min(1),
  encoding: z.enum(["shift_jis", "utf-8"]),
  maxConcurrentSessions: z.int().min(1).max(50).default(DEFAULT_SESSION_LIMIT),
  loginIdField: loginIdFieldSchema.strict(),
  login: z.strictObject({
    url: httpsUrlSchema,
    steps: z.array(loginStepSchema).min(1).max(5),
    success: pageMatcherSchema,
    skippableNotices: z.array(pageMatcherSchema.extend({ next: stepSchema })).default([]),
  }),
  knownPages: z.array(pageMatcherSchema.extend({ meaning: pageMeaningSchema })),
  accountList: z
    .strictObject({ steps: stepsSchema, isSingleUse: z.boolean().default(false) })
    .prefault({}),
  subAccounts: z.array(subAccountGroupSchema).min(1),
  logout: stepSchema,
});
export type SiteProfile = z.output<typeof siteProfileShapeSchema>;
export type SiteProfileInput = z.input<typeof siteProfileShapeSchema>;
