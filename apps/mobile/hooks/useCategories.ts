import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useApi } from "@/context/runtime";
import { createCategoryCatalog } from "@/lib/category-catalog";
import { createLedgerKey } from "@/lib/query-keys";
import { useLanguage } from "./useLanguage";

export function useCategoriesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: createLedgerKey("listCategories"),
    queryFn: () => api.listCategories(),
  });
}

/** The built-in and user-defined categories, named in the app's language. */
export function useCategories() {
  const language = useLanguage();
  const categories = useCategoriesQuery().data?.items;
  return useMemo(() => createCategoryCatalog(language, categories), [language, categories]);
}
