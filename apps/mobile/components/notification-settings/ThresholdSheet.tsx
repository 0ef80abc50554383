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
import { BottomSheet, FormTextField, SubmitButton } from "@/components/ui";
import { useAlertSettingsMutation } from "@/hooks/useAlertSettings";
import { useFormSubmit } from "@/hooks/useFormSubmit";

const thresholdFormSchema = z.object({
  largeMoveThreshold: z.string().transform(parseTypedYen).pipe(largeMoveThresholdSchema),
});

interface ThresholdSheetProps {
  threshold: number;
  onClose: () => void;
}

export function ThresholdSheet({ threshold, onClose }: ThresholdSheetProps) {
  const { t } = useTranslation();
  const { mutateAsync: saveSettings } = useAlertSettingsMutation();
  const form = useForm({
    resolver: zodResolver(thresholdFormSchema),
    defaultValues: { largeMoveThreshold: groupDigits(threshold) },
  });
  const submission = useFormSubmit(form, async (changes) => {
    await saveSettings(changes);
    onClose();
  });

  return (
    <BottomSheet
      isVisible
      title={t("notifications.threshold.title")}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      footer={<SubmitButton label={t("common.save")} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="largeMoveThreshold"
        label={t("notifications.threshold.label")}
        hint={t("notifications.threshold.hint")}
        invalidMessage={t("notifications.threshold.invalid", {
          maximum: formatYen(MAX_LARGE_MOVE_THRESHOLD),
        })}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submission.submitForm}
      />
    </BottomSheet>
  );
}
