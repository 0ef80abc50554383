export { LinkProgressScreen as default } from "@/components/linking/LinkProgressScreen";
