import { useState } from "react";
import { useServices } from "@/context/runtime";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";

interface DateFieldProps extends FieldProps {
  mode?: "date" | "time";
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  isDisabled?: boolean;
  isHighlighted?: boolean;
}

export function DateField({
  mode = "date",
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { DateTimePicker } = useServices();
  const { formatWeekdayDate } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={mode === "date" ? formatWeekdayDate(value) : value}
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}
