import { MAX_RECEIPT_LINE_COUNT, MAX_RECEIPT_LINE_NAME_LENGTH } from "@tsuzuri/shared";
import { Controller, useFieldArray, useFormState, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Button, IconButton, InputBox, Section, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import type { ReceiptFields, ReceiptFormValues } from "@/lib/receipt-form";

/** A discount is negative, and the digit keypad has no minus key. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

interface ReceiptLineFieldsProps {
  control: Control<ReceiptFormValues, unknown, ReceiptFields>;
}

export function ReceiptLineFields({ control }: ReceiptLineFieldsProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const { errors } = useFormState({ control, name: "lines" });

  function renderInput(index: number, column: "name" | "amount") {
    const isAmount = column === "amount";
    return (
      <View style={isTextLarge && !isAmount ? styles.stackedName : styles[column]}>
        <Controller
          control={control}
          name={`lines.${index}.${column}`}
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <InputBox
              ref={ref}
              aria-label={t(`receipts.lines.${column}Label`, { number: index + 1 })}
              placeholder={t(`receipts.lines.${column}`)}
              keyboardType={isAmount ? SIGNED_NUMBER_KEYBOARD : "default"}
              isInvalid={fieldState.invalid}
              value={value}
              onChangeText={onChange}
              style={isAmount && styles.amountText}
            />
          )}
        />
      </View>
    );
  }

  return (
    <Section title={t("receipts.lines.title")} footnote={t("receipts.lines.footnote")}>
      {fields.map(({ id }, index) => (
        <View key={id}>
          {isTextLarge && renderInput(index, "name")}
          <View style={styles.row}>
            {!isTextLarge && renderInput(index, "name")}
            {renderInput(index, "amount")}
            <IconButton
              icon="remove-circle-outline"
              color="textMuted"
              label={t("receipts.lines.remove", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
          {errors.lines?.[index] && (
            <Text role="alert" variant="caption" color="danger">
              {t("receipts.lines.invalid", { maxLength: MAX_RECEIPT_LINE_NAME_LENGTH })}
            </Text>
          )}
        </View>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t("receipts.lines.add")}
        isDisabled={fields.length >= MAX_RECEIPT_LINE_COUNT}
        onPress={() => append({ name: "", amount: "" })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  name: { flex: 2, marginRight: spacing.sm },
  stackedName: { marginTop: spacing.sm, marginBottom: spacing.xs },
  amount: { flex: 1 },
  amountText: { textAlign: "right" },
});
