import { z } from "zod";
import { timestampSchema } from "../dates";
import { planSchema } from "../plan";
import { languageSchema, profileSchema } from "../profile";
import { createTextSchema } from "../text";
import { createListSchema, defineRoute, idParamsSchema, noContent } from "./definition";

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** Accepts full-width characters, surrounding spaces and any letter case. */
const emailSchema = z
  .string()
  .max(254)
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .regex(z.regexes.email, "Invalid email address");

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** Accepts full-width digits, spaces and hyphens. */
export const verificationCodeSchema = z
  .string()
  .max(32)
  .normalize("NFKC")
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "Expected six digits");

const consentSchema = z.boolean().refine((isGiven) => isGiven, "This consent is required");
const deviceNameSchema = createTextSchema(100).optional();

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  consents: z.object({ terms: consentSchema, privacy: consentSchema, bankSharing: consentSchema }),
  language: languageSchema.optional(),
  deviceName: deviceNameSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  deviceName: deviceNameSchema,
});

const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  createdAt: timestampSchema,
  consentsAcceptedAt: timestampSchema,
  plan: planSchema,
  premiumUntil: timestampSchema.nullable(),
  ...profileSchema.shape,
});
export type User = z.infer<typeof userSchema>;

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const challengeSchema = z.object({ challengeId: z.uuid() });
const challengeAnswerSchema = challengeSchema.extend({ code: verificationCodeSchema });

const deviceSessionSchema = z.object({
  id: z.uuid(),
  deviceName: z.string().nullable(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const authRoutes = {
  signUp: defineRoute({
    method: "post",
    path: "/auth/signup",
    summary: "Register, start a session and mail a code that confirms the address",
    access: "public",
    body: signUpSchema,
    responses: { 201: signedInSchema },
  }),
  signIn: defineRoute({
    method: "post",
    path: "/auth/login",
    summary: "Sign in. With a confirmed address the answer is 202 and a code is mailed",
    access: "public",
    body: signInSchema,
    responses: { 200: signedInSchema, 202: challengeSchema },
  }),
  completeSignIn: defineRoute({
    method: "post",
    path: "/auth/login/code",
    summary: "Complete a sign-in with the mailed code",
    access: "public",
    body: challengeAnswerSchema.extend({ deviceName: deviceNameSchema }),
    responses: { 200: signedInSchema },
  }),
  signOut: defineRoute({
    method: "post",
    path: "/auth/logout",
    summary: "End the current session",
    access: "user",
    responses: noContent,
  }),
  confirmEmail: defineRoute({
    method: "post",
    path: "/auth/confirm-email",
    summary: "Confirm the address with the mailed code",
    access: "user",
    body: z.object({ code: verificationCodeSchema }),
    responses: { 200: userSchema },
  }),
  resendConfirmationCode: defineRoute({
    method: "post",
    path: "/auth/confirm-email/resend",
    summary: "Mail a new confirmation code, which replaces the previous one",
    access: "user",
    responses: noContent,
  }),
  requestPasswordReset: defineRoute({
    method: "post",
    path: "/auth/password-reset",
    summary: "Mail a reset code to a confirmed address. The answer is the same for any address",
    access: "public",
    body: z.object({ email: emailSchema }),
    responses: { 202: challengeSchema },
  }),
  completePasswordReset: defineRoute({
    method: "post",
    path: "/auth/password-reset/code",
    summary: "Set a new password with the mailed code, end every session and start a new one",
    access: "public",
    body: challengeAnswerSchema.extend({
      newPassword: newPasswordSchema,
      deviceName: deviceNameSchema,
    }),
    responses: { 200: signedInSchema },
  }),
  getMe: defineRoute({
    method: "get",
    path: "/me",
    summary: "Get the signed-in user",
    access: "user",
    responses: { 200: userSchema },
  }),
  updateMe: defineRoute({
    method: "patch",
    path: "/me",
    summary: "Update the profile, the language or the bank-sharing consent",
    access: "user",
    body: profileSchema.partial(),
    responses: { 200: userSchema },
  }),
  deleteMe: defineRoute({
    method: "delete",
    path: "/me",
    summary: "Delete the user with every session, credential, link and transaction",
    access: "user",
    body: z.object({ password: currentPasswordSchema }),
    responses: noContent,
  }),
  changePassword: defineRoute({
    method: "put",
    path: "/me/password",
    summary: "Change the password and end every other session",
    access: "user",
    body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
    responses: noContent,
  }),
  requestEmailChange: defineRoute({
    method: "post",
    path: "/me/email",
    summary: "Mail a code to a new address",
    access: "user",
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    responses: noContent,
  }),
  completeEmailChange: defineRoute({
    method: "post",
    path: "/me/email/code",
    summary: "Switch to the new address with the code that was mailed to it",
    access: "user",
    body: z.object({ code: verificationCodeSchema }),
    responses: { 200: userSchema },
  }),
  listSessions: defineRoute({
    method: "get",
    path: "/me/sessions",
    summary: "List the signed-in devices",
    access: "user",
    responses: { 200: createListSchema(deviceSessionSchema) },
  }),
  endOtherSessions: defineRoute({
    method: "delete",
    path: "/me/sessions",
    summary: "Sign every other device out",
    access: "user",
    responses: noContent,
  }),
  endSession: defineRoute({
    method: "delete",
    path: "/me/sessions/:id",
    summary: "Sign one device out",
    access: "user",
    params: idParamsSchema,
    responses: noContent,
  }),
};
