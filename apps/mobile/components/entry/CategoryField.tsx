import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { CategoryPicker } from "@/components/categories/CategoryPicker";
import { PickerField } from "@/components/ui";
import { useCategories } from "@/hooks/useCategories";

interface CategoryFieldProps {
  categoryId: string;
  onChange: (categoryId: string) => void;
  isInflow?: boolean;
  isLabelHidden?: boolean;
}

export function CategoryField({
  categoryId,
  onChange,
  isInflow,
  isLabelHidden,
}: CategoryFieldProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t("categories.category")}
        isLabelHidden={isLabelHidden}
        valueText={getCategoryName(categoryId) || undefined}
        leading={<CategoryIcon categoryId={categoryId} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <CategoryPicker
        isVisible={isOpen}
        isInflow={isInflow}
        value={categoryId}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
