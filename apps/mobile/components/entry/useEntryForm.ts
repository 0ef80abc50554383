import { zodResolver } from "@hookform/resolvers/zod";
import { formatYen } from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDiscardGuard, useToast } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useIsOnline } from "@/hooks/useIsOnline";
import { entryFormSchema, type EntryFields, type EntryFormValues } from "@/lib/entry-form";
import { goBack } from "@/lib/navigation";
import { useAppDispatch, useAppSelector } from "@/store";
import { entryQueued } from "@/store/entry-queue";
import { entryMade } from "@/store/notifications";
import { selectUserId } from "@/store/selectors";

/** Saving always queues the entry, so it is as quick offline or on a slow network as online. */
export function useEntryForm(entryId: string, defaultValues: EntryFormValues) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const userId = useAppSelector(selectUserId);
  const form = useForm({ resolver: zodResolver(entryFormSchema), defaultValues });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { discardDialog, allowLeave } = useDiscardGuard(isDirty);

  function closeForm() {
    allowLeave();
    goBack();
  }

  function queueEntry(fields: EntryFields) {
    if (userId === undefined) return;
    dispatch(entryQueued({ userId, entry: { id: entryId, ...fields } }));
    dispatch(entryMade(clock.now().toISOString()));
    showToast(
      t(isOnline ? "entry.saved" : "entry.savedOffline", {
        amount: formatYen(Math.abs(fields.amount)),
      }),
    );
    closeForm();
  }

  function saveEntry() {
    // The button can be pressed again while the screen animates out.
    if (!isSubmitting && !isSubmitSuccessful) void form.handleSubmit(queueEntry)();
  }

  return { form, saveEntry, closeForm, discardDialog };
}
