export { ReenterLoginScreen as default } from "@/components/linking/ReenterLoginScreen";
