export { LoginActivityScreen as default } from "@/components/account-detail/LoginActivityScreen";
