import { zodResolver } from "@hookform/resolvers/zod";
import { formatYen, getReceiptImageUri } from "@tsuzuri/shared";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useEntrySubmit } from "@/components/entry/useEntrySubmit";
import { useSaveEntry } from "@/components/entry/useSaveEntry";
import { useDiscardGuard, useToast } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useToday } from "@/hooks/useToday";
import { receiptFormSchema, toReceiptFormValues, type ReceiptFields } from "@/lib/receipt-form";
import { createUuid } from "@/lib/uuid";
import { useAppSelector } from "@/store";
import { selectUserId } from "@/store/selectors";
import type { ReceiptScan } from "./useReceiptScan";
import { useSuggestedCategoryId } from "./useSuggestedCategoryId";

export function useReceiptForm({ photoUri, receipt }: ReceiptScan) {
  const { t } = useTranslation();
  const { photoStorage } = useServices();
  const showToast = useToast();
  const saveEntry = useSaveEntry();
  const userId = useAppSelector(selectUserId);
  const [id] = useState(createUuid);
  const form = useForm({
    resolver: zodResolver(receiptFormSchema),
    defaultValues: toReceiptFormValues(receipt, useToday()),
  });
  // The photo itself is unsaved input.
  const { discardDialog, leaveScreen } = useDiscardGuard(true);
  const [storeName, chosenCategoryId] = useWatch({
    control: form.control,
    name: ["storeName", "categoryId"],
  });
  const suggestedCategoryId = useSuggestedCategoryId(storeName, receipt.lines);
  const categoryId = chosenCategoryId ?? suggestedCategoryId;

  async function saveFields(fields: ReceiptFields) {
    const { total, isRefund, storeName: description, date, lines } = fields;
    if (userId === undefined) return;
    await saveEntry({
      id,
      date,
      amount: isRefund ? total : -total,
      categoryId,
      description,
      receipt: { lines, ocrConfidence: receipt.confidence },
    });
    const [photoResult] = await Promise.allSettled([
      photoStorage.savePhoto(photoUri, getReceiptImageUri(userId, id)),
    ]);
    if (photoResult.status === "rejected")
      showToast(t("receipts.draft.savedWithoutPhoto", { amount: formatYen(total) }));
    leaveScreen();
  }

  return { form, categoryId, discardDialog, submission: useEntrySubmit(form, saveFields) };
}
