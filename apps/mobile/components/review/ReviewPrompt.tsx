import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { Icon, Text } from "@/components/ui";
import { opacities, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useReviewItems, useSuggestedPairs } from "@/hooks/useReview";

/**
 * Renders nothing while there is nothing to review. Pairs open first, because the legs of an
 * unconfirmed transfer are also listed as uncategorised.
 */
export function ReviewPrompt() {
  const { t } = useTranslation();
  const { foreground, background } = useColors().tones.info;
  const merchantCount = useReviewItems().data?.total ?? 0;
  const pairCount = useSuggestedPairs().data?.total ?? 0;
  const summaries = [
    ...(merchantCount > 0 ? [t("review.prompt.merchants", { count: merchantCount })] : []),
    ...(pairCount > 0 ? [t("review.prompt.pairs", { count: pairCount })] : []),
  ];

  if (summaries.length === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(pairCount > 0 ? "/review?list=pairs" : "/review")}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: background },
        pressed && { opacity: opacities.pressed },
      ]}
    >
      <Icon name="checkmark-done" size={18} tint={foreground} />
      <Text variant="label" style={[styles.summary, { color: foreground }]}>
        {summaries.join(" · ")}
      </Text>
      <Icon name="chevron-forward" size={16} tint={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  summary: { flex: 1 },
});
