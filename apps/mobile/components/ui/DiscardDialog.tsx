import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before unsaved input is lost. */
export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isVisible
      isDestructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
    />
  );
}
