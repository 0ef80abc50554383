export { ConfirmEmailScreen as default } from "@/components/security/ConfirmEmailScreen";
