import { GroupForm } from "./GroupForm";

export function NewGroupScreen() {
  return <GroupForm />;
}
