export { UnsentEntryScreen as default } from "@/components/entry/UnsentEntryScreen";
