import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { Icon } from "@/components/ui";
import { opacities, radius, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

/** Floats over the bottom right corner of a tab. */
export function QuickEntryButton() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={t("entry.title")}
      onPress={() => router.navigate("/entry/new")}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.primary, boxShadow: `0 4px 12px -2px ${colors.backdrop}` },
        pressed && { opacity: opacities.pressed },
      ]}
    >
      <Icon name="pencil" size={24} color="onPrimary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
