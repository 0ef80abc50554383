import type { NewCategory } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { CategoryNameSheet } from "./CategoryNameSheet";

const KINDS = ["expense", "income"] as const;

interface NewCategorySheetProps {
  /** Adds a subcategory of this category. */
  parentId?: string;
  initialKind?: NewCategory["kind"];
  onCreated?: (id: string) => void;
  onClose: () => void;
}

export function NewCategorySheet({
  parentId,
  initialKind = "expense",
  onCreated,
  onClose,
}: NewCategorySheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const [kind, setKind] = useState(initialKind);

  async function createCategory(name: string) {
    const { id } = await api.createCategory({ body: { name, parentId, kind } });
    onCreated?.(id);
  }

  return (
    <CategoryNameSheet
      title={t(parentId === undefined ? "categories.addCategory" : "categories.addSubcategory")}
      saveName={createCategory}
      onClose={onClose}
    >
      {parentId === undefined && (
        <SegmentedControl
          label={t("categories.kind")}
          options={KINDS.map((value) => ({ value, label: t(`categories.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
    </CategoryNameSheet>
  );
}
