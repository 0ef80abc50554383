export { AccountDetailScreen as default } from "@/components/account-detail/AccountDetailScreen";
