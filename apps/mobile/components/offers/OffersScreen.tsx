import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Screen, Text } from "@/components/ui";
import { useOffers } from "@/hooks/useOffers";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { OfferLink } from "./OfferCard";

export function OffersScreen() {
  const { t } = useTranslation();
  const serviceInfo = useServiceInfo();
  const query = useOffers();
  return (
    <Screen title={t("offers.title")} onRefresh={query.refetch}>
      <QueryContent
        query={query}
        isEmpty={(offers) => offers.length === 0}
        empty={
          <EmptyState
            icon="gift-outline"
            tone="neutral"
            title={t("offers.empty")}
            message={t("offers.emptyMessage")}
          />
        }
      >
        {(offers) => offers.map((offer) => <OfferLink key={offer.id} offer={offer} />)}
      </QueryContent>
      <Text variant="small" color="textMuted">
        {t("offers.publisherNote", serviceInfo)}
      </Text>
    </Screen>
  );
}
