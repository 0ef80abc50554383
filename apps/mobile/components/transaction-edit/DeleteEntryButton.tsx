import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteDialog } from "@/components/transactions/DeleteDialog";
import { Button } from "@/components/ui";

interface DeleteEntryButtonProps {
  transactionId: string;
  onDeleted: () => void;
}

export function DeleteEntryButton({ transactionId, onDeleted }: DeleteEntryButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t("transactionEdit.delete")}
        icon="trash-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          operationName="deleteTransaction"
          id={transactionId}
          title={t("transactionEdit.deleteTitle")}
          message={t("transactionEdit.deleteMessage")}
          onDeleted={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
