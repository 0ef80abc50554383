import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Banner, Button, Screen } from "@/components/ui";
import { useEntitlements } from "@/hooks/useEntitlements";
import { goBack } from "@/lib/navigation";
import { benefitSchema } from "@/lib/paywall";
import { AlertingAccounts } from "./AlertingAccounts";
import { FeaturedBenefit, OtherBenefits } from "./Benefits";
import { PurchaseControls } from "./PurchaseControls";
import { RenewalTerms } from "./RenewalTerms";
import { usePurchaseFlow } from "./usePurchaseFlow";

export function PaywallScreen() {
  const { t } = useTranslation();
  const benefit = benefitSchema.catch("push").parse(useLocalSearchParams().benefit);
  const isPremium = useEntitlements()?.plan === "premium";
  const purchaseFlow = usePurchaseFlow();

  const footer = isPremium ? (
    <>
      <Banner tone="success" message={t("premium.paywall.alreadyPremium")} />
      <Button label={t("common.done")} onPress={goBack} />
    </>
  ) : (
    <PurchaseControls {...purchaseFlow} />
  );

  return (
    <Screen title={t("premium.paywall.title")} footer={footer}>
      <FeaturedBenefit benefit={benefit} />
      <AlertingAccounts />
      <OtherBenefits featuredBenefit={benefit} />
      <RenewalTerms />
    </Screen>
  );
}
