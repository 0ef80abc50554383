import type { ReactNode } from "react";
import { Switch } from "react-native";
import { palettes } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  children?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row for a `ListCard`. */
export function SwitchRow({ isOn, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      titleLineCount={3}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primary, false: colors.controlBorder }}
          thumbColor={palettes.light.surface}
        />
      }
    />
  );
}
