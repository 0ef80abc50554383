export { FeedbackScreen as default } from "@/components/support/FeedbackScreen";
