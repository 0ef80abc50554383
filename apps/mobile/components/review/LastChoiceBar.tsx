import { formatDescription, type Transaction } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { CategoryPicker } from "@/components/categories/CategoryPicker";
import { ListCard, ListRow, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";

export interface MerchantChoice {
  /** The merchant's latest row. */
  transaction: Transaction;
  categoryId: string;
}

interface LastChoiceBarProps {
  choice: MerchantChoice;
  onChange: (choice: MerchantChoice) => void;
}

/** Confirms the previous answer, and lets the user correct it. */
export function LastChoiceBar({
  choice: { transaction, categoryId },
  onChange,
}: LastChoiceBarProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <ListCard>
        <ListRow
          leading={<CategoryIcon categoryId={categoryId} />}
          title={formatDescription(transaction.description)}
          titleLineCount={1}
          subtitle={t("review.merchants.saved", { category: getCategoryName(categoryId) })}
          trailing={
            <Text variant="label" color="primary">
              {t("review.merchants.change")}
            </Text>
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <CategoryPicker
        isVisible={isPickerOpen}
        isInflow={transaction.amount > 0}
        value={categoryId}
        onSelect={(selectedId) => onChange({ transaction, categoryId: selectedId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
