import { useQuery } from "@tanstack/react-query";
import { PREMIUM_PRODUCT_ID } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Button, Skeleton, Text } from "@/components/ui";
import { spacing, typography } from "@/constants/theme";
import { useServices } from "@/context/runtime";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { PurchaseFlow } from "./usePurchaseFlow";

/** The store's price, with the subscribe and restore buttons. */
export function PurchaseControls({ startAction, runningAction, failure }: PurchaseFlow) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const priceQuery = useQuery({
    queryKey: ["billing", "getPrice"],
    queryFn: () => billing.getPrice(PREMIUM_PRODUCT_ID),
    // A cached price could differ from the one that the store charges.
    gcTime: 0,
    meta: { persist: false },
  });
  const price = priceQuery.data;

  return (
    <>
      {!isOnline && <Banner tone="warning" message={t("common.connection.required")} />}
      {isOnline && failure && <Banner {...failure} />}
      {isOnline && priceQuery.isLoadingError && (
        <Banner
          tone="warning"
          message={t("premium.paywall.priceUnavailable")}
          action={{ label: t("common.retry"), onPress: () => void priceQuery.refetch() }}
        />
      )}
      <View style={styles.price}>
        {priceQuery.isLoading && <Skeleton width="50%" height={typography.title.lineHeight} />}
        {price !== undefined && (
          <>
            <Text variant="title">{t("premium.paywall.price", { price })}</Text>
            <Text variant="small" color="textMuted">
              {t("premium.paywall.renewalSummary")}
            </Text>
          </>
        )}
      </View>
      <View>
        <Button
          label={t("premium.paywall.subscribe")}
          isLoading={runningAction === "purchase"}
          isDisabled={!isOnline || price === undefined || runningAction === "restore"}
          onPress={() => startAction("purchase")}
        />
        <Button
          label={t("premium.paywall.restore")}
          variant="text"
          isCompact
          isLoading={runningAction === "restore"}
          isDisabled={!isOnline || runningAction === "purchase"}
          onPress={() => startAction("restore")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  price: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
});
