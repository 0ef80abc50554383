import type { ReactNode } from "react";
import { Pressable, StyleSheet, Switch } from "react-native";
import { opacities, palettes } from "@/constants/theme";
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

/** A row for a `ListCard`. A switch is under 44 points high, so the whole row is its touch target. */
export function SwitchRow({ isOn, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <>
          <Pressable
            aria-hidden
            testID="switch-row"
            tabIndex={-1}
            disabled={isDisabled}
            onPress={() => onChange(!isOn)}
            style={({ pressed }) => [
              StyleSheet.absoluteFill,
              pressed && { backgroundColor: colors.surface, opacity: 1 - opacities.pressed },
            ]}
          />
          <Switch
            aria-label={rowProps.title}
            value={isOn}
            onValueChange={onChange}
            disabled={isDisabled}
            trackColor={{ true: colors.primary, false: colors.controlBorder }}
            thumbColor={palettes.light.surface}
          />
        </>
      }
    />
  );
}
