import { z } from "zod";
import { timestampSchema } from "../dates";
import { languageSchema } from "../profile";
import { createTextSchema } from "../text";
import { defineRoute } from "./definition";

export const MAX_FEEDBACK_LENGTH = 5000;

export const feedbackKindSchema = z.enum(["feedback", "bug", "question"]);
export type FeedbackKind = z.infer<typeof feedbackKindSchema>;

const feedbackFieldsSchema = z.object({
  kind: feedbackKindSchema,
  text: createTextSchema(MAX_FEEDBACK_LENGTH).trim().min(1),
});
export type FeedbackFields = z.infer<typeof feedbackFieldsSchema>;

export const pageNameSchema = z.enum(["faq", "terms", "privacy", "delete-account"]);
export type PageName = z.infer<typeof pageNameSchema>;

export const supportRoutes = {
  sendFeedback: defineRoute({
    method: "post",
    path: "/feedback",
    summary: "Store a message and mail it to support",
    access: "user",
    body: feedbackFieldsSchema,
    responses: {
      201: feedbackFieldsSchema.extend({
        id: z.uuid(),
        userId: z.uuid(),
        isPriority: z.boolean(),
        createdAt: timestampSchema,
      }),
    },
  }),
  getPage: defineRoute({
    method: "get",
    path: "/pages/:name",
    summary: "Get the FAQ, the terms, the privacy policy or the account deletion guide",
    access: "public",
    params: z.object({ name: pageNameSchema }),
    query: z.object({ language: languageSchema.default("ja") }),
    responseMediaType: "text/html",
    responses: { 200: z.string() },
  }),
};
