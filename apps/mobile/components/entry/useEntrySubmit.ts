import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useFormSubmit } from "@/hooks/useFormSubmit";

/** Like `useFormSubmit`, but ignores a press after success, while the screen animates out. */
export function useEntrySubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveFields: (fields: Output) => Promise<void>,
) {
  const { submitForm, isSubmitting, error } = useFormSubmit(form, saveFields);
  const isSaved = form.formState.isSubmitSuccessful && error === null;
  return {
    error,
    isSubmitting: isSubmitting || isSaved,
    submitForm: () => {
      if (!isSaved) submitForm();
    },
  };
}
