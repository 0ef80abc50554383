import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useDiscardGuard } from "@/components/ui";
import { entryFormSchema, type EntryFields, type EntryFormValues } from "@/lib/entry-form";
import { goBack } from "@/lib/navigation";
import type { Entry } from "@/store/entry-queue";
import { useQueueEntry } from "./useQueueEntry";

/** Saving always queues the entry, so it is as quick offline or on a slow network as online. */
export function useEntryForm(
  baseEntry: Pick<Entry, "id" | "receipt">,
  defaultValues: EntryFormValues,
) {
  const queueEntry = useQueueEntry();
  const form = useForm({ resolver: zodResolver(entryFormSchema), defaultValues });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { discardDialog, allowLeave } = useDiscardGuard(isDirty);

  function closeForm() {
    allowLeave();
    goBack();
  }

  function saveFields(fields: EntryFields) {
    queueEntry({ ...baseEntry, ...fields });
    closeForm();
  }

  function saveEntry() {
    // The button can be pressed again while the screen animates out.
    if (!isSubmitting && !isSubmitSuccessful) void form.handleSubmit(saveFields)();
  }

  return { form, saveEntry, closeForm, discardDialog };
}
