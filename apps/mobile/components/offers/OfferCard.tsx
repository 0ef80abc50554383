import type { Offer } from "@tsuzuri/shared";
import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Card, Text } from "@/components/ui";
import { opacities, spacing } from "@/constants/theme";
import { OfferImage } from "./OfferImage";
import { OfferValidity } from "./OfferValidity";

/** A card with the offer's image above `children`. */
export function OfferCard({ offer, children }: PropsWithChildren<{ offer: Offer }>) {
  return (
    <Card style={styles.card}>
      <OfferImage key={offer.imageUrl} url={offer.imageUrl} />
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

export function OfferLink({ offer, style }: { offer: Offer; style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/offers/${offer.id}`)}
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
    >
      <OfferCard offer={offer}>
        <Text variant="bodyBold" numberOfLines={3}>
          {offer.title}
        </Text>
        <OfferValidity offer={offer} />
      </OfferCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: "hidden" },
  content: { gap: spacing.sm, padding: spacing.lg },
});
