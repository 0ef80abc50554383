import type { Transaction, TransactionEdit } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Banner, ErrorBanner, ListCard, ListRow } from "@/components/ui";
import { useLedgerMutation } from "@/hooks/useLedgerMutation";

/** Says why a row is left out of the totals, with the one tap that changes it. */
export function CountingNotice({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { id, notCounted, forceCounted } = transaction;
  const update = useLedgerMutation((api, body: TransactionEdit) =>
    api.updateTransaction({ params: { id }, body }),
  );

  const createAction = (label: string, edit: TransactionEdit) => ({
    label,
    isDisabled: update.isPending,
    onPress: () => update.mutate(edit),
  });

  function renderReason({ reason, counterpartAccountName }: NonNullable<typeof notCounted>) {
    const account = counterpartAccountName ?? t("transactionEdit.counting.otherRecord");
    // Both legs of a card bill have this reason. The inflow is the one on the card.
    const reasonKey = reason === "card_bill" && transaction.amount > 0 ? "card_repayment" : reason;
    const edit = reason === "excluded" ? { excluded: false } : { forceCounted: true };
    return (
      <Banner
        title={t("transactionEdit.counting.title")}
        message={t(`transactionEdit.counting.reasons.${reasonKey}`, { account })}
        action={
          reason === "points" ? undefined : createAction(t("transactionEdit.counting.count"), edit)
        }
      />
    );
  }

  return (
    <>
      {notCounted && renderReason(notCounted)}
      {!notCounted && forceCounted && (
        <Banner
          tone="success"
          message={t("transactionEdit.counting.forced")}
          action={createAction(t("transactionEdit.counting.undo"), { forceCounted: false })}
        />
      )}
      <ErrorBanner error={update.error} />
      {notCounted?.counterpartId && (
        <ListCard>
          <ListRow
            icon="link-outline"
            title={t("transactionEdit.counting.openCounterpart")}
            onPress={() => router.push(`/transactions/${notCounted.counterpartId}`)}
          />
        </ListCard>
      )}
    </>
  );
}
