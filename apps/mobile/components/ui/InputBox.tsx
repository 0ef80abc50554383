import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { fonts, maxFontScales, radius, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Marks a value that the user should review. */
  isHighlighted?: boolean;
}

/** The bordered input that `TextField` and `SearchField` share. */
export function InputBox({
  leading,
  trailing,
  isInvalid = false,
  isHighlighted = false,
  onFocus,
  onBlur,
  style,
  ...props
}: InputBoxProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const borderColor = isInvalid ? colors.danger : validBorderColor;
  const backgroundColor = isHighlighted ? colors.tones.warning.background : colors.surface;

  return (
    <View
      style={[
        styles.box,
        { borderColor, backgroundColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <TextInput
        maxFontSizeMultiplier={maxFontScales.content}
        placeholderTextColor={colors.textMuted}
        // Blurring before the next input is focused would close and reopen the keyboard.
        submitBehavior={props.returnKeyType === "next" ? "submit" : undefined}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  leading: { paddingLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    includeFontPadding: false,
  },
  multiline: { minHeight: sizes.control * 2, textAlignVertical: "top" },
});
