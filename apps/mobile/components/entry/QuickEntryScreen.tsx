import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useToday } from "@/hooks/useToday";
import { createUuid } from "@/lib/uuid";
import { EntryFormScreen } from "./EntryFormScreen";
import { useEntryForm } from "./useEntryForm";
import { useLastCategoryIds } from "./useLastCategoryIds";

export function QuickEntryScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const lastCategoryIds = useLastCategoryIds();
  const [entryId] = useState(createUuid);
  const entryForm = useEntryForm(
    { id: entryId },
    {
      direction: "outflow",
      amount: "",
      date: today,
      categoryId: lastCategoryIds.outflow,
      description: "",
    },
  );
  return (
    <EntryFormScreen
      title={t("entry.title")}
      entryForm={entryForm}
      headerActions={
        <Button
          variant="text"
          isCompact
          icon="camera-outline"
          label={t("receipts.receipt")}
          onPress={() => router.replace("/entry/receipt")}
        />
      }
    />
  );
}
