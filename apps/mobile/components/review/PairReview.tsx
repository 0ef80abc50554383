import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState, QueryContent } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useReviewItems, useSuggestedPairs } from "@/hooks/useReview";
import { goBack } from "@/lib/navigation";
import { PairCard } from "./PairCard";

export function PairReview() {
  const { t } = useTranslation();
  const query = useSuggestedPairs();
  const merchantCount = useReviewItems().data?.total ?? 0;
  const nextAction =
    merchantCount > 0
      ? { label: t("review.pairs.next"), onPress: () => router.setParams({ list: "merchants" }) }
      : { label: t("common.done"), onPress: goBack };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryContent
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="checkmark"
            tone="success"
            title={t("review.pairs.doneTitle")}
            message={t("review.pairs.doneMessage")}
            action={nextAction}
          />
        }
      >
        {({ items }) =>
          items.map((pair) => (
            <PairCard key={`${pair.transaction.id}:${pair.counterpart.id}`} pair={pair} />
          ))
        }
      </QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
