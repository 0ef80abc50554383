export { DataSharingScreen as default } from "@/components/data-sharing/DataSharingScreen";
