export { TransactionEditScreen as default } from "@/components/transaction-edit/TransactionEditScreen";
