import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LinkBanner } from "@/components/ui";
import { useReviewItems, useSuggestedPairs } from "@/hooks/useReview";

/**
 * Renders nothing while there is nothing to review. Pairs open first, because the legs of an
 * unconfirmed transfer are also listed as uncategorised.
 */
export function ReviewPrompt() {
  const { t } = useTranslation();
  const merchantCount = useReviewItems().data?.total ?? 0;
  const pairCount = useSuggestedPairs().data?.total ?? 0;
  const summaries = [
    ...(merchantCount > 0 ? [t("review.prompt.merchants", { count: merchantCount })] : []),
    ...(pairCount > 0 ? [t("review.prompt.pairs", { count: pairCount })] : []),
  ];

  if (summaries.length === 0) return null;
  return (
    <LinkBanner
      isEdgeToEdge
      icon="checkmark-done"
      message={summaries.join(" · ")}
      onPress={() => router.navigate(pairCount > 0 ? "/review?list=pairs" : "/review")}
    />
  );
}
