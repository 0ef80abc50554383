import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { refreshLedgerAfterDelete } from "@/lib/query-keys";

export interface DeleteDialogProps {
  operationName: "deleteAccount" | "deleteTransaction" | "deleteCategory" | "deleteGroup";
  id: string;
  title: string;
  message: string;
  confirmLabel?: string;
  onDeleted: () => void;
  /** Also called before `onDeleted`. */
  onClose: () => void;
}

export function DeleteDialog({
  operationName,
  id,
  confirmLabel,
  onDeleted,
  onClose,
  ...texts
}: DeleteDialogProps) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const deletion = useMutation({
    mutationFn: () => api[operationName]({ params: { id } }),
    onSuccess: () => {
      void refreshLedgerAfterDelete(queryClient, id);
      onClose();
      onDeleted();
    },
  });
  return (
    <ConfirmDialog
      {...texts}
      isVisible
      isDestructive
      confirmLabel={confirmLabel ?? t("common.delete")}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
