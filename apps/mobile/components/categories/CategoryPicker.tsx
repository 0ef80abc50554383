import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/components/ui";
import { CategoryGrid, type CategoryGridProps } from "./CategoryGrid";

interface CategoryPickerProps extends CategoryGridProps {
  isVisible: boolean;
  /** Also called before `onSelect`. */
  onClose: () => void;
  footer?: ReactNode;
}

export function CategoryPicker({
  isVisible,
  onClose,
  onSelect,
  footer,
  ...gridProps
}: CategoryPickerProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      isPadded={false}
      title={t("categories.category")}
      footer={footer}
      onClose={onClose}
    >
      <CategoryGrid
        {...gridProps}
        onSelect={(categoryId) => {
          onClose();
          onSelect(categoryId);
        }}
      />
    </BottomSheet>
  );
}
