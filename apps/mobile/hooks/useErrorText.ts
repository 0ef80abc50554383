import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { getErrorText } from "@/lib/error-text";

/** Returns a function that translates any thrown error for the user. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorText(t, error), [t]);
}
