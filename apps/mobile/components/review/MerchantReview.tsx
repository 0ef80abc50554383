import type { ReviewItem } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { CategoryGrid } from "@/components/categories/CategoryGrid";
import { EmptyState, ErrorBanner, QueryContent, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useLedgerMutation } from "@/hooks/useLedgerMutation";
import { useReviewItems, useSuggestedPairs } from "@/hooks/useReview";
import { goBack } from "@/lib/navigation";
import { LastChoiceBar, type MerchantChoice } from "./LastChoiceBar";
import { MerchantCard } from "./MerchantCard";

/** Asks for the category of one uncategorised merchant at a time. */
export function MerchantReview() {
  const { t } = useTranslation();
  const query = useReviewItems();
  const pairCount = useSuggestedPairs().data?.total ?? 0;
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [lastChoice, setLastChoice] = useState<MerchantChoice | null>(null);
  const categorization = useLedgerMutation(
    (api, { transaction, categoryId }: MerchantChoice) =>
      api.updateTransaction({
        params: { id: transaction.id },
        body: { categoryId, applyToPast: true },
      }),
    (_transaction, choice) => setLastChoice(choice),
  );
  const nextAction =
    pairCount > 0
      ? { label: t("review.merchants.next"), onPress: () => router.setParams({ list: "pairs" }) }
      : { label: t("common.done"), onPress: goBack };

  function renderEnd(skippedCount: number) {
    if (skippedCount > 0) {
      return (
        <EmptyState
          icon="play-skip-forward-outline"
          title={t("review.merchants.skipped", { count: skippedCount })}
          action={{ label: t("review.merchants.restart"), onPress: () => setSkippedIds([]) }}
        />
      );
    }
    return (
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t("review.merchants.doneTitle")}
        message={t("review.merchants.doneMessage")}
        action={nextAction}
      />
    );
  }

  function renderNextItem({ items }: { items: ReviewItem[] }) {
    const item = items.find(({ latest }) => !skippedIds.includes(latest.id));
    if (!item) return <View style={styles.inset}>{renderEnd(items.length)}</View>;
    return (
      <>
        <View style={styles.inset}>
          <MerchantCard
            item={item}
            isSaving={categorization.isPending}
            onSkip={() => setSkippedIds([...skippedIds, item.latest.id])}
          />
        </View>
        <ScrollView key={item.latest.id}>
          <Text variant="caption" color="textMuted" style={styles.instruction}>
            {t("review.merchants.instruction")}
          </Text>
          <CategoryGrid
            isInflow={item.total > 0}
            hiddenCategoryId="uncategorised"
            isDisabled={categorization.isPending}
            onSelect={(categoryId) =>
              categorization.mutate({ transaction: item.latest, categoryId })
            }
          />
        </ScrollView>
      </>
    );
  }

  return (
    <>
      <View style={styles.fill}>
        <QueryContent query={query} fallbackStyle={styles.inset}>
          {renderNextItem}
        </QueryContent>
      </View>
      <ErrorBanner error={categorization.error} />
      {lastChoice && <LastChoiceBar choice={lastChoice} onChange={categorization.mutate} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  instruction: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
});
