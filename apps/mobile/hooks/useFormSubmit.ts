import { RequestFailure } from "@tsuzuri/api-client";
import { useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { useErrorText } from "./useErrorText";

/**
 * Submits a form without passing its values through the query cache, so they can be secrets.
 * A failure whose code is in `fieldsByErrorCode` shows under that field. Any other is `error`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Record<string, FieldPath<Values>> = {},
) {
  const getErrorText = useErrorText();
  const [error, setError] = useState<unknown>(null);
  const { isSubmitting } = form.formState;

  function showFailure(failure: unknown) {
    const fieldName =
      failure instanceof RequestFailure ? fieldsByErrorCode[failure.code] : undefined;
    if (fieldName === undefined) setError(failure);
    else
      form.setError(
        fieldName,
        { type: "server", message: getErrorText(failure) },
        { shouldFocus: true },
      );
  }

  function submitForm() {
    if (isSubmitting) return;
    setError(null);
    void form.handleSubmit((values) => {
      // A `KeyboardAvoidingView` in the next step would not detect a keyboard that is already open.
      Keyboard.dismiss();
      return sendValues(values).catch(showFailure);
    })();
  }

  return { submitForm, isSubmitting, error };
}
