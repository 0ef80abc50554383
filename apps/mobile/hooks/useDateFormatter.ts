import { useMemo } from "react";
import { createDateFormatter } from "@/lib/date-format";
import { useLanguage } from "./useLanguage";
import { useToday } from "./useToday";

export function useDateFormatter() {
  const language = useLanguage();
  const today = useToday();
  return useMemo(() => createDateFormatter(language, today), [language, today]);
}
