import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet } from "react-native";
import { opacities, radius, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  onPress: () => void;
  leading?: ReactNode;
  icon?: IconName;
  isDisabled?: boolean;
  isHighlighted?: boolean;
}

/** A form field that shows a value and opens a picker. */
export function PickerField({
  valueText,
  onPress,
  leading,
  icon = "chevron-down",
  isDisabled = false,
  isHighlighted = false,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = valueText ?? t("common.notSelected");
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [
          styles.box,
          {
            borderColor: fieldProps.error === undefined ? colors.controlBorder : colors.danger,
            backgroundColor: isHighlighted ? colors.tones.warning.background : colors.surface,
          },
          pressed && { backgroundColor: colors.surfacePressed },
          isDisabled && { opacity: opacities.disabled },
        ]}
      >
        {leading}
        <Text color={valueText === undefined ? "textMuted" : "text"} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} size={18} />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  value: { flex: 1 },
});
