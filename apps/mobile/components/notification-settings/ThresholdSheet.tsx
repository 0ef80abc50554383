import { zodResolver } from "@hookform/resolvers/zod";
import {
  formatYen,
  groupDigits,
  largeMoveThresholdSchema,
  MAX_LARGE_MOVE_THRESHOLD,
  parseTypedYen,
} from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { BottomSheet, Button, ErrorBanner, FormTextField } from "@/components/ui";
import { useAlertSettingsMutation } from "@/hooks/useAlertSettings";

const thresholdFormSchema = z.object({
  largeMoveThreshold: z.string().transform(parseTypedYen).pipe(largeMoveThresholdSchema),
});

interface ThresholdSheetProps {
  threshold: number;
  onClose: () => void;
}

export function ThresholdSheet({ threshold, onClose }: ThresholdSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAlertSettingsMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(thresholdFormSchema),
    defaultValues: { largeMoveThreshold: groupDigits(threshold) },
  });
  const saveThreshold = handleSubmit((changes) => mutate(changes, { onSuccess: onClose }));

  return (
    <BottomSheet
      isVisible
      title={t("notifications.threshold.title")}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t("common.save")}
            isLoading={isPending}
            onPress={() => void saveThreshold()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="largeMoveThreshold"
        label={t("notifications.threshold.label")}
        hint={t("notifications.threshold.hint")}
        invalidMessage={t("notifications.threshold.invalid", {
          maximum: formatYen(MAX_LARGE_MOVE_THRESHOLD),
        })}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void saveThreshold()}
      />
    </BottomSheet>
  );
}
