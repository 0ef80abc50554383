import { ErrorBanner } from "./Banner";
import { Button } from "./Button";

interface SubmitButtonProps {
  label: string;
  /** The result of `useFormSubmit`. */
  submission: { submitForm: () => void; isSubmitting: boolean; error: unknown };
  variant?: "primary" | "danger";
  isDisabled?: boolean;
}

/** A form's main button, with the failure of the last attempt above it. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        {...buttonProps}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
