export { QuickEntryScreen as default } from "@/components/entry/QuickEntryScreen";
