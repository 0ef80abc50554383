import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Section } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useOffers } from "@/hooks/useOffers";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { OfferLink } from "./OfferCard";

const MAX_CARD_COUNT = 5;
/** Leaves the edge of the next card visible on a 320-point screen. */
const CARD_WIDTH = 256;

export function OfferCarousel() {
  const { t } = useTranslation();
  const serviceInfo = useServiceInfo();
  const offers = useOffers().data ?? [];
  const [firstOffer] = offers;
  if (firstOffer === undefined) return null;

  return (
    <Section
      title={t("offers.carouselTitle", serviceInfo)}
      action={{ label: t("offers.seeAll"), onPress: () => router.navigate("/offers") }}
    >
      {offers.length === 1 ? (
        <OfferLink offer={firstOffer} />
      ) : (
        <FlatList
          horizontal
          data={offers.slice(0, MAX_CARD_COUNT)}
          renderItem={({ item }) => <OfferLink offer={item} style={styles.card} />}
          snapToInterval={CARD_WIDTH + spacing.md}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { width: CARD_WIDTH },
});
