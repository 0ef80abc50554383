import { MAX_DESCRIPTION_LENGTH } from "@tsuzuri/shared";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LedgerDateField } from "@/components/transactions/LedgerDateField";
import { Card, FormTextField, Screen, SegmentedControl, type ScreenProps } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { amountTextSchema, formatAmountText, type EntryFormValues } from "@/lib/entry-form";
import { AmountInput } from "./AmountInput";
import { CategoryField } from "./CategoryField";
import { EntryFooter } from "./EntryFooter";
import { Keypad } from "./Keypad";
import type { useEntryForm } from "./useEntryForm";
import { useLastCategoryIds } from "./useLastCategoryIds";

/** Below this safe-area height, the regular layout would hide the date behind the keypad. */
const MIN_REGULAR_LAYOUT_HEIGHT = 640;

interface EntryFormScreenProps extends Pick<ScreenProps, "title" | "headerActions" | "children"> {
  entryForm: ReturnType<typeof useEntryForm>;
}

/** The keypad form for a new or an unsent entry. `children` go above the fields. */
export function EntryFormScreen({ entryForm, children, ...screenProps }: EntryFormScreenProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = height - insets.top - insets.bottom < MIN_REGULAR_LAYOUT_HEIGHT;
  const lastCategoryIds = useLastCategoryIds();
  const { form, submission, discardDialog } = entryForm;
  const [direction, amountText, categoryId, date] = useWatch({
    control: form.control,
    name: ["direction", "amount", "categoryId", "date"],
  });
  const isInflow = direction === "inflow";
  const isAmountValid = amountTextSchema.safeParse(amountText).success;

  const setField = (name: keyof EntryFormValues, value: string) =>
    form.setValue(name, value, { shouldDirty: true });
  const changeAmount = (text: string) => setField("amount", formatAmountText(text));

  function changeDirection(newDirection: EntryFormValues["direction"]) {
    if (newDirection === direction) return;
    setField("direction", newDirection);
    setField("categoryId", lastCategoryIds[newDirection]);
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <EntryFooter
          keypad={<Keypad text={amountText} onChangeText={changeAmount} />}
          isCompact={isCompact}
          canSave={isAmountValid}
          error={submission.error}
          onSave={submission.submitForm}
        />
      }
    >
      {children}
      <Card style={styles.amountCard}>
        <SegmentedControl
          label={t("transactionEdit.direction")}
          options={[
            { value: "outflow", label: t("ledger.spending") },
            { value: "inflow", label: t("ledger.income") },
          ]}
          value={direction}
          onChange={changeDirection}
        />
        <AmountInput
          text={amountText}
          onChangeText={changeAmount}
          isInflow={isInflow}
          isInvalid={amountText !== "" && !isAmountValid}
        />
      </Card>
      <View style={{ gap: isCompact ? spacing.sm : spacing.lg }}>
        <CategoryField
          isLabelHidden={isCompact}
          categoryId={categoryId}
          isInflow={isInflow}
          onChange={(value) => setField("categoryId", value)}
        />
        <LedgerDateField
          isLabelHidden={isCompact}
          value={date}
          onChange={(value) => setField("date", value)}
        />
      </View>
      <FormTextField
        control={form.control}
        name="description"
        label={t("transactionEdit.description")}
        placeholder={t("entry.descriptionPlaceholder")}
        invalidMessage={t("transactionEdit.invalidText", { maxLength: MAX_DESCRIPTION_LENGTH })}
        returnKeyType="done"
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Compact, so that the category fits above the keypad on a small phone.
  amountCard: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
