export { ActiveAccountsScreen as default } from "@/components/premium/ActiveAccountsScreen";
