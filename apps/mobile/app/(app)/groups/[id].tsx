export { GroupEditScreen as default } from "@/components/groups/GroupEditScreen";
