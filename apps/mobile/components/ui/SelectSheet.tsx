import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { BottomSheet } from "./BottomSheet";
import { Icon } from "./Icon";
import { Text } from "./Text";

export type OptionValue = string | number | null;

export interface SelectOption<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectSheetProps<Value extends OptionValue> {
  isVisible: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function SelectSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: SelectSheetProps<Value>) {
  const colors = useColors();
  return (
    <BottomSheet {...sheetProps} isPadded={false}>
      <View role="radiogroup">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
              style={({ pressed }) => [
                styles.option,
                pressed && { backgroundColor: colors.surfacePressed },
              ]}
            >
              {option.leading}
              <View style={styles.texts}>
                <Text
                  variant={isSelected ? "bodyBold" : "body"}
                  color={isSelected ? "primary" : "text"}
                >
                  {option.label}
                </Text>
                {option.description !== undefined && (
                  <Text variant="small" color="textMuted">
                    {option.description}
                  </Text>
                )}
              </View>
              {isSelected && <Icon name="checkmark" color="primary" />}
            </Pressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
