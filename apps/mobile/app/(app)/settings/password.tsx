export { ChangePasswordScreen as default } from "@/components/security/ChangePasswordScreen";
