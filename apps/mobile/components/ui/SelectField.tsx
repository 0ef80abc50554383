import { useState } from "react";
import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";
import { SelectSheet, type OptionValue, type SelectOption } from "./SelectSheet";

interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        leading={selectedOption?.leading}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
