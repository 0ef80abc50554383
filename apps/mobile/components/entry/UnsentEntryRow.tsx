import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { Amount, Badge, ListRow } from "@/components/ui";
import { useCategories } from "@/hooks/useCategories";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import type { QueuedEntry } from "@/store/entry-queue";

export function UnsentEntryRow({ item: { entry, status } }: { item: QueuedEntry }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const categoryName = useCategories().getCategoryName(entry.categoryId) || t("common.notSelected");
  return (
    <ListRow
      testID="unsent-entry"
      leading={<CategoryIcon categoryId={entry.categoryId} />}
      title={entry.description || categoryName}
      titleLineCount={1}
      subtitle={`${formatShortDate(entry.date)} · ${categoryName}`}
      trailing={<Amount kind="movement" value={entry.amount} />}
      onPress={status === "sending" ? undefined : () => router.navigate(`/entry/${entry.id}`)}
    >
      {status === "rejected" ? (
        <Badge tone="danger" icon="alert-circle" label={t("entry.unsent.rejected")} />
      ) : (
        <Badge tone="warning" icon="cloud-upload-outline" label={t("entry.unsent.pending")} />
      )}
    </ListRow>
  );
}
