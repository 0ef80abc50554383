import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, Button } from "@/components/ui";
import type { DateTimePickerProps } from "@/lib/services";

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate = "1900-01-01",
  maximumDate = "2099-12-31",
  onSelect,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState({ value, isValid: true });
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t("common.done")}
          isDisabled={!draft.isValid}
          onPress={() => onSelect(draft.value)}
        />
      }
    >
      <input
        required
        className="date-time-input"
        data-testid="date-time-input"
        aria-label={title}
        type={mode}
        {...(mode === "date" && { min: minimumDate, max: maximumDate })}
        value={draft.value}
        onChange={({ target }) => setDraft({ value: target.value, isValid: target.validity.valid })}
      />
    </BottomSheet>
  );
}
