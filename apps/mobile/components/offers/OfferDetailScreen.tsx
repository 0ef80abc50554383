import type { Offer } from "@tsuzuri/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, EmptyState, LinkBanner, QueryContent, Screen, Text } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useOffers } from "@/hooks/useOffers";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { OfferCard } from "./OfferCard";
import { OfferValidity } from "./OfferValidity";

function OfferDetail({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const serviceInfo = useServiceInfo();
  return (
    <>
      <View>
        <OfferCard offer={offer}>
          <Text role="heading" variant="heading">
            {offer.title}
          </Text>
          <OfferValidity offer={offer} />
          <Text selectable>{offer.body}</Text>
        </OfferCard>
      </View>
      {offer.targetTags.length > 0 && (
        <LinkBanner
          message={t("offers.targetingNote")}
          onPress={() => router.navigate("/settings/data-sharing")}
        />
      )}
      <Text variant="small" color="textMuted">
        {t("offers.publisherNote", serviceInfo)}
      </Text>
    </>
  );
}

export function OfferDetailScreen() {
  const { t } = useTranslation();
  const { openBrowser } = useServices();
  const showError = useErrorToast();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOffers();
  const offer = query.data?.find((item) => item.id === id);
  const linkUrl = offer?.linkUrl;

  return (
    <Screen
      title={t("offers.detailTitle")}
      footer={
        linkUrl && (
          <Button
            icon="open-outline"
            label={t("offers.openLink")}
            onPress={() => void openBrowser(linkUrl).catch(showError)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {() =>
          offer ? (
            <OfferDetail offer={offer} />
          ) : (
            <EmptyState
              icon="gift-outline"
              tone="neutral"
              title={t("offers.unavailable")}
              action={{ label: t("offers.seeAll"), onPress: () => router.dismissTo("/offers") }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
