export { SuggestionScreen as default } from "@/components/budget/SuggestionScreen";
