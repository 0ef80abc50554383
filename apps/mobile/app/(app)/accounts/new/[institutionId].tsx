export { LinkInstitutionScreen as default } from "@/components/linking/LinkInstitutionScreen";
