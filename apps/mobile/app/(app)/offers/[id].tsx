export { OfferDetailScreen as default } from "@/components/offers/OfferDetailScreen";
