import { useState } from "react";
import { Button } from "@/components/ui";
import { DeleteDialog, type DeleteDialogProps } from "./DeleteDialog";

interface DeleteButtonProps extends Omit<DeleteDialogProps, "onClose"> {
  label: string;
}

export function DeleteButton({ label, ...dialogProps }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteDialog {...dialogProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
