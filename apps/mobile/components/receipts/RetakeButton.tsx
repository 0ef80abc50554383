import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog } from "@/components/ui";

interface RetakeButtonProps {
  /** Asks first when true. */
  hasEdits: boolean;
  onRetake: () => void;
}

export function RetakeButton({ hasEdits, onRetake }: RetakeButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        isCompact
        label={t("receipts.draft.retake")}
        onPress={hasEdits ? () => setIsConfirming(true) : onRetake}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("common.discard.title")}
        confirmLabel={t("receipts.draft.retake")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={onRetake}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
