import type { GroupFields } from "@tsuzuri/shared";
import type { TestUser } from "./users";

export function createGroup(user: TestUser, fields: Partial<GroupFields> = {}) {
  return user.api.createGroup({ body: { name: "Household", accountIds: [], ...fields } });
}
