import { useState } from "react";
import { ListRow } from "@/components/ui";
import { useServices } from "@/context/runtime";

interface TimeRowProps {
  title: string;
  /** `HH:mm` */
  value: string;
  onChange: (value: string) => void;
}

export function TimeRow({ title, value, onChange }: TimeRowProps) {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow title={title} value={value} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={title}
          value={value}
          onCancel={() => setIsPickerOpen(false)}
          onSelect={(time) => {
            setIsPickerOpen(false);
            onChange(time);
          }}
        />
      )}
    </>
  );
}
