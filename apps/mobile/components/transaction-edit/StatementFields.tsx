import { formatYen, MAX_DESCRIPTION_LENGTH, MAX_ENTRY_YEN } from "@tsuzuri/shared";
import { Controller, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LedgerDateField } from "@/components/transactions/LedgerDateField";
import { FormTextField, SegmentedControl, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { TransactionFormValues } from "@/lib/transaction-form";

const DIRECTIONS = ["outflow", "inflow"] as const;

/** Amount, date and description. */
export function StatementFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<TransactionFormValues>();
  return (
    <>
      <View style={styles.amount}>
        <FormTextField
          control={control}
          name="amountText"
          label={t("transactionEdit.amount")}
          invalidMessage={t("transactionEdit.invalidAmount", { maximum: formatYen(MAX_ENTRY_YEN) })}
          leading={<Text color="textMuted">¥</Text>}
          inputMode="numeric"
          selectTextOnFocus
        />
        <Controller
          control={control}
          name="direction"
          render={({ field }) => (
            <SegmentedControl
              label={t("transactionEdit.direction")}
              options={DIRECTIONS.map((value) => ({ value, label: t(`transactionEdit.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <LedgerDateField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label={t("transactionEdit.description")}
        invalidMessage={t("transactionEdit.invalidText", { maxLength: MAX_DESCRIPTION_LENGTH })}
      />
    </>
  );
}

const styles = StyleSheet.create({ amount: { gap: spacing.sm } });
