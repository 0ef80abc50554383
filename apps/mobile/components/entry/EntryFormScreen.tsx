import { getLatestEntryDate, MAX_DESCRIPTION_LENGTH } from "@tsuzuri/shared";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Card,
  DateField,
  FormTextField,
  Screen,
  SegmentedControl,
  type ScreenProps,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useServices } from "@/context/runtime";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { amountTextSchema, formatAmountText, type EntryFormValues } from "@/lib/entry-form";
import { AmountInput } from "./AmountInput";
import { CategoryField } from "./CategoryField";
import { Keypad } from "./Keypad";
import type { useEntryForm } from "./useEntryForm";
import { useLastCategoryIds } from "./useLastCategoryIds";

interface EntryFormScreenProps extends Pick<ScreenProps, "title" | "headerActions" | "children"> {
  entryForm: ReturnType<typeof useEntryForm>;
}

/** The keypad form for a new or an unsent entry. `children` go above the fields. */
export function EntryFormScreen({ entryForm, children, ...screenProps }: EntryFormScreenProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const lastCategoryIds = useLastCategoryIds();
  const { form, saveEntry, discardDialog } = entryForm;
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
        <>
          {!isKeyboardVisible && <Keypad text={amountText} onChangeText={changeAmount} />}
          <Button label={t("common.save")} isDisabled={!isAmountValid} onPress={saveEntry} />
        </>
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
      <CategoryField
        categoryId={categoryId}
        isInflow={isInflow}
        onChange={(value) => setField("categoryId", value)}
      />
      <DateField
        label={t("transactionEdit.date")}
        value={date}
        maximumDate={getLatestEntryDate(clock.now())}
        onChange={(value) => setField("date", value)}
      />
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
