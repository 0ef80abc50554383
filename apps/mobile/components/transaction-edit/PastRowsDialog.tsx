import type { Transaction } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui";
import { useCategories } from "@/hooks/useCategories";
import { useLedgerMutation } from "@/hooks/useLedgerMutation";

export interface PastRowsOffer {
  transaction: Transaction;
  /** The merchant's other rows that would take the category of `transaction`. */
  rowCount: number;
}

interface PastRowsDialogProps extends PastRowsOffer {
  onDone: (toastMessage: string) => void;
}

export function PastRowsDialog({ transaction, rowCount: count, onDone }: PastRowsDialogProps) {
  const { t } = useTranslation();
  const category = useCategories().getCategoryName(transaction.categoryId);
  const applyToPast = useLedgerMutation(
    (api) => api.updateTransaction({ params: { id: transaction.id }, body: { applyToPast: true } }),
    () => onDone(t("transactionEdit.pastRows.changed", { count })),
  );
  return (
    <ConfirmDialog
      isVisible
      title={t("transactionEdit.pastRows.title", { count })}
      message={t("transactionEdit.pastRows.message", { category })}
      confirmLabel={t("transactionEdit.pastRows.confirm", { count })}
      cancelLabel={t("transactionEdit.pastRows.cancel")}
      isLoading={applyToPast.isPending}
      error={applyToPast.error}
      onConfirm={applyToPast.mutate}
      onCancel={() => {
        if (!applyToPast.isPending) onDone(t("transactionEdit.saved"));
      }}
    />
  );
}
