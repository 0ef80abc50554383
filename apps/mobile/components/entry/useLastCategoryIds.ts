import { useCategories } from "@/hooks/useCategories";
import { useAppSelector } from "@/store";
import { DEFAULT_CATEGORY_IDS } from "@/store/preferences";

/** The category to preselect for each direction: the last one used, if it still exists. */
export function useLastCategoryIds() {
  const { findCategory } = useCategories();
  const { lastOutflowCategoryId, lastInflowCategoryId } = useAppSelector(
    (state) => state.preferences,
  );
  return {
    outflow: findCategory(lastOutflowCategoryId)?.id ?? DEFAULT_CATEGORY_IDS.outflow,
    inflow: findCategory(lastInflowCategoryId)?.id ?? DEFAULT_CATEGORY_IDS.inflow,
  };
}
