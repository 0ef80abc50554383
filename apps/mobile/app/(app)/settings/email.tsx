export { ChangeEmailScreen as default } from "@/components/security/ChangeEmailScreen";
