export { InstitutionSearchScreen as default } from "@/components/linking/InstitutionSearchScreen";
