import { z } from "zod";
import {
  alertSettingsSchema,
  deviceRegistrationSchema,
  noticeSchema,
} from "../notification-schemas";
import { createListSchema, defineRoute, noContent } from "./definition";

const unreadCountSchema = z.object({ unreadCount: z.int() });

export const notificationRoutes = {
  getAlertSettings: defineRoute({
    method: "get",
    path: "/alert-settings",
    summary: "Get the notification settings",
    access: "user",
    responses: { 200: alertSettingsSchema },
  }),
  updateAlertSettings: defineRoute({
    method: "put",
    path: "/alert-settings",
    summary: "Change the given notification settings. Turning an alert on needs premium",
    access: "user",
    body: alertSettingsSchema.partial(),
    responses: { 200: alertSettingsSchema },
  }),
  registerDevice: defineRoute({
    method: "post",
    path: "/devices",
    summary: "Send this user's pushes to a device token, until this session ends",
    access: "user",
    body: deviceRegistrationSchema,
    responses: noContent,
  }),
  listNotices: defineRoute({
    method: "get",
    path: "/notices",
    summary: "List announced transactions and stopped links, newest first",
    access: "user",
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/, "Expected a list's nextCursor")
        .optional(),
    }),
    responses: { 200: createListSchema(noticeSchema) },
  }),
  countUnreadNotices: defineRoute({
    method: "get",
    path: "/notices/unread-count",
    summary: "Count the unread notices",
    access: "user",
    responses: { 200: unreadCountSchema },
  }),
  markNoticesRead: defineRoute({
    method: "post",
    path: "/notices/read",
    summary: "Mark a notice and all older ones as read",
    access: "user",
    body: z.object({ newestId: z.guid() }),
    responses: { 200: unreadCountSchema },
  }),
  sendTestNotice: defineRoute({
    method: "post",
    path: "/notices/test",
    summary: "Send a test push to every registered device, or a test e-mail",
    access: "user",
    body: z.object({ medium: z.enum(["push", "mail"]) }),
    responses: { 202: z.object({ deliveryCount: z.int() }) },
  }),
};
