import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_MEMO_LENGTH, type Transaction } from "@tsuzuri/shared";
import { useState } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SavedReceipt } from "@/components/receipts/SavedReceipt";
import { useRemoveReceiptImage } from "@/components/receipts/useRemoveReceiptImage";
import { DeleteButton } from "@/components/transactions/DeleteButton";
import {
  FormTextField,
  ListCard,
  Screen,
  SubmitButton,
  SwitchRow,
  useDiscardGuard,
  useToast,
} from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";
import {
  createTransactionFormSchema,
  toFormValues,
  toTransactionEdit,
} from "@/lib/transaction-form";
import { CategoryFields } from "./CategoryFields";
import { CountingNotice } from "./CountingNotice";
import { OriginalValues } from "./OriginalValues";
import { PastRowsDialog, type PastRowsOffer } from "./PastRowsDialog";
import { StatementFields } from "./StatementFields";
import { TransactionSummary } from "./TransactionSummary";

export function TransactionForm({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const refreshLedger = useRefreshLedger();
  const removeReceiptImage = useRemoveReceiptImage();
  const [pastRowsOffer, setPastRowsOffer] = useState<PastRowsOffer | null>(null);
  const form = useForm({
    resolver: zodResolver(createTransactionFormSchema(transaction)),
    // A sync can change the row while it is open. Untouched fields follow, and typed ones stay.
    values: toFormValues(transaction),
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  const { discardDialog, leaveScreen } = useDiscardGuard(hasChanges);

  function closeScreen(toastMessage: string) {
    setPastRowsOffer(null);
    showToast(toastMessage);
    leaveScreen();
  }

  function closeAfterDeletion() {
    if (transaction.receiptId) removeReceiptImage(transaction.receiptId);
    closeScreen(t("transactionEdit.deleted"));
  }

  const submission = useFormSubmit(
    form,
    async (values) => {
      const { similarCount = 0, ...saved } = await api.updateTransaction({
        params: { id: transaction.id },
        body: toTransactionEdit(transaction, values),
      });
      void refreshLedger();
      if (similarCount > 0) setPastRowsOffer({ transaction: saved, rowCount: similarCount });
      else closeScreen(t("transactionEdit.saved"));
    },
    { date_in_future: "date", unknown_category: "categoryId" },
  );

  return (
    <Screen
      title={t("transactionEdit.title")}
      footer={
        <SubmitButton label={t("common.save")} submission={submission} isDisabled={!hasChanges} />
      }
    >
      <FormProvider {...form}>
        <TransactionSummary transaction={transaction} />
        <CountingNotice transaction={transaction} />
        {transaction.receiptId !== null && (
          <SavedReceipt id={transaction.receiptId} userId={transaction.userId} />
        )}
        {/* An entry's amount and date are often corrected. A statement's rarely are. */}
        {!transaction.original && <StatementFields />}
        <CategoryFields />
        <FormTextField
          control={form.control}
          name="memo"
          label={t("transactionEdit.memo")}
          invalidMessage={t("transactionEdit.invalidText", { maxLength: MAX_MEMO_LENGTH })}
          multiline
        />
        <ListCard>
          <Controller
            control={form.control}
            name="excluded"
            render={({ field }) => (
              <SwitchRow
                title={t("transactionEdit.exclude")}
                subtitle={t("transactionEdit.excludeHint")}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
        {transaction.original ? (
          <>
            <StatementFields />
            <OriginalValues original={transaction.original} />
          </>
        ) : (
          <DeleteButton
            label={t("transactionEdit.delete")}
            operationName="deleteTransaction"
            id={transaction.id}
            title={t("transactionEdit.deleteTitle")}
            message={t("transactionEdit.deleteMessage")}
            onDeleted={closeAfterDeletion}
          />
        )}
      </FormProvider>
      {pastRowsOffer && <PastRowsDialog {...pastRowsOffer} onDone={closeScreen} />}
      {discardDialog}
    </Screen>
  );
}
