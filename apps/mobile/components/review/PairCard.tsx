import type { SuggestedPair } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LedgerRow } from "@/components/transactions/LedgerRow";
import { Button, ErrorBanner, ListCard, Text, useToast } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useLedgerMutation } from "@/hooks/useLedgerMutation";

type Answer = "confirmPair" | "dismissPair";

export function PairCard({ pair: { kind, transaction, counterpart } }: { pair: SuggestedPair }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const body = { transactionId: transaction.id, counterpartId: counterpart.id };
  const { mutate, variables, isPending, error } = useLedgerMutation(
    (api, answer: Answer) => api[answer]({ body }),
    (_result, answer) =>
      showToast(
        t(answer === "confirmPair" ? `review.pairs.${kind}.confirmed` : "review.pairs.dismissed"),
      ),
  );

  const getButtonProps = (answer: Answer) => ({
    isCompact: true,
    isLoading: isPending && variables === answer,
    isDisabled: isPending && variables !== answer,
    style: styles.button,
    onPress: () => mutate(answer),
  });

  return (
    <ListCard>
      <View style={styles.section}>
        <Text role="heading" variant="bodyBold">
          {t(`review.pairs.${kind}.question`)}
        </Text>
        <Text variant="small" color="textMuted">
          {t(`review.pairs.${kind}.effect`)}
        </Text>
      </View>
      <LedgerRow transaction={transaction} hasDate />
      <LedgerRow transaction={counterpart} hasDate />
      <View style={styles.section}>
        <ErrorBanner error={error} />
        <View style={styles.buttons}>
          <Button
            label={t("review.pairs.dismiss")}
            variant="secondary"
            {...getButtonProps("dismissPair")}
          />
          <Button label={t(`review.pairs.${kind}.confirm`)} {...getButtonProps("confirmPair")} />
        </View>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
