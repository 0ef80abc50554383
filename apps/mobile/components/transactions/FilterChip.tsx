import { useState } from "react";
import { Button, Chip, SelectSheet, type SelectOption } from "@/components/ui";

interface FilterChipProps {
  label: string;
  /** The option that removes the filter. */
  allLabel: string;
  options: SelectOption<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  /** Shown under the options. */
  action?: { label: string; onPress: () => void };
}

export function FilterChip({ label, allLabel, options, value, onChange, action }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? allLabel}`}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet<string | null>
        isVisible={isOpen}
        title={label}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value ?? null}
        onSelect={(selectedValue) => onChange(selectedValue ?? undefined)}
        onClose={() => setIsOpen(false)}
        footer={
          action && (
            <Button
              label={action.label}
              variant="secondary"
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          )
        }
      />
    </>
  );
}
