import { formatYen, MAX_ENTRY_YEN } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "@/components/ui";
import { sizes, typography } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

interface AmountInputProps {
  text: string;
  onChangeText: (text: string) => void;
  isInflow: boolean;
  isInvalid: boolean;
}

/** The keypad replaces the system keyboard. Pasting and hardware keyboards still work. */
export function AmountInput({ text, onChangeText, isInflow, isInvalid }: AmountInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View>
      <TextInput
        aria-label={t("transactionEdit.amount")}
        showSoftInputOnFocus={false}
        autoCorrect={false}
        maxFontSizeMultiplier={1.2}
        placeholder={formatYen(0)}
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { color: isInflow ? colors.inflow : colors.text }]}
      />
      {isInvalid && (
        <Text role="alert" variant="caption" color="danger" align="right">
          {t("transactionEdit.invalidAmount", { maximum: formatYen(MAX_ENTRY_YEN) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    // Without `lineHeight`, which moves the text of an iOS input off centre.
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    minHeight: sizes.control,
    padding: 0,
    textAlign: "right",
    includeFontPadding: false,
  },
});
