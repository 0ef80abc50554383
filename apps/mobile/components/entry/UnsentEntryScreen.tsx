import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useRemoveReceiptImage } from "@/components/receipts/useRemoveReceiptImage";
import { Banner, ConfirmDialog, IconButton } from "@/components/ui";
import { toEntryFormValues } from "@/lib/entry-form";
import { translateErrorCode } from "@/lib/error-text";
import { useAppDispatch, useAppSelector } from "@/store";
import { editedEntryChanged, entryRemoved, type QueuedEntry } from "@/store/entry-queue";
import { selectUnsentEntries } from "@/store/selectors";
import { EntryFormScreen } from "./EntryFormScreen";
import { useEntryForm } from "./useEntryForm";

function UnsentEntryEditor({ entry, errorCode }: QueuedEntry) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const removeReceiptImage = useRemoveReceiptImage();
  const entryForm = useEntryForm(entry, toEntryFormValues(entry));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  // The category is the only resource that an entry refers to.
  const displayedCode = errorCode === "not_found" ? "unknown_category" : errorCode;

  useEffect(() => {
    dispatch(editedEntryChanged(entry.id));
    return () => void dispatch(editedEntryChanged(null));
  }, [dispatch, entry.id]);

  function deleteEntry() {
    setIsConfirmingDeletion(false);
    dispatch(entryRemoved(entry.id));
    if (entry.receipt) removeReceiptImage(entry.id);
    entryForm.leaveScreen();
  }

  return (
    <EntryFormScreen
      title={t("entry.unsent.editTitle")}
      entryForm={entryForm}
      headerActions={
        <IconButton
          icon="trash-outline"
          label={t("common.delete")}
          color="danger"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
    >
      {displayedCode !== undefined && (
        <Banner tone="danger" message={translateErrorCode(t, displayedCode)} />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t("transactionEdit.deleteTitle")}
        message={t("transactionEdit.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={deleteEntry}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </EntryFormScreen>
  );
}

export function UnsentEntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const unsentEntries = useAppSelector(selectUnsentEntries);
  // Read once, so that the screen stays while it closes after a deletion.
  const [item] = useState(() =>
    unsentEntries.find(({ entry, status }) => entry.id === id && status !== "sending"),
  );
  return item === undefined ? <Redirect href="/transactions" /> : <UnsentEntryEditor {...item} />;
}
