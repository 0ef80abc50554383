import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui";
import { useColors } from "@/hooks/useColors";

/** Decorative. Shows an icon until the image has loaded, and if it cannot be. */
export function OfferImage({ url }: { url: string }) {
  const { foreground, background } = useColors().tones.info;
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: background }]}>
      {!isLoaded && <Icon name="gift-outline" size={32} tint={foreground} />}
      <Image
        source={{ uri: url }}
        style={StyleSheet.absoluteFill}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, alignItems: "center", justifyContent: "center" },
});
