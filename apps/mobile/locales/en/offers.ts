import type { offers as source } from "../ja/offers";
import type { Translation } from "../translation";

export const offers: Translation<typeof source> = {
  title: "Offers",
  detailTitle: "Offer",
  carouselTitle: "Offers from {{partnerBankName}}",
  seeAll: "All offers",
  until: "Until {{date}}",
  targeted: "For you",
  targetingNote: "Chosen from the data that you share. See what is shared",
  publisherNote:
    "Offers are published by {{partnerBankName}}. Ask the bank about their conditions.",
  openLink: "Open the bank’s website",
  empty: "No offers right now",
  emptyMessage: "New ones will appear on Home.",
  unavailable: "This offer is no longer available",
};
