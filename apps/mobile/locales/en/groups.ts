import type { groups as source } from "../ja/groups";
import type { Translation } from "../translation";

export const groups: Translation<typeof source> = {
  title: "Groups",
  group: "Group",
  everything: "All accounts and cash",
  manage: "Create or edit groups",
  create: "Create a group",
  newTitle: "New group",
  edit: "Edit group",
  emptyTitle: "No groups yet",
  emptyMessage:
    "Gather accounts under a name such as Household or Personal, then view Transactions and Analysis for just those.",
  name: "Group name",
  namePlaceholder: "For example, Household",
  members: "Accounts to include",
  membersRequired: "Choose at least one account, or cash",
  noMembers: "No accounts",
  cash: "Cash",
  cashHint: "Manual and receipt entries",
  saved: "Group saved",
  delete: "Delete this group",
  deleteTitle: "Delete “{{name}}”?",
  deleteMessage: "Its accounts and their transactions stay.",
  deleted: "Group deleted",
  limitTitle: "The free plan has one group",
  limitMessage: "With Premium you can create as many as you need.",
  downgradeMessage: "The others are read-only. Open one to make it your editable group instead.",
  readOnlyMessage:
    "The free plan has one editable group. If you choose this one, the current one becomes read-only.",
  makeEditable: "Choose this group",
  errors: {
    group_limit_reached: "The free plan has one group. With Premium you can create more.",
    group_read_only: "This group is read-only on the free plan.",
    too_many_groups: "You can have up to {{limit}} groups.",
  },
};
