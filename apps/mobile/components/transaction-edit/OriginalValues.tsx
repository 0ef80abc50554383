import { formatSignedYen, type Transaction } from "@tsuzuri/shared";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "@/components/ui";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { toStatementFields, type TransactionFormValues } from "@/lib/transaction-form";

const FIELD_NAMES = ["direction", "amountText", "date", "description"] as const;

/** The institution's values, exactly as its statement has them. */
export function OriginalValues({ original }: { original: NonNullable<Transaction["original"]> }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { control, setValue } = useFormContext<TransactionFormValues>();
  const values = useWatch({ control });
  const originalFields = toStatementFields(original);
  const changedNames = FIELD_NAMES.filter((name) => values[name] !== originalFields[name]);

  function restoreOriginal() {
    for (const name of changedNames) {
      setValue(name, originalFields[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Section title={t("transactionEdit.original")}>
      <ListCard>
        <ListRow
          testID="original-values"
          title={original.description}
          subtitle={formatDate(original.date)}
          value={formatSignedYen(original.amount)}
        />
        {changedNames.length > 0 && (
          <ListRow
            icon="arrow-undo-outline"
            title={t("transactionEdit.restoreOriginal")}
            titleColor="primary"
            hasChevron={false}
            onPress={restoreOriginal}
          />
        )}
      </ListCard>
    </Section>
  );
}
