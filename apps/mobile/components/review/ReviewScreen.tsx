import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Screen, SegmentedControl } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useReviewItems, useSuggestedPairs } from "@/hooks/useReview";
import { MerchantReview } from "./MerchantReview";
import { PairReview } from "./PairReview";

const LISTS = ["merchants", "pairs"] as const;

export function ReviewScreen() {
  const { t } = useTranslation();
  const selectedList = useLocalSearchParams().list === "pairs" ? "pairs" : "merchants";
  const counts = {
    merchants: useReviewItems().data?.total,
    pairs: useSuggestedPairs().data?.total,
  };
  const options = LISTS.map((list) => {
    const title = t(`review.${list}.title`);
    return { value: list, label: counts[list] ? `${title} (${counts[list]})` : title };
  });

  return (
    <Screen title={t("review.title")} isScrollable={false}>
      <View style={styles.selector}>
        <SegmentedControl
          label={t("review.title")}
          options={options}
          value={selectedList}
          onChange={(list) => router.setParams({ list })}
        />
      </View>
      {selectedList === "pairs" ? <PairReview /> : <MerchantReview />}
    </Screen>
  );
}

const styles = StyleSheet.create({ selector: { padding: spacing.lg } });
