export { BudgetEditScreen as default } from "@/components/budget/BudgetEditScreen";
