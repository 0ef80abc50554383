import {
  formatYen,
  MAX_DESCRIPTION_LENGTH,
  MAX_ENTRY_YEN,
  RECEIPT_REVIEW_THRESHOLD,
} from "@tsuzuri/shared";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategoryField } from "@/components/entry/CategoryField";
import { LedgerDateField } from "@/components/transactions/LedgerDateField";
import {
  Banner,
  Card,
  FormTextField,
  ListCard,
  Screen,
  SubmitButton,
  SwitchRow,
  Text,
} from "@/components/ui";
import { spacing, typography } from "@/constants/theme";
import { ReceiptLineFields } from "./ReceiptLineFields";
import { ReceiptPhoto } from "./ReceiptPhoto";
import { RetakeButton } from "./RetakeButton";
import { useReceiptForm } from "./useReceiptForm";
import type { ReceiptScan } from "./useReceiptScan";

interface ReceiptDraftScreenProps {
  scan: ReceiptScan;
  onRetake: () => void;
}

export function ReceiptDraftScreen({ scan, onRetake }: ReceiptDraftScreenProps) {
  const { t } = useTranslation();
  const { form, categoryId, discardDialog, submission } = useReceiptForm(scan);
  const { total, date, isRefund, confidence } = scan.receipt;
  const needsReview = confidence < RECEIPT_REVIEW_THRESHOLD;
  const reviewHint = needsReview ? t("receipts.draft.checkField") : undefined;
  const reviewMessageKey = isRefund ? "receipts.draft.reviewRefund" : "receipts.draft.review";

  return (
    <Screen
      title={t("receipts.draft.title")}
      headerActions={<RetakeButton hasEdits={form.formState.isDirty} onRetake={onRetake} />}
      footer={<SubmitButton label={t("common.save")} submission={submission} />}
    >
      {needsReview && (
        <Banner
          tone="warning"
          message={t(total === null ? "receipts.draft.noTotal" : reviewMessageKey)}
        />
      )}
      <Card>
        <View style={styles.summary}>
          <ReceiptPhoto uri={scan.photoUri} />
          <View style={styles.total}>
            <FormTextField
              control={form.control}
              name="total"
              label={t("receipts.draft.total")}
              hint={reviewHint}
              invalidMessage={t("transactionEdit.invalidAmount", {
                maximum: formatYen(MAX_ENTRY_YEN),
              })}
              isHighlighted={needsReview}
              leading={
                <Text variant="heading" color="textMuted">
                  ¥
                </Text>
              }
              inputMode="numeric"
              autoFocus={total === null}
              style={typography.title}
            />
          </View>
        </View>
        <Text variant="small" color="textMuted">
          {t("receipts.draft.photoNote")}
        </Text>
      </Card>
      {isRefund && (
        <ListCard>
          <Controller
            control={form.control}
            name="isRefund"
            render={({ field }) => (
              <SwitchRow
                title={t("receipts.draft.saveAsRefund")}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      )}
      <FormTextField
        control={form.control}
        name="storeName"
        label={t("receipts.draft.storeName")}
        hint={reviewHint}
        invalidMessage={t("transactionEdit.invalidText", { maxLength: MAX_DESCRIPTION_LENGTH })}
        isHighlighted={needsReview}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="date"
        render={({ field, fieldState }) => (
          <LedgerDateField
            hint={date === null && !fieldState.isDirty ? t("receipts.draft.noDate") : reviewHint}
            isHighlighted={needsReview}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <CategoryField
        categoryId={categoryId}
        onChange={(value) => form.setValue("categoryId", value, { shouldDirty: true })}
      />
      <ReceiptLineFields control={form.control} />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: spacing.lg },
  total: { flex: 1 },
});
