import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useDiscardGuard } from "@/components/ui";
import { entryFormSchema, type EntryFields, type EntryFormValues } from "@/lib/entry-form";
import type { Entry } from "@/store/entry-queue";
import { useEntrySubmit } from "./useEntrySubmit";
import { useSaveEntry } from "./useSaveEntry";

/** Saving always queues the entry, so it is as quick offline or on a slow network as online. */
export function useEntryForm(
  baseEntry: Pick<Entry, "id" | "receipt">,
  defaultValues: EntryFormValues,
) {
  const saveEntry = useSaveEntry();
  const form = useForm({ resolver: zodResolver(entryFormSchema), defaultValues });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const submission = useEntrySubmit(form, async (fields: EntryFields) => {
    await saveEntry({ ...baseEntry, ...fields });
    leaveScreen();
  });

  return { form, submission, leaveScreen, discardDialog };
}
