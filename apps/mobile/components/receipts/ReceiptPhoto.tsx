import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, Pressable, StyleSheet, View } from "react-native";
import { BottomSheet, IconCircle } from "@/components/ui";
import { opacities, radius, spacing } from "@/constants/theme";

const DEFAULT_ASPECT_RATIO = 3 / 4;

function FullPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  return (
    <Image
      accessible
      aria-label={t("receipts.photo.title")}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.fullPhoto, { aspectRatio }]}
    />
  );
}

/** A thumbnail that opens the photo at the width of the screen. */
export function ReceiptPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t("receipts.photo.open")}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.thumbnail, pressed && { opacity: opacities.pressed }]}
      >
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        <View style={styles.expandIcon}>
          <IconCircle name="expand-outline" tone="neutral" size={24} />
        </View>
      </Pressable>
      <BottomSheet
        isVisible={isOpen}
        isPadded={false}
        title={t("receipts.photo.title")}
        onClose={() => setIsOpen(false)}
      >
        <FullPhoto uri={uri} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 80, borderRadius: radius.card, overflow: "hidden" },
  expandIcon: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
  fullPhoto: { width: "100%" },
});
