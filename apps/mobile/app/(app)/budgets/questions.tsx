export { QuestionsScreen as default } from "@/components/budget/QuestionsScreen";
