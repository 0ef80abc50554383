export { DeleteUserScreen as default } from "@/components/security/DeleteUserScreen";
