import { z } from "zod";
import { FREE_GROUP_LIMIT } from "../plan";
import { createTextSchema } from "../text";
import { createListSchema, defineRoute, idParamsSchema, noContent } from "./definition";

export const MAX_GROUP_NAME_LENGTH = 40;
/** Bounds the size of the list on any plan. */
export const MAX_GROUPS = 500;
const MAX_GROUP_ACCOUNTS = 1000;

export const groupFieldsSchema = z.object({
  name: createTextSchema(MAX_GROUP_NAME_LENGTH).trim().min(1),
  accountIds: z.array(z.guid().toLowerCase()).max(MAX_GROUP_ACCOUNTS),
  /** Whether manual and receipt entries, which have no account, belong to the group. */
  includesCash: z.boolean(),
});
export type GroupFields = z.infer<typeof groupFieldsSchema>;

const groupSchema = groupFieldsSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  /** Beyond the plan's group limit: it still filters and can be deleted, but cannot be edited. */
  readOnly: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupRoutes = {
  listGroups: defineRoute({
    method: "get",
    path: "/groups",
    summary: "List every group, oldest first, with the plan's group limit",
    access: "user",
    responses: { 200: createListSchema(groupSchema).extend({ groupLimit: z.int().nullable() }) },
  }),
  createGroup: defineRoute({
    method: "post",
    path: "/groups",
    summary: "Create a group. Past the plan's limit the answer is 402 group_limit_reached",
    access: "user",
    body: groupFieldsSchema.extend({ includesCash: z.boolean().default(false) }),
    responses: { 201: groupSchema },
  }),
  chooseActiveGroups: defineRoute({
    method: "put",
    path: "/groups/active",
    summary: "Choose the group that stays editable on the free plan",
    access: "user",
    body: z.object({ groupIds: z.array(z.guid()).max(FREE_GROUP_LIMIT) }),
    responses: noContent,
  }),
  updateGroup: defineRoute({
    method: "patch",
    path: "/groups/:id",
    summary: "Rename a group or replace its members. A read-only group is 402 group_read_only",
    access: "user",
    params: idParamsSchema,
    body: groupFieldsSchema.partial(),
    responses: { 200: groupSchema },
  }),
  deleteGroup: defineRoute({
    method: "delete",
    path: "/groups/:id",
    summary: "Delete a group. Its accounts and their transactions stay",
    access: "user",
    params: idParamsSchema,
    responses: noContent,
  }),
};
