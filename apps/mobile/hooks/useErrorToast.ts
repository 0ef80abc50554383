import { useToast } from "@/components/ui";
import { useErrorText } from "./useErrorText";

/** Returns a function that shows any thrown error as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorText = useErrorText();
  return (error) => showToast(getErrorText(error), "danger");
}
